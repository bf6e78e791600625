import {useEffect} from 'react';
import type {
  CodeScannerViewProps,
  DecodedCode,
  DeviceServices,
} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';

export interface FakeCameraServices extends Pick<
  DeviceServices,
  'CodeScannerView' | 'PhotoCameraView' | 'imagePicker' | 'imageDecoder'
> {
  camera: {
    /** Delivers one decoded frame to each active scanner view. */
    presentCodes(codes: DecodedCode[]): void;
  };
}

export function createFakeCameraServices(): FakeCameraServices {
  const frames = new Emitter<DecodedCode[]>();

  function CodeScannerView({
    isActive,
    onCodesDecoded,
  }: CodeScannerViewProps): null {
    useEffect(
      () => (isActive ? frames.subscribe(onCodesDecoded) : undefined),
      [isActive, onCodesDecoded],
    );
    return null;
  }

  return {
    CodeScannerView,
    PhotoCameraView: () => null,
    camera: {presentCodes: frames.emit},
    imagePicker: {pickImages: async () => []},
    imageDecoder: {decodeCodes: async () => []},
  };
}
