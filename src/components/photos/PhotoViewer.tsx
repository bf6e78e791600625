import {useState, type ReactElement} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import ImageViewer from 'react-native-image-zoom-viewer';
import {usePhotoUris, type PhotoSource} from '../../queries/photos';
import AppText from '../AppText';
import Row from '../Row';
import MediaButton from './MediaButton';
import MediaModal from './MediaModal';

export interface PhotoActions {
  onRetake?(index: number): void;
  onRemove?(index: number): void;
}

interface PhotoViewerProps extends PhotoActions {
  photos: PhotoSource[];
  noun?: string;
  initialIndex: number;
  onClose(): void;
}

interface PhotoPagerProps {
  photos: PhotoSource[];
  index: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

function PhotoPager({
  photos,
  index,
  onIndexChange,
  onClose,
}: PhotoPagerProps): ReactElement {
  const uris = usePhotoUris(photos);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const pages = (uris ?? []).flatMap((url, photoIndex) =>
    url ? {url, photoIndex} : [],
  );
  const pageIndex = pages.findIndex(({photoIndex}) => photoIndex === index);
  return (
    <View
      style={styles.stage}
      onLayout={event => setLayout(event.nativeEvent.layout)}>
      {pageIndex >= 0 ? (
        // The viewer ignores a change of height.
        <ImageViewer
          key={layout?.height}
          imageUrls={pages}
          index={pageIndex}
          enableSwipeDown
          saveToLocalByLongPress={false}
          renderIndicator={() => <View />}
          onChange={(nextPageIndex = 0) =>
            onIndexChange(pages[nextPageIndex]?.photoIndex ?? index)
          }
          onCancel={onClose}
        />
      ) : (
        <AppText variant="large" color="onFill" isCentered>
          {uris
            ? "Couldn't load this photo.\nCheck your connection and reopen it."
            : 'Loading…'}
        </AppText>
      )}
    </View>
  );
}

/** Shows photos full screen. Pinch or double-tap zooms, a sideways swipe pages and a swipe down closes. */
export default function PhotoViewer({
  photos,
  noun = 'Photo',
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
      title={hasPages ? `${noun} ${index + 1} of ${photos.length}` : noun}
      onClose={onClose}>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        onClose={onClose}
      />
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
