import fc from 'fast-check';
import {createItemMatcher} from './itemMatcher';
import {noisyTextArbitrary, PROPERTY_OPTIONS} from './testing/arbitraries';

const itemTexts =
  'milk,2% milk,whole milk,chocolate,chicken,chicken breast,bananas,organic bananas,eggs,butter,peanut butter,cheese,chips,tp,potatoes,water,cheerios,cereal,coke,strawberries,bread,white bread,fruit punch,lotion'.split(
    ',',
  );
const matcher = createItemMatcher([
  ...itemTexts.map(text => ({id: text, text, barcode: null})),
  {id: 'scanned', text: 'the usual', barcode: '00036000291452'},
]);

test.each([
  ['Horizon Organic Whole Milk', 'Horizon', ['whole milk', 'milk']],
  ['Reduced Fat Milk Vitamin A & D', 'Great Value', ['2% milk', 'milk']],
  ['Milk Chocolate', "Hershey's", ['chocolate']],
  ['Chocolate Lowfat Milk', null, []],
  ['Honey Nut Cheerios', 'General Mills', ['cheerios', 'cereal']],
  ['Original Taste', 'Coca-Cola', ['coke']],
  ['Nacho Cheese', 'Doritos,Frito-Lay', ['chips']],
  ['Butter Cookies', null, []],
  [null, null, []],
])('the product %j of %j satisfies %j', (name, brand, expectedIds) => {
  expect(matcher.findItemIds({barcode: '96385074', name, brand})).toEqual(
    expectedIds,
  );
});

test.each([
  ['GV 2% MLK GAL', ['2% milk', 'milk']],
  ['BNLS CHKN BRST', ['chicken breast', 'chicken']],
  ['ORG BANANAS', ['organic bananas', 'bananas']],
  ['GREEN BANANAS', ['bananas']],
  ['BANANAS 4011 F', ['bananas']],
  ['JIF CRMY PNT BTR', ['peanut butter']],
  ['MLK CHOC BAR', ['chocolate']],
  ['CHRMN BTH TISS', ['tp']],
  ['LAYS POT CHP', ['chips']],
  ['STRWBRY PRSRV', []],
  ['CHKN BRTH', []],
  ['WRAP BUFFALO CHKN', []],
  ['BAR OAT STRWBRY', []],
  ['MANGO STRAWBERRY', []],
  ['SPRING WATER 6P', ['water']],
  ['TORT CHIPS9.25Z', ['chips']],
  ['PURINA CHKN RICE', []],
  ['CHICKEN XQZ', []],
  ['CROCK POT', []],
  ['EGG DYE', []],
  ['WATER GUN', []],
  ['HINT STRAWBERRY', ['water']],
  ['SUAVE STRAWBERRY', []],
  ['DRISCOLL STRAWBERRIES', ['strawberries']],
  ['SWANSON CHICKEN 32OZ', []],
  ['BROCCOLI CHEDDAR', []],
  ['GATORADE FRT PNCH', []],
  ['POTATO BAGS', []],
  ['WATER BOTTLE STEEL', []],
  ['ROLL EGG', []],
  ['HNY WHT BRD', ['bread']],
  ['CRV', []],
])('the receipt line %s matches %j', (description, expectedIds) => {
  expect(
    matcher.findItemIdsForReceiptLine({description, itemCode: null}),
  ).toEqual(expectedIds);
});

test('the item with the same barcode is first for any text', () => {
  fc.assert(
    fc.property(
      noisyTextArbitrary,
      fc.constantFrom('036000291452', '003600029145', '03600029145'),
      (text, itemCode) => {
        expect(
          matcher.findItemIds({
            barcode: '0036000291452',
            name: text,
            brand: text,
          })[0],
        ).toBe('scanned');
        expect(
          matcher.findItemIdsForReceiptLine({description: text, itemCode})[0],
        ).toBe('scanned');
      },
    ),
    PROPERTY_OPTIONS,
  );
});
