import type {CodeFormat} from '@cartpenny/domain';
import {
  BarcodeDetector,
  prepareZXingModule,
  type BarcodeFormat,
} from 'barcode-detector/ponyfill';
import zxingWasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type {DecodedCode, ImageDecoder} from '../../src/device';

const CODE_FORMATS: Partial<Record<BarcodeFormat, CodeFormat>> = {
  qr_code: 'qr',
  aztec: 'aztec',
  data_matrix: 'data_matrix',
  pdf417: 'pdf417',
  ean_13: 'ean13',
  ean_8: 'ean8',
  upc_a: 'upc_a',
  upc_e: 'upc_e',
  code_128: 'code128',
  code_39: 'code39',
  code_93: 'code93',
  codabar: 'codabar',
  itf: 'itf',
  databar: 'databar',
  databar_omni: 'databar',
  databar_stacked: 'databar',
  databar_stacked_omni: 'databar',
  databar_limited: 'databar',
  databar_expanded: 'databar_expanded',
  databar_expanded_stacked: 'databar_expanded',
};

/** The GS1 zero-suppression rules, from 13 digits to the 8 that are printed. */
const UPC_E_RULES: [pattern: RegExp, replacement: string][] = [
  [/^0(\d{3})([0-2])0000(\d{3})(\d)$/, '$1$3$2$4'],
  [/^0(\d{4})00000(?<item>\d\d)(\d)$/, '$1$<item>3$3'],
  [/^0(\d{5})00000(?<item>\d)(\d)$/, '$1$<item>4$3'],
  [/^0(\d{6})0000(\d\d)$/, '$1$2'],
];

/** ZXing expands UPC codes to 13 digits; ML Kit on the phone returns the printed digits. */
function convertToPrintedCode({rawValue, format}: DecodedCode): DecodedCode {
  if (format === 'ean13' && rawValue.startsWith('0')) {
    return {rawValue: rawValue.slice(1), format: 'upc_a'};
  }
  const rule =
    format === 'upc_e' &&
    UPC_E_RULES.find(([pattern]) => pattern.test(rawValue));
  return {rawValue: rule ? rawValue.replace(...rule) : rawValue, format};
}

// zxing-wasm loads its binary from a CDN by default.
prepareZXingModule({overrides: {locateFile: () => zxingWasmUrl}});

let detector: BarcodeDetector | undefined;

export async function detectCodes(
  source: HTMLCanvasElement | Blob,
): Promise<DecodedCode[]> {
  detector ??= new BarcodeDetector({
    formats: Object.keys(CODE_FORMATS) as BarcodeFormat[],
  });
  const barcodes = await detector.detect(source);
  return barcodes.flatMap(barcode => {
    const format = CODE_FORMATS[barcode.format];
    return format
      ? [convertToPrintedCode({rawValue: barcode.rawValue, format})]
      : [];
  });
}

export const imageDecoder: ImageDecoder = {
  decodeCodes: async imageUri =>
    detectCodes(await (await fetch(imageUri)).blob()),
};
