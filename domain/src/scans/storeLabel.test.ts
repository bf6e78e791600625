import {isStoreLabel} from './storeLabel';

test.each([
  ['241730606890', true],
  ['412345678903', true],
  ['2000000000008', true],
  ['01723380', true],
  ['20123451', true],
  ['99527318002617', true],
  ['025000054167', false],
  ['041220156726', false],
  ['4006381333931', false],
  ['9798888017364', false],
  ['96385074', false],
  ['19527318405627', false],
])('isStoreLabel of %s is %s', (barcode, expected) => {
  expect(isStoreLabel(barcode.padStart(14, '0'))).toBe(expected);
});
