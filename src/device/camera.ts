import type {CodeFormat} from '@cartpenny/domain';
import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface DecodedCode {
  rawValue: string;
  format: CodeFormat;
}

/** An image in temporary storage. `FileStorage.saveImage` makes it persistent. */
export interface TemporaryImage {
  uri: string;
  byteSize: number;
}

/** Mount one camera view at a time, as `useCameraOwnership` decides. */
export interface CameraViewProps {
  /** False releases the camera. The caller must already hold the camera permission. */
  isActive: boolean;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  onError(error: Error): void;
}

export interface CodeScannerViewProps extends CameraViewProps {
  /** Called for every decoded frame, so a code that stays in view repeats. */
  onCodesDecoded(codes: DecodedCode[]): void;
}

export interface PhotoCameraHandle {
  takePhoto(): Promise<TemporaryImage>;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  /** Null until the camera has started. */
  ref: Ref<PhotoCameraHandle | null>;
}

export interface ImagePicker {
  /** Resolves with no images if the user cancels. */
  pickImages(maxImageCount: number): Promise<TemporaryImage[]>;
}

export interface ImageDecoder {
  decodeCodes(imageUri: string): Promise<DecodedCode[]>;
}
