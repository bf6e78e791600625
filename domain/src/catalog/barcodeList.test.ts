import fc from 'fast-check';
import {calculateCheckDigit} from '../common';
import {barcodeListSchema} from './barcodeList';

test.each([
  ['36000291452', ['00036000291452']],
  ['0 36000 29145 2', ['00036000291452']],
  ['36,000,291,452', ['00036000291452']],
  ['4252614', ['00042100005264']],
  ['036000291452 96385074', ['00036000291452', '00000096385074']],
  ['', []],
])('"%s" is parsed', (text, expectedGtins) => {
  expect(barcodeListSchema.parse(text)).toEqual(expectedGtins);
});

test.each(['3.6E+10', '3,60003e+10', '4006380000000'])(
  '%s is refused as rounded',
  text => {
    expect(
      barcodeListSchema.safeParse(text).error?.issues[0]?.message,
    ).toContain(`rounded the barcode ${text}`);
  },
);

test('a UPC-A that was stored as a number is restored', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0\d\d[1-9]\d{6}[1-9]$/), digits => {
      const barcode = digits + calculateCheckDigit(digits);
      expect(barcodeListSchema.parse(String(Number(barcode)))).toEqual([
        `00${barcode}`,
      ]);
    }),
    {seed: 1},
  );
});
