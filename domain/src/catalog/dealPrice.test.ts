import {priceTextSchema} from './dealPrice';

test.each([
  [
    'This is a date',
    [
      '5-Feb',
      '05-févr.',
      'Feb-99',
      'Oct 10',
      '5-Feb-27',
      '2/5/2027',
      '2027-02-05',
      '2027-02-05 00:00:00',
      '05.02.2027',
      '46423',
    ],
  ],
  [
    'above $0',
    [
      '-2',
      '-$2.00',
      '$-2',
      '−1,50',
      '($2.00)',
      '-1.99/lb',
      '0',
      '$0.00',
      '0,00 $',
      '0/lb',
      '2 for $0',
      '$ -',
      '0.0001',
    ],
  ],
  ['Enter a price', ['', 'n/a', '-']],
])('"%s" answers each of %j', (message, prices) => {
  for (const price of prices) {
    expect([
      price,
      priceTextSchema.safeParse(price).error?.issues,
    ]).toMatchObject([price, [{message: expect.stringContaining(message)}]]);
  }
});

test.each([
  '2/$5',
  '2/5',
  '10/10.00',
  '$0.99',
  '0.50/lb',
  '99¢',
  'Free',
  '$2 off',
  '-20%',
  '2 for $0.90',
  '$1.99-$2.99',
  'BOGO',
  '2 mayo for $5',
])('the price %s is kept', price => {
  expect(priceTextSchema.parse(price)).toBe(price);
});

test.each(['3.5', '3,50', '3.5000', '3.49999999'])(
  'the number %s is $3.50',
  price => {
    expect(priceTextSchema.parse(price)).toBe('$3.50');
  },
);
