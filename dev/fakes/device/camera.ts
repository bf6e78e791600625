import {useEffect, useImperativeHandle} from 'react';
import type {
  CodeScannerViewProps,
  DecodedCode,
  DeviceServices,
  ImageDecoder,
  ImagePicker,
  PhotoCameraViewProps,
  TemporaryImage,
} from '../../../src/device';

type CameraViewProps = CodeScannerViewProps | PhotoCameraViewProps;

export interface FakeCameraServices extends Pick<
  DeviceServices,
  'CodeScannerView' | 'PhotoCameraView'
> {
  camera: {
    readonly isActive: boolean;
    readonly isTorchOn: boolean;
    /** Delivers one decoded frame to each active scanner view. */
    presentCodes(codes: DecodedCode[]): void;
    /** Sets the result of a later `takePhoto` call. */
    enqueuePhoto(image: TemporaryImage): void;
    emitError(error: Error): void;
  };
  imagePicker: ImagePicker & {
    /** Sets the result of a later `pickImages` call. Without one, the user cancels. */
    enqueueSelection(images: TemporaryImage[]): void;
  };
  imageDecoder: ImageDecoder & {codesByUri: Map<string, DecodedCode[]>};
}

export function createFakeCameraServices(): FakeCameraServices {
  const activeViews = new Set<CameraViewProps>();
  const photos: TemporaryImage[] = [];
  const selections: TemporaryImage[][] = [];
  const codesByUri = new Map<string, DecodedCode[]>();

  function useActiveView(props: CameraViewProps): void {
    useEffect(() => {
      if (props.isActive) {
        activeViews.add(props);
      }
      return () => {
        activeViews.delete(props);
      };
    }, [props]);
  }

  async function takePhoto(): Promise<TemporaryImage> {
    const photo = photos.shift();
    if (!photo) {
      throw new Error('takePhoto requires an earlier camera.enqueuePhoto call');
    }
    return photo;
  }

  function CodeScannerView(props: CodeScannerViewProps): null {
    useActiveView(props);
    return null;
  }

  function PhotoCameraView(props: PhotoCameraViewProps): null {
    useActiveView(props);
    useImperativeHandle(props.ref, () => ({takePhoto}), []);
    return null;
  }

  return {
    CodeScannerView,
    PhotoCameraView,
    camera: {
      get isActive() {
        return activeViews.size > 0;
      },
      get isTorchOn() {
        return [...activeViews].some(view => view.isTorchOn);
      },
      presentCodes(codes) {
        for (const view of [...activeViews]) {
          if ('onCodesDecoded' in view) {
            view.onCodesDecoded(codes);
          }
        }
      },
      enqueuePhoto(image) {
        photos.push(image);
      },
      emitError: error => [...activeViews].forEach(view => view.onError(error)),
    },
    imagePicker: {
      pickImages: async maxImageCount =>
        selections.shift()?.slice(0, maxImageCount) ?? [],
      enqueueSelection(images) {
        selections.push(images);
      },
    },
    imageDecoder: {
      codesByUri,
      decodeCodes: async imageUri => codesByUri.get(imageUri) ?? [],
    },
  };
}
