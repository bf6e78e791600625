import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import MediaButton from '../../../../components/photos/MediaButton';
import PhotoImage from '../../../../components/photos/PhotoImage';
import Row from '../../../../components/Row';

interface PhotoPreviewProps {
  path: string;
  onRetake(): void;
  /** Omitted when the receipt has its maximum of photos. */
  onAdd?(): void;
  onContinue(): void;
}

export default function PhotoPreview({
  path,
  onRetake,
  onAdd,
  onContinue,
}: PhotoPreviewProps): ReactElement {
  return (
    <View style={useStyles().preview}>
      <PhotoImage
        source={{path}}
        resizeMode="contain"
        style={layoutStyles.fill}
      />
      <AppText variant="title" color="onFill" isCentered>
        Can you read every line?
      </AppText>
      <Row>
        <MediaButton title="Retake" icon="replay" onPress={() => onRetake()} />
        {onAdd && (
          <MediaButton
            title="Add another section"
            icon="add-a-photo"
            onPress={() => onAdd()}
          />
        )}
      </Row>
      <AppButton title="Continue" onPress={onContinue} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  preview: {
    flex: 1,
    gap: 8,
    padding: 10,
    backgroundColor: colors.mediaBackground,
  },
}));
