import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useDevice} from '../../context/RuntimeContext';
import type {TemporaryImage} from '../../device';
import {useAction} from '../../hooks/useAction';
import AppDialog from '../AppDialog';
import AppIcon, {type IconName} from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';
import MediaModal from './MediaModal';
import PhotoCamera from './PhotoCamera';

interface ImageSourceChooserProps {
  title: string;
  /** Completes "Cartpenny uses the camera to …". */
  purpose: string;
  maxImageCount?: number;
  /** Receives at least one image. A rejection is shown in a toast. */
  onPick(images: TemporaryImage[]): unknown;
  /** Replaces the built-in full-screen camera. */
  onOpenCamera?(): void;
  /** Called on a choice or a cancellation; the caller unmounts the chooser. */
  onClose(): void;
}

function SourceTile({
  title,
  icon,
  onPress,
}: {
  title: string;
  icon: IconName;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable
      aria-label={title}
      style={useStyles().tile}
      onPress={() => onPress()}>
      <AppIcon name={icon} size={32} color="link" />
      <AppText>{title}</AppText>
    </Touchable>
  );
}

/** Asks for the camera or the library, and returns the images. It shows while it is mounted. */
export default function ImageSourceChooser({
  title,
  purpose,
  maxImageCount = 1,
  onPick,
  onOpenCamera,
  onClose,
}: ImageSourceChooserProps): ReactElement {
  const {imagePicker} = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const handleImages = useAction((images: TemporaryImage[]) => {
    onClose();
    return images.length > 0 && onPick(images);
  });
  const handleLibrary = useAction(async () => {
    // The picker closes the camera's Modal itself.
    if (!isCameraOpen) {
      onClose();
    }
    await handleImages(await imagePicker.pickImages(maxImageCount));
  });
  const handleCamera = (): void => {
    if (onOpenCamera) {
      onClose();
      onOpenCamera();
    } else {
      setIsCameraOpen(true);
    }
  };

  return isCameraOpen ? (
    <MediaModal title={title} onClose={onClose}>
      <PhotoCamera
        purpose={purpose}
        onCapture={image => handleImages([image])}
        onOpenLibrary={handleLibrary}
      />
    </MediaModal>
  ) : (
    <AppDialog title={title} onCancel={onClose}>
      <Row gap={10}>
        <SourceTile title="Camera" icon="photo-camera" onPress={handleCamera} />
        <SourceTile
          title="Library"
          icon="photo-library"
          onPress={handleLibrary}
        />
      </Row>
    </AppDialog>
  );
}

const useStyles = makeStyles(({colors}) => ({
  tile: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 8,
    backgroundColor: colors.input,
  },
}));
