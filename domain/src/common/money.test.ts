import fc from 'fast-check';
import {formatCents, MAX_AMOUNT_CENTS, parseAmountCents} from './money';

test.each([
  ['5', 500],
  ['$5.00', 500],
  ['5.5', 550],
  [' $ 5. ', 500],
  ['.75', 75],
  ['5,50', 550],
  ['19.99', 1999],
  ['1,234', 123400],
  ['1,234.56 USD', 123456],
  ['1.250,00', 125000],
  ['1\u00a0250,5 $', 125050],
  ['5$', 500],
  ['5 dollars', 500],
  ['007', 700],
])('parseAmountCents(%j) returns %i', (input, expectedCents) => {
  expect(parseAmountCents(input)).toBe(expectedCents);
});

test.each([
  '',
  '$',
  '.',
  '-5',
  '5.555',
  '0,500',
  '1e3',
  '5 5',
  'five',
  '1,23,456',
  '1.250,000',
  '1000000.01',
])('parseAmountCents(%j) returns null', input => {
  expect(parseAmountCents(input)).toBeNull();
});

test('parseAmountCents inverts formatCents', () => {
  fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_CENTS), amountCents => {
      expect(parseAmountCents(formatCents(amountCents))).toBe(amountCents);
    }),
    {seed: 1, numRuns: 2000},
  );
});
