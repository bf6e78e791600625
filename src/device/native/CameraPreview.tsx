import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';

export function CameraPreview({
  output,
  isActive,
  isTorchOn,
  style,
  onError,
}: CameraViewProps & {output: CameraOutput}): ReactElement {
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  const [isStarted, setIsStarted] = useState(false);
  const device = backCamera ?? frontCamera;
  if (!device) {
    return <View style={style} />;
  }

  // CameraX rejects any torch mode, even `off`, without a torch or a running session.
  const isTorchAvailable = device.hasTorch && isActive && isStarted;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={isTorchAvailable ? torchMode : undefined}
      // The accelerometer gives no orientation while the phone is held flat over a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}
