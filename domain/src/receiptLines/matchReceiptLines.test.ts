import {calculateCheckDigit} from '../common';
import fc from 'fast-check';
import {matchReceiptLines} from './matchReceiptLines';

function createLine(description, itemCode = null, quantity = 1) {
  return {description, itemCode, quantity, amountCents: 199, region: null};
}

function createOffer(fields = {}) {
  return {
    id: 'yogurt',
    title: 'Chobani Greek Yogurt',
    brand: 'Chobani',
    productBarcodes: [],
    aliases: [],
    itemNumbers: [],
    ...fields,
  };
}

test('matches a barcode with or without leading zeros and check digit', () => {
  fc.assert(
    fc.property(fc.integer({min: 1e9, max: 1e11 - 1}), number => {
      const digits = String(number);
      const gtin = (digits + calculateCheckDigit(digits)).padStart(14, '0');
      const lines = [
        digits,
        digits.padStart(11, '0'),
        digits.padStart(12, '0'),
        gtin.slice(2),
        gtin,
      ].map(itemCode => createLine('ITEM', itemCode));
      expect(
        matchReceiptLines(lines, [createOffer({productBarcodes: [gtin]})]),
      ).toMatchObject([
        {
          offerId: 'yogurt',
          method: 'barcode',
          lineIndexes: [0, 1, 2, 3, 4],
          quantity: 5,
        },
      ]);
    }),
    {seed: 1},
  );
});

test('does not read an item number or a PLU as a barcode', () => {
  const offer = createOffer({
    productBarcodes: ['00000096385074', '00000000040112'],
  });
  expect(
    matchReceiptLines(
      [createLine('ITEM', '9638507'), createLine('BANANAS', '000000004011')],
      [offer],
    ),
  ).toEqual([]);
});

test('sums quantities and reports the most reliable method', () => {
  const lines = [
    createLine('chb flip  5.3z'),
    createLine('BREAD'),
    createLine('YOGURT', '071050321', 3),
  ];
  expect(
    matchReceiptLines(lines, [
      createOffer({aliases: ['CHBFLIP 5.3Z'], itemNumbers: ['071-05-0321']}),
    ]),
  ).toMatchObject([
    {
      offerId: 'yogurt',
      method: 'item_number',
      lineIndexes: [0, 2],
      quantity: 4,
    },
  ]);
});

test('ignores empty aliases, item numbers and brands', () => {
  expect(
    matchReceiptLines(
      [createLine('**'), createLine('GREEK YOGURT')],
      [createOffer({brand: '', aliases: [''], itemNumbers: ['0']})],
    ),
  ).toEqual([]);
});

test("does not match by description a line with another offer's barcode", () => {
  const offers = [
    createOffer(),
    createOffer({
      id: 'drink',
      title: 'Chobani Drink',
      productBarcodes: ['00036000291452'],
    }),
  ];
  expect(
    matchReceiptLines([createLine('CHOBANI GRK YGRT', '003600029145')], offers),
  ).toMatchObject([{offerId: 'drink', method: 'barcode'}]);
});

test('gives a description to the offer that agrees with most of it', () => {
  const offers = [
    createOffer(),
    createOffer({id: 'drink', title: 'Chobani Greek Yogurt Drink'}),
  ];
  expect(
    matchReceiptLines([createLine('CHOB GRK YGRT DRNK')], offers),
  ).toMatchObject([{offerId: 'drink'}]);
});

test.each([
  ['CHOBANI GRK YGRT', 'Chobani', 'Chobani Greek Yogurt, 32 oz', true],
  ['CHOB GREEK YOG VAN', 'Chobani', 'Chobani Greek Yogurt', true],
  ['CHBNI YOGURT 5.3Z', 'Chobani', 'Greek Yogurt', true],
  ['CHOBANIGRKYGRT', 'Chobani', 'Chobani Greek Yogurt', true],
  ['JIF CRMY PNUT BTR', 'Jif', 'Jif Creamy Peanut Butter', true],
  ['NAT VLY GRNLA BAR', 'Nature Valley', 'Nature Valley Granola Bars', true],
  ['BEN&JERRY ICE CRM', "Ben & Jerry's", "Any Ben & Jerry's Ice Cream", true],
  ['HAAGEN DAZS VAN', 'Häagen-Dazs', 'Häagen-Dazs Vanilla', true],
  ['CHOBANI', 'Chobani', 'Chobani Greek Yogurt', false],
  ['GV GREEK YOGURT', 'Chobani', 'Chobani Greek Yogurt', false],
  ['CHOC GREEK YOGURT', 'Chobani', 'Chobani Greek Yogurt', false],
  ['CHOBANI OAT MILK', 'Chobani', 'Chobani Greek Yogurt', false],
  ['SILK SOY MILK', 'Silk', 'Silk Almond Milk', false],
  ['DOVE DARK CHOC BAR', 'Dove', 'Dove Beauty Bar', false],
  ['GOLD CRACKERS', 'Goldfish', 'Goldfish Crackers', false],
  ['NATURE GRANOLA', 'Nature Valley', 'Nature Valley Granola Bars', false],
  ['RIPTIDE PODS', 'Tide', 'Tide Pods', false],
])(
  'description %s for brand %s and title %s: %s',
  (description, brand, title, isMatch) => {
    expect(
      matchReceiptLines(
        [createLine(description)],
        [createOffer({brand, title})],
      ).map(match => match.method),
    ).toEqual(isMatch ? ['description'] : []);
  },
);
