import {useEffect} from 'react';
import type {
  CodeScannerViewProps,
  DecodedCode,
  DeviceServices,
} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';
import {assertNoModal} from './modalRule';
import {createCameraBinding, useCameraBinding} from './useCameraBinding';

export interface FakeCameraServices extends Pick<
  DeviceServices,
  'CodeScannerView' | 'PhotoCameraView' | 'imagePicker' | 'imageDecoder'
> {
  camera: {
    /** Delivers one decoded frame to the bound scanner view, if it is active. */
    presentCodes(codes: DecodedCode[]): void;
  };
}

export function createFakeCameraServices(): FakeCameraServices {
  const frames = new Emitter<DecodedCode[]>();
  const binding = createCameraBinding();

  function CodeScannerView({
    isActive,
    onCodesDecoded,
  }: CodeScannerViewProps): null {
    const isRunning = useCameraBinding(binding) && isActive;
    useEffect(
      () => (isRunning ? frames.subscribe(onCodesDecoded) : undefined),
      [isRunning, onCodesDecoded],
    );
    return null;
  }

  function PhotoCameraView(): null {
    useCameraBinding(binding);
    return null;
  }

  return {
    CodeScannerView,
    PhotoCameraView,
    camera: {presentCodes: frames.emit},
    imagePicker: {
      async pickImages() {
        assertNoModal('pickImages');
        return [];
      },
    },
    imageDecoder: {decodeCodes: async () => []},
  };
}
