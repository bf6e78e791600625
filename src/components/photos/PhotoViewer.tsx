import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import AppText from '../AppText';
import Row from '../Row';
import MediaButton from './MediaButton';
import MediaModal from './MediaModal';
import {usePhotoUri, type PhotoSource} from './usePhotoUri';

export interface PhotoActions {
  onRetake?(index: number): void;
  onRemove?(index: number): void;
}

interface PhotoViewerProps extends PhotoActions {
  photos: PhotoSource[];
  initialIndex: number;
  onClose(): void;
}

function ZoomablePhoto({
  source,
  onClose,
}: {
  source: PhotoSource;
  onClose(): void;
}): ReactElement {
  const {value: uri, errorCode} = usePhotoUri(source);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={styles.stage}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {uri ? (
        // The viewer reads its images once and ignores a change of height.
        <ImageViewer
          key={`${uri} ${layout?.height}`}
          imageUrls={[{url: uri}]}
          enableSwipeDown
          saveToLocalByLongPress={false}
          renderIndicator={() => <View />}
          onCancel={onClose}
        />
      ) : (
        <AppText variant="large" color="onFill" isCentered>
          {uri === undefined && errorCode === null
            ? 'Loading…'
            : "Couldn't load this photo."}
        </AppText>
      )}
    </View>
  );
}

/** Shows photos full screen. Pinch or double-tap zooms, and a swipe down closes. */
export default function PhotoViewer({
  photos,
  initialIndex,
  onClose,
  onRetake,
  onRemove,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const hasPages = photos.length > 1;
  const closeWithAction = (action: (index: number) => void): void => {
    onClose();
    action(index);
  };
  return (
    <MediaModal
      title={hasPages ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
      onClose={onClose}>
      <ZoomablePhoto source={photos[index] ?? {}} onClose={onClose} />
      <Row gap={0}>
        {hasPages && (
          <MediaButton
            title="Previous"
            icon="chevron-left"
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
        )}
        {onRetake && (
          <MediaButton
            title="Retake"
            icon="replay"
            onPress={() => closeWithAction(onRetake)}
          />
        )}
        {onRemove && (
          <MediaButton
            title="Remove"
            icon="delete-outline"
            onPress={() => closeWithAction(onRemove)}
          />
        )}
        {hasPages && (
          <MediaButton
            title="Next"
            icon="chevron-right"
            disabled={index >= photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        )}
      </Row>
    </MediaModal>
  );
}

const styles = StyleSheet.create({stage: {flex: 1, justifyContent: 'center'}});
