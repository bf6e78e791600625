import {expandUpcE, formatGtin, normalizeGtin} from './gtin';

test('UPC-A, EAN-13 and GTIN-14 spellings normalize to one value', () => {
  expect(
    ['036000291452', '0036000291452', '00036000291452'].map(normalizeGtin),
  ).toEqual(Array(3).fill('00036000291452'));
});

test.each(['036000291453', '36000291452', '', '03600029145x'])(
  'normalizeGtin(%j) returns null',
  barcode => {
    expect(normalizeGtin(barcode)).toBeNull();
  },
);

test.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expandUpcE(%s) returns %s', (upcE, expectedUpcA) => {
  expect(expandUpcE(upcE)).toBe(expectedUpcA);
});

test.each(['96385074', '036000291452', '3017620422003', '10036000291459'])(
  'formatGtin restores %s',
  barcode => {
    expect(formatGtin(normalizeGtin(barcode))).toBe(barcode);
  },
);
