import {getInitials, getRetailerColor, getTextColorOn} from './retailerBrand';

test.each([
  ['Stop & Shop', 'SS'],
  ["Marlowe's", 'M'],
  ['winn-dixie', 'WD'],
  [' Épicerie du Coin', 'ÉD'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('text is white down to a contrast of 4.5:1, and black below it', () => {
  expect(
    ['#1a529c', '#767676', '#777777', '#FFD400'].map(getTextColorOn),
  ).toEqual(['#ffffff', '#ffffff', '#000000', '#000000']);
});

test("a retailer's own color is used, and other retailers' colors differ by name", () => {
  expect(getRetailerColor({name: 'Aldi', color: '#123456'})).toBe('#123456');
  expect(getRetailerColor({name: 'Aldi'})).not.toBe(
    getRetailerColor({name: 'Acme', color: null}),
  );
});
