import {listCheckoutCoupons} from './checkoutCoupons';
import {cardFormSchema, isLoyaltyCard} from './loyaltyCard';

const parseCard = fields =>
  cardFormSchema.safeParse({
    name: 'Gym',
    retailerId: null,
    format: null,
    number: '1234',
    ...fields,
  });

test.each([
  ['4 12345 67890 3', '412345678903', 'upc_a'],
  ['412345678900', '412345678900', 'code128'],
  ['3017620-422003', '3017620422003', 'ean13'],
  ['0001 2345', '00012345', 'code128'],
  [' MEMBER-20417788 ', 'MEMBER-20417788', 'code128'],
])('the typed number "%s" is %s in %s', (number, rawValue, format) => {
  expect(parseCard({number}).data.code).toEqual({rawValue, format});
});

test.each([
  [{number: ' - '}, 'Enter the number under the barcode'],
  [{number: 'né 12'}, 'Use only letters and digits'],
  [{name: ' '}, 'Choose a store or enter a name'],
  [
    {number: '123', format: 'itf'},
    'This barcode type needs an even number of digits',
  ],
  [
    {number: '412345678900', format: 'upc_a'},
    'This barcode type needs all 12 digits, exactly as printed',
  ],
])('the card %j is refused', (fields, expectedMessage) => {
  expect(parseCard(fields).error.issues[0].message).toBe(expectedMessage);
});

test.each([
  [{}, true],
  [{isFavorite: false}, false],
  [{name: null}, false],
  [{product: {}}, false],
  [{rawValue: 'https://recipes.example/'}, false],
  [{rawValue: 'https://club.example/7', retailerId: 'a', name: null}, true],
])('whether a named favorite with %j is a card: %s', (fields, expected) => {
  const scan = {name: 'Gym', retailerId: null, isFavorite: true, rawValue: '7'};
  expect(isLoyaltyCard({...scan, product: null, ...fields})).toBe(expected);
});

test('checkout lists live, unused coupons by value, and no cash back', () => {
  const offerFieldsById = {
    small: {},
    large: {amountCents: 200},
    waiting: {couponCode: null, amountCents: 10},
    cashBack: {cashBack: true},
    used: {redeemedCount: 1},
    ended: {endsAt: '2027-01-07T12:00:00.000Z'},
  };
  const records = Object.entries(offerFieldsById).map(([id, fields]) => ({
    id,
    offerId: id,
    couponCode: id,
    amountCents: 50,
    redeemedCount: 0,
    maxPerUser: 1,
    startsAt: '2027-01-01T12:00:00.000Z',
    endsAt: '2027-01-09T12:00:00.000Z',
    ...fields,
  }));
  const coupons = listCheckoutCoupons(
    records,
    Object.fromEntries(records.map(record => [record.id, record])),
    new Date('2027-01-08T18:00:00.000Z'),
    'America/Chicago',
  );
  expect(coupons.map(({code}) => code)).toEqual(['large', 'small', null]);
});
