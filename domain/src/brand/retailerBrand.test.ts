import {
  assignRetailerColors,
  getInitials,
  getRetailerColor,
  getTextColorOn,
} from './retailerBrand';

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

test('a retailer keeps its own color, and up to 17 others get distinct ones', () => {
  const colors = assignRetailerColors([
    {name: 'Acme', color: '#123456'},
    ...Array.from({length: 40}, (_, index) => ({name: `Shop ${index ** 2}`})),
  ]).map(getRetailerColor);
  expect(colors[0]).toBe('#123456');
  expect(new Set(colors.slice(0, 18)).size).toBe(18);
});
