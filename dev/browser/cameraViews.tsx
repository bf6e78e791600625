import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type {
  CodeScannerViewProps,
  PhotoCameraViewProps,
} from '../../src/device';
import {createTemporaryImage} from '../fakes/device/storage';
import {
  createCameraBinding,
  useCameraBinding,
} from '../fakes/device/useCameraBinding';
import {CameraPreview, type CameraPreviewHandle} from './CameraPreview';
import {detectCodes} from './codeDetection';

const SCAN_INTERVAL_MS = 150;
const JPEG_QUALITY = 0.92;

const binding = createCameraBinding();

export function CodeScannerView({
  isActive,
  style,
  onCodesDecoded,
  onError,
}: CodeScannerViewProps): ReactElement {
  const isRunning = useCameraBinding(binding) && isActive;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const handleCodes = useEffectEvent(onCodesDecoded);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isScanning = isRunning;

    async function scanFrames(): Promise<void> {
      while (isScanning) {
        // decode() rejects if the presented image is replaced while it loads.
        const frame = await previewRef.current
          ?.captureFrame()
          .catch(() => null);
        const codes = frame ? await detectCodes(frame) : [];
        if (isScanning && codes.length > 0) {
          // The aisle benchmark measures from this event.
          window.dispatchEvent(new Event('codesdecoded'));
          handleCodes(codes);
        }
        await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
      }
    }

    scanFrames().catch((error: Error) => handleError(error));
    return () => {
      isScanning = false;
    };
  }, [isRunning]);

  return <CameraPreview ref={previewRef} isActive={isRunning} style={style} />;
}

export function PhotoCameraView({
  ref,
  isActive,
  style,
}: PhotoCameraViewProps): ReactElement {
  const isRunning = useCameraBinding(binding) && isActive;
  const previewRef = useRef<CameraPreviewHandle>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const frame = await previewRef.current?.captureFrame();
        const blob =
          frame &&
          (await new Promise<Blob | null>(resolve =>
            frame.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
          ));
        if (!blob) {
          throw new Error('takePhoto requires a webcam or a presented image');
        }
        return createTemporaryImage(blob);
      },
    }),
    [],
  );

  return <CameraPreview ref={previewRef} isActive={isRunning} style={style} />;
}
