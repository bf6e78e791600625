import {readFileSync} from 'node:fs';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {renderCodeImage} from '../../../dev/samples/sampleCodes';

beforeAll(() =>
  prepareZXingModule({
    overrides: {
      wasmBinary: readFileSync(
        require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
      ),
    },
  }),
);

// ZXing expands a UPC to 13 digits and writes GS1 identifiers in parentheses.
test.each(
  [
    ['aztec', 'Gate 12 café', /^Aztec/],
    ['data_matrix', 'Lot 42^café', /^DataMatrix/],
    [
      'data_matrix',
      '\u001d010301762042200310A1\u001d2142',
      /^DataMatrix/,
      '(01)03017620422003(10)A1(21)42',
    ],
    ['pdf417', 'M1DOE/JANE EABC123', /^PDF417/],
    ['ean13', '3017620422003', /^EAN13/],
    ['ean8', '96385074', /^EAN8/],
    ['upc_a', '036000291452', /^(UPCA|EAN13)/, '0036000291452'],
    ['upc_a', '0036000291452', /^(UPCA|EAN13)/],
    ['upc_e', '04963406', /^UPCE/, '0049000006346'],
    ['upc_e', '0049000006346', /^UPCE/],
    ['code128', 'Member^065 (01)', /^Code128/],
    [
      'code128',
      ']C1010301762042200310A1',
      /^Code128/,
      '(01)03017620422003(10)A1',
    ],
    ['code39', 'CARD-42 $5', /^Code39/],
    ['code39', 'Card42', /^Code39/],
    ['code93', 'Card+42', /^Code93/],
    ['codabar', 'B40156B', /^Codabar/],
    ['codabar', '40156', /^Codabar/, 'A40156A'],
    ['itf', '03017620422003', /^ITF/],
    ['databar', '(01)03017620422003', /^DataBar/],
    ['databar_expanded', '(01)03017620422003(10)A1', /^DataBarExp/],
  ].map(([format, value, expectedFormat, expectedText = value]) => ({
    format,
    value,
    expectedFormat,
    expectedText,
  })),
)(
  '$format $value decodes again',
  async ({format, value, expectedFormat, expectedText}) => {
    const results = await readBarcodes(
      new Uint8Array(await renderCodeImage(value, format)),
    );
    expect(results.map(result => [result.format, result.text])).toEqual([
      [expect.stringMatching(expectedFormat), expectedText],
    ]);
  },
);
