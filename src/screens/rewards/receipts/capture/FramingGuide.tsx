import {makeStyles} from '@rneui/themed';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import AppText from '../../../../components/AppText';
import {usePhotoUri} from '../../../../queries/photos';

interface FramingGuideProps {
  photoIndex: number;
  previousPath?: string;
}

/** The bottom edge of the previous section, which shows where the next one starts. */
function PreviousEdge({uri}: {uri: string}): ReactElement {
  const styles = useStyles();
  const {data: aspectRatio} = useQuery({
    queryKey: ['image-aspect-ratio', uri],
    queryFn: () =>
      new Promise<number>((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve(width / height), reject),
      ),
  });
  return (
    <View aria-hidden style={styles.previousEdge}>
      {aspectRatio !== undefined && (
        <Image source={{uri}} style={[styles.previousPhoto, {aspectRatio}]} />
      )}
    </View>
  );
}

export default function FramingGuide({
  photoIndex,
  previousPath,
}: FramingGuideProps): ReactElement {
  const styles = useStyles();
  const previousUri = usePhotoUri({path: previousPath});
  return (
    <View style={styles.guide}>
      {previousUri ? <PreviousEdge uri={previousUri} /> : null}
      <View style={styles.edges} />
      <View style={styles.hint}>
        <AppText variant="label" color="onFill" isCentered>
          {photoIndex === 0
            ? 'Fit the receipt between the lines'
            : `Section ${photoIndex + 1}: continue from here`}
        </AppText>
        <AppText color="onFill" isCentered>
          {photoIndex === 0
            ? 'Long receipt? Take it in sections.'
            : 'Overlap the last photo by a line or two.'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  guide: {flex: 1, pointerEvents: 'none'},
  previousEdge: {
    height: 72,
    overflow: 'hidden',
    borderBottomWidth: 2,
    borderColor: colors.warningFill,
    backgroundColor: colors.mediaBackground,
  },
  previousPhoto: {position: 'absolute', bottom: 0, width: '100%'},
  edges: {
    flex: 1,
    marginHorizontal: '12%',
    marginVertical: 16,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.onFill,
  },
  hint: {
    paddingTop: 12,
    paddingHorizontal: 15,
    backgroundColor: colors.mediaBackground,
  },
}));
