import {RetailerIndex} from './retailerIndex';

const retailerIndex = new RetailerIndex(
  [
    'Ralphs',
    'Aldi',
    'Walmart',
    'Smart & Final',
    'Giant',
    'Giant Eagle',
    '7-Eleven',
  ].map(name => ({name, regions: ['US'], aliases: []})),
);

test.each([
  ['RALPHS  206', 'Ralphs'],
  ["Ralph's 222", 'Ralphs'],
  ['Ralphs Grocery Co. 7', 'Ralphs'],
  ['ALDI#41', 'Aldi'],
  ['Wal-Mart Neighborhood Market 3086', 'Walmart'],
  ['Smart and Final', 'Smart & Final'],
  ['Giant Eagle 60', 'Giant Eagle'],
  ['7 Eleven Store 18167 B', '7-Eleven'],
  ['Mercado Garibaldi', undefined],
  ['Aldine Food Store 12', undefined],
  ['Ralphs Drive-In Liquor', undefined],
  ['Giant Dollar 2', undefined],
])('the store "%s" belongs to %s', (storeName, expectedName) => {
  expect(retailerIndex.findByStoreName(storeName)?.name).toBe(expectedName);
});
