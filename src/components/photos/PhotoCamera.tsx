import {useIsFocused} from '@react-navigation/native';
import {makeStyles} from '@rneui/themed';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import {DISABLED_OPACITY} from '../../context/theme';
import type {PhotoCameraHandle, TemporaryImage} from '../../device';
import {useExclusiveAction} from '../../hooks/useAction';
import CameraPermissionGate from '../CameraPermissionGate';
import Row from '../Row';
import StateView from '../StateView';
import Touchable from '../Touchable';
import MediaButton from './MediaButton';
import {useCameraOwnership} from './useCameraOwnership';

interface PhotoCameraProps {
  /** Completes "Cartpenny uses the camera to …". */
  purpose: string;
  onCapture(image: TemporaryImage): unknown;
  onOpenLibrary(): void;
}

/** A live camera with a shutter, a torch and a way to the library. `children` are drawn over the preview. */
export default function PhotoCamera({
  purpose,
  onCapture,
  onOpenLibrary,
  children,
}: PropsWithChildren<PhotoCameraProps>): ReactElement {
  const styles = useStyles();
  const {PhotoCameraView, haptics} = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useAppStore('sync', state => state.isForeground);
  const isActive = isFocused && isForeground;
  const hasCamera = useCameraOwnership(isActive);
  const [camera, setCamera] = useState<PhotoCameraHandle | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const [handleShutter, isCapturing] = useExclusiveAction(async () => {
    const image = await camera?.takePhoto().catch(() => setHasFailed(true));
    if (image) {
      haptics.triggerFeedback('selection');
      await onCapture(image);
    }
  });

  return (
    <>
      <View style={styles.stage}>
        <CameraPermissionGate purpose={purpose}>
          {hasFailed ? (
            <StateView
              icon="no-photography"
              title="The camera isn't responding"
              message="Try again, or choose a picture from your library."
              action={{label: 'Retry', onPress: () => setHasFailed(false)}}
            />
          ) : (
            <View style={styles.preview}>
              {hasCamera && (
                <PhotoCameraView
                  ref={setCamera}
                  isActive={isActive}
                  isTorchOn={isTorchOn}
                  style={StyleSheet.absoluteFill}
                  onError={() => setHasFailed(true)}
                />
              )}
              {children}
            </View>
          )}
        </CameraPermissionGate>
      </View>
      <Row style={styles.controls}>
        <MediaButton
          title="Library"
          icon="photo-library"
          onPress={() => onOpenLibrary()}
        />
        <Touchable
          aria-label="Take photo"
          disabled={!camera || isCapturing}
          style={[styles.shutter, (!camera || isCapturing) && styles.disabled]}
          onPress={() => handleShutter()}>
          <View style={styles.shutterDisc} />
        </Touchable>
        <MediaButton
          role="switch"
          aria-checked={isTorchOn}
          title="Flashlight"
          icon={isTorchOn ? 'flashlight-on' : 'flashlight-off'}
          disabled={!camera}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  stage: {flex: 1, backgroundColor: colors.page},
  preview: {flex: 1, backgroundColor: colors.mediaBackground},
  controls: {paddingVertical: 16, backgroundColor: colors.mediaBackground},
  shutter: {
    width: 72,
    height: 72,
    padding: 4,
    borderRadius: 36,
    borderWidth: 4,
    borderColor: colors.onFill,
  },
  shutterDisc: {flex: 1, borderRadius: 28, backgroundColor: colors.onFill},
  disabled: {opacity: DISABLED_OPACITY},
}));
