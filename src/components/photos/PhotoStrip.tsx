import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {usePalette} from '../../context/theme';
import type {PhotoSource} from '../../queries/photos';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';
import PhotoImage from './PhotoImage';
import PhotoViewer, {type PhotoActions} from './PhotoViewer';

const TILE_SIZE = 80;

const BADGES = {
  waiting: {
    label: 'not uploaded yet',
    icon: 'cloud-upload',
    color: 'onWarningFill',
    fill: 'warningFill',
  },
  refused: {
    label: "can't be used",
    icon: 'priority-high',
    color: 'onFill',
    fill: 'errorFill',
  },
} as const;

export interface StripPhoto extends PhotoSource {
  badge?: keyof typeof BADGES;
}

interface PhotoStripProps extends PhotoActions {
  photos: StripPhoto[];
  noun?: 'Photo' | 'Page';
  addLabel?: string;
  /** Shows the add tile. */
  onAdd?(): void;
}

/** Thumbnails that open in the zoomable viewer, which holds Retake and Remove. */
export default function PhotoStrip({
  photos,
  noun = 'Photo',
  addLabel = 'Add photo',
  onAdd,
  ...actions
}: PhotoStripProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <Row isWrapping gap={6}>
      {photos.map((photo, index) => {
        const badge = photo.badge && BADGES[photo.badge];
        return (
          <Touchable
            key={photo.uri ?? photo.path ?? photo.key}
            aria-label={`${noun} ${index + 1}${badge ? `, ${badge.label}` : ''}`}
            onPress={() => setViewedIndex(index)}>
            <PhotoImage source={photo} style={styles.tile} />
            {badge && (
              <View
                style={[styles.badge, {backgroundColor: palette[badge.fill]}]}>
                <AppIcon name={badge.icon} size={16} color={badge.color} />
              </View>
            )}
          </Touchable>
        );
      })}
      {onAdd && (
        <Touchable
          aria-label={addLabel}
          style={[styles.tile, styles.addTile]}
          onPress={() => onAdd()}>
          <AppIcon name="add-a-photo" color="link" />
          <AppText variant="caption" color="link" isCentered>
            {addLabel}
          </AppText>
        </Touchable>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          {...actions}
          photos={photos}
          noun={noun}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.card,
  },
  badge: {position: 'absolute', top: 4, right: 4, padding: 4, borderRadius: 12},
}));
