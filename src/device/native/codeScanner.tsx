import type {CodeFormat} from '@cartpenny/domain';
import {useRef, type ReactElement} from 'react';
import {loadImage} from 'react-native-nitro-image';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type BarcodeScanner,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type {CodeScannerViewProps, DecodedCode, ImageDecoder} from '../camera';
import {CameraPreview} from './CameraPreview';
import {parseFileUri} from './fileUri';

const CODE_FORMATS: Record<Exclude<BarcodeFormat, 'unknown'>, CodeFormat> = {
  'qr-code': 'qr',
  aztec: 'aztec',
  'data-matrix': 'data_matrix',
  'pdf-417': 'pdf417',
  'ean-13': 'ean13',
  'ean-8': 'ean8',
  'upc-a': 'upc_a',
  'upc-e': 'upc_e',
  'code-128': 'code128',
  'code-39': 'code39',
  'code-93': 'code93',
  codabar: 'codabar',
  itf: 'itf',
};

// A new array on each render would reconfigure the camera session.
const barcodeFormats: TargetBarcodeFormat[] = ['all-formats'];

/** One frame can fail while the camera works. This many in a row mean that the decoder is broken. */
const MAX_FAILED_FRAME_COUNT = 30;

/** ML Kit gives no `rawValue` for bytes that are not UTF-8. The 2D symbologies default to ISO 8859-1. */
function readValue(barcode: Barcode): string {
  return (
    barcode.rawValue ||
    String.fromCharCode(
      ...new Uint8Array(barcode.rawBytes ?? new ArrayBuffer(0)),
    )
  );
}

function convertBarcodes(barcodes: Barcode[]): DecodedCode[] {
  return barcodes.flatMap(barcode => {
    const {format} = barcode;
    const rawValue = readValue(barcode);
    return rawValue && format !== 'unknown'
      ? [{rawValue, format: CODE_FORMATS[format]}]
      : [];
  });
}

export function CodeScannerView({
  onCodesDecoded,
  ...previewProps
}: CodeScannerViewProps): ReactElement {
  const failedFrameCountRef = useRef(0);
  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned(barcodes) {
      failedFrameCountRef.current = 0;
      const codes = convertBarcodes(barcodes);
      // A frame can finish decoding after the view is deactivated.
      if (previewProps.isActive && codes.length > 0) {
        onCodesDecoded(codes);
      }
    },
    onError(error) {
      if (++failedFrameCountRef.current >= MAX_FAILED_FRAME_COUNT) {
        previewProps.onError(error);
      }
    },
  });
  return <CameraPreview {...previewProps} output={output} />;
}

let imageScanner: BarcodeScanner | undefined;

export const imageDecoder: ImageDecoder = {
  async decodeCodes(imageUri) {
    imageScanner ??= createBarcodeScanner({barcodeFormats});
    const image = await loadImage({filePath: parseFileUri(imageUri)});
    try {
      return convertBarcodes(await imageScanner.scanCodesInImageAsync(image));
    } finally {
      image.dispose();
    }
  },
};
