import {
  azteccode,
  code128,
  code39,
  code39ext,
  code93ext,
  databarexpanded,
  databaromni,
  datamatrix,
  drawingSVG,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  rationalizedCodabar,
  upca,
  upce,
} from 'bwip-js/generic';
import {createBarcodeOptions, type BarcodeFormat} from './barcodeOptions';

// Named imports let Vite and scripts/phone/metroTransformer.js drop the library's other symbologies.
const ENCODERS_BY_ID: Record<string, typeof code128> = {
  azteccode,
  code128,
  code39,
  code39ext,
  code93ext,
  databarexpanded,
  databaromni,
  datamatrix,
  ean13,
  ean8,
  interleaved2of5,
  pdf417,
  rationalizedCodabar,
  upca,
  upce,
};

/** Throws if `format` cannot encode `value`. Import this module dynamically, because bwip-js is large. */
export function renderBarcodeSvg(value: string, format: BarcodeFormat): string {
  const options = createBarcodeOptions(value, format);
  return ENCODERS_BY_ID[options.bcid]!(options, drawingSVG());
}
