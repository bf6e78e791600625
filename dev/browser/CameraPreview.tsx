import {
  useEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {presentedImageStore} from './presentedImage';

export interface CameraPreviewHandle {
  /** Resolves null if there is neither a presented image nor a webcam frame. */
  captureFrame(): Promise<HTMLCanvasElement | null>;
}

interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
}

function drawFrame(
  source: CanvasImageSource,
  width: number,
  height: number,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  // Transparent pixels would otherwise be decoded and photographed as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Plays the webcam in `video`, if there is one, until the returned function is called. */
function startWebcam(video: HTMLVideoElement): () => void {
  const streamPromise = navigator.mediaDevices
    .getUserMedia({video: {facingMode: 'environment', width: {ideal: 1920}}})
    .then(stream => (video.srcObject = stream))
    .catch(() => null);
  return () => {
    void streamPromise.then(stream =>
      stream?.getTracks().forEach(track => track.stop()),
    );
  };
}

export function CameraPreview({
  ref,
  isActive,
  style,
}: CameraPreviewProps): ReactElement {
  const imageUrl = useStore(presentedImageStore, ({url}) => url);
  const imageRef = useRef<HTMLImageElement>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const isWebcamActive = isActive && imageUrl === null;

  useEffect(
    () => (isWebcamActive ? startWebcam(videoRef.current!) : undefined),
    [isWebcamActive],
  );

  useImperativeHandle(
    ref,
    () => ({
      async captureFrame() {
        const image = imageRef.current;
        if (image) {
          await image.decode();
          return drawFrame(image, image.naturalWidth, image.naturalHeight);
        }
        const video = videoRef.current;
        return video && video.readyState >= video.HAVE_CURRENT_DATA
          ? drawFrame(video, video.videoWidth, video.videoHeight)
          : null;
      },
    }),
    [],
  );

  return (
    <View style={[styles.container, style]} aria-hidden>
      {isActive && imageUrl ? (
        <img
          ref={imageRef}
          src={imageUrl}
          alt=""
          crossOrigin="anonymous"
          style={imageStyle}
        />
      ) : null}
      {isWebcamActive && (
        <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />
      )}
    </View>
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const imageStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  margin: 'auto',
  maxWidth: '60%',
  maxHeight: '90%',
  background: 'white',
};

const styles = StyleSheet.create({
  container: {backgroundColor: '#202124', overflow: 'hidden'},
});
