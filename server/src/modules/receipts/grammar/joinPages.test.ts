import fc from 'fast-check';
import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {generateReceipt} from '../../../../../dev/receipts/generateReceipt';
import {parseRows} from './testing/parseRows';

const descriptions =
  'APPLES BREAD CARROTS DETERGENT EGGS FLOUR GRAPES HONEY ICING JUICE KETCHUP LENTILS MUSTARD NOODLES OLIVES'.split(
    ' ',
  );
const printedRows = [
  'CORNER MARKET',
  '410 Orchard Road',
  ...descriptions.map((description, index) =>
    printRow(description, 200 + index),
  ),
  printRow('TOTAL', 3105),
  printRow('VISA', 3105),
];
const top = printedRows.slice(0, 8);
const middle = printedRows.slice(6, 14);
const bottom = printedRows.slice(12);

test('joins overlapping photos in any order without doubling or dropping lines', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({min: 10, max: 16}),
      fc.nat(5),
      fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
      (seed, splitIndex, overlapCount, order) => {
        const {rows, expected} = generateReceipt(seed, {itemCount: 29});
        const segments = [
          rows.slice(0, splitIndex + overlapCount),
          rows.slice(splitIndex, splitIndex + 12 + overlapCount),
          rows.slice(splitIndex + 12),
        ];
        expect(parseRows(...order.map(index => segments[index]))).toMatchObject(
          {
            ...expected,
            imageOrder: [0, 1, 2].map(index => order.indexOf(index)),
            photoProblem: null,
          },
        );
      },
    ),
    {seed: 1, numRuns: 32, endOnFailure: true},
  );
});

test.each([3, 4, 5, 6])(
  'counts %i repeats across a segment boundary by the total',
  count => {
    const repeats = Array(3).fill(printRow('YOGURT', 125));
    expect(
      parseRows(repeats, [...repeats, printRow('TOTAL', count * 125)]).lines,
    ).toHaveLength(count);
  },
);

test.each([
  ['a photo that was taken twice', [top, middle, bottom, middle], [0, 3, 2]],
  ['a close-up of a whole receipt', [printedRows, middle], [0]],
  ['a blank photo', [top, [], bottom, middle], [0, 3, 2]],
])('leaves out %s', (_, segments, expectedOrder) => {
  const {lines, imageOrder} = parseRows(...segments);
  expect(lines.map(line => line.description)).toEqual(descriptions);
  expect(imageOrder).toEqual(expectedOrder);
});

test.each([
  ['middle', [bottom, top], 1, 0],
  ['top', [bottom, middle], null, 1],
  ['bottom', [middle, top], 0, null],
])(
  'locates a missing %s section',
  (_, segments, afterImageIndex, beforeImageIndex) => {
    expect(parseRows(...segments).photoProblem).toEqual({
      kind: 'missing_section',
      afterImageIndex,
      beforeImageIndex,
    });
  },
);

test.each([
  ['has no text', []],
  ['lost a price', middle.with(3, 'HONEY')],
])('names the photo that %s', (_, rows) => {
  expect(parseRows(top, bottom, rows).photoProblem).toEqual({
    kind: 'illegible',
    imageIndex: 2,
  });
});
