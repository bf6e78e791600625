import type {CodeFormat} from '@cartpenny/domain';
import type {RenderOptions} from 'bwip-js/generic';

export type BarcodeFormat = Exclude<CodeFormat, 'qr'>;

const GROUP_SEPARATOR = '\u001d';
/** How decoders report the FNC1 character that starts a GS1 symbol. */
const GS1_PREFIXES = [']C1', ']d2', GROUP_SEPARATOR];

function encodeGs1Text(value: string): Omit<RenderOptions, 'bcid'> {
  const prefix = GS1_PREFIXES.find(candidate => value.startsWith(candidate));
  if (!prefix) {
    return {text: value};
  }
  const elements = value.slice(prefix.length).split(GROUP_SEPARATOR);
  return {
    text: elements
      .map(element => `^FNC1${element.replace(/\^/g, '^^')}`)
      .join(''),
    parsefnc: true,
  };
}

function getSymbolOptions(value: string, format: BarcodeFormat): RenderOptions {
  const linear = {text: value, height: 16};
  const retail = {height: 20, includetext: true, textyoffset: -8};
  switch (format) {
    case 'aztec':
      return {bcid: 'azteccode', text: value, paddingwidth: 8};
    case 'data_matrix':
      return {bcid: 'datamatrix', ...encodeGs1Text(value), paddingwidth: 8};
    case 'pdf417':
      return {bcid: 'pdf417', text: value};
    case 'ean13':
      return {...retail, bcid: 'ean13', text: value.padStart(13, '0')};
    case 'ean8':
      return {...retail, bcid: 'ean8', text: value};
    // Some decoders pad a UPC to 13 digits.
    case 'upc_a':
      return {...retail, bcid: 'upca', text: value.slice(-12)};
    case 'upc_e':
      return {...retail, bcid: 'upce', text: value.slice(-12)};
    case 'code128':
      return {...linear, bcid: 'code128', ...encodeGs1Text(value)};
    case 'code39':
      // The full-ASCII variant rewrites `$/+%`, so it serves only values that need it.
      return {
        ...linear,
        bcid: /^[\dA-Z .$/+%-]+$/.test(value) ? 'code39' : 'code39ext',
      };
    case 'code93':
      return {...linear, bcid: 'code93ext', includecheck: true};
    case 'codabar':
      // Some decoders drop the start and stop characters.
      return {
        ...linear,
        bcid: 'rationalizedCodabar',
        text: /^[A-D]/.test(value) ? value : `A${value}A`,
      };
    case 'itf':
      return {...linear, bcid: 'interleaved2of5'};
    case 'databar':
      return {bcid: 'databaromni', text: `(01)${value.slice(-14)}`};
    case 'databar_expanded':
      return {bcid: 'databarexpanded', text: value};
  }
}

/** Returns the bwip-js options that draw a decoded `value` in its own `format`, on white with a quiet zone. */
export function createBarcodeOptions(
  value: string,
  format: BarcodeFormat,
): RenderOptions {
  return {
    scale: 4,
    paddingwidth: 14,
    paddingheight: 8,
    backgroundcolor: 'ffffff',
    ...getSymbolOptions(value, format),
  };
}
