import {useEffect, useState, type ReactElement} from 'react';
import {Platform, View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  type CameraDevice,
  type CameraOutput,
  type CameraRef,
  type DeviceFilter,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';

/** An iPhone Pro's wide lens cannot focus under 15 cm. With both lenses, iOS switches to the ultra-wide one there. */
const CLOSE_FOCUS_FILTER: DeviceFilter | undefined =
  Platform.OS === 'ios'
    ? {physicalDevices: ['ultra-wide-angle', 'wide-angle']}
    : undefined;

/** `wideZoom` is the zoom factor that gives the usual 1x view, where the device would open at 0.5x. */
function usePreferredCamera(): {device?: CameraDevice; wideZoom?: number} {
  const filteredCamera = useCameraDevice('back', CLOSE_FOCUS_FILTER);
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  return CLOSE_FOCUS_FILTER &&
    filteredCamera?.physicalDevices.some(
      ({type}) => type === 'ultra-wide-angle',
    )
    ? {
        device: filteredCamera,
        wideZoom: filteredCamera.zoomLensSwitchFactors[0],
      }
    : {device: backCamera ?? frontCamera};
}

interface CameraPreviewProps extends CameraViewProps {
  output: CameraOutput;
  onStartedChange?(isStarted: boolean): void;
}

export function CameraPreview({
  output,
  isActive,
  isTorchOn,
  style,
  onError,
  onStartedChange,
}: CameraPreviewProps): ReactElement {
  const {device, wideZoom} = usePreferredCamera();
  const [camera, setCamera] = useState<CameraRef | null>(null);
  const [isStarted, setIsStarted] = useState(false);
  const controller = camera?.controller;
  // CameraX rejects any torch mode, even `off`, without a torch or a running session.
  const isTorchAvailable = device?.hasTorch && isActive && isStarted;

  // The `torchMode` prop would report a superseded command to `onError`, although the camera still works.
  useEffect(() => {
    if (isTorchAvailable) {
      controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [controller, isTorchAvailable, isTorchOn]);

  // The `zoom` prop throws beside the native zoom gesture.
  useEffect(() => {
    if (wideZoom !== undefined) {
      controller?.setZoom(wideZoom).catch(() => {});
    }
  }, [controller, isStarted, wideZoom]);

  function handleStartedChange(hasStarted: boolean): void {
    setIsStarted(hasStarted);
    onStartedChange?.(hasStarted);
  }

  return device ? (
    <Camera
      ref={setCamera}
      style={style}
      device={device}
      outputs={[output]}
      isActive={isActive}
      // The accelerometer gives no orientation while the phone is held flat over a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => handleStartedChange(true)}
      onStopped={() => handleStartedChange(false)}
      onError={onError}
    />
  ) : (
    <View style={style} />
  );
}
