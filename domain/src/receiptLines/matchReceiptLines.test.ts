import {calculateCheckDigit} from '../common';
import fc from 'fast-check';
import {noisyTextArbitrary} from '../groceries/testing/arbitraries';
import labelledRows from './fixtures/written-lines.json';
import {matchReceiptLines, matchReceiptLinesInSteps} from './matchReceiptLines';

function createLine(description, itemCode = null, quantity = 1) {
  return {description, itemCode, quantity, amountCents: 199, region: null};
}

function createOffer(fields = {}) {
  return {
    id: 'yogurt',
    title: 'Chobani Greek Yogurt',
    brand: 'Chobani',
    category: 'dairy',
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

test('ignores empty aliases and item numbers', () => {
  expect(
    matchReceiptLines(
      [createLine('**'), createLine('GREEK YOGURT')],
      [createOffer({aliases: [''], itemNumbers: ['0']})],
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
  ['GREEK YOGURT', '', 'Yogurt', true],
  ['KS CREAM CHS', "Hershey's", "Hershey's Kisses", false],
  ['SB WALNUTS', 'Scotch-Brite', 'Scotch-Brite Sponges', false],
  ['CHOBANI YOGURT COUPON', 'Chobani', 'Chobani Yogurt', false],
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

test.each([
  ['a similar letter', 'RED POTAFOES', null, 'Red Potatoes'],
  ['a wrong first letter', 'XEADOWBELL YOGURT', 'Meadowbell', 'Yogurt'],
  ['a faded letter', 'PRIN LES ORIG', 'Pringles', 'Pringles Crisps'],
  ['a stray letter', 'CASHEIWS', null, 'Cashews'],
  ['lost spaces', 'SARGENTOSHRDMOZZ', 'Sargento', 'Shredded Cheese'],
  ['an unknown start and no spaces', 'QZXROLLEDOATS', null, 'Oatmeal'],
  ['a brand after its variety', 'FROSTEDCHEERIOS', 'Cheerios', 'Cereal'],
  [
    "only the brand's surname",
    'CHACHERE CREOLE',
    "Tony Chachere's",
    'Seasoning',
  ],
  [
    'a word that its brand implies',
    'VIOLIFE SHREDS',
    'Violife',
    'Vegan Cheese',
  ],
  ['a brand that resembles a unit', 'GALLO MERLOT', 'Gallo', 'Wine'],
  ['a cut-off word that spells another', 'BOGLE CHAR', 'Bogle', 'Chardonnay'],
  ['one word for two of the title', 'ARGO CORNSTARCH', 'Argo', 'Corn Starch'],
  ['a fat percentage', 'MILK CHOC 2%', null, 'Chocolate Milk'],
  ['powder for ground', 'NUTMEG POWDER', null, 'Ground Nutmeg'],
  ['no word for its aisle', 'RAPID RISE YEAST', null, 'Baking Yeast'],
  ["a type of the offer's group", 'BROWNIE MIX', null, 'Baking Mix'],
  ['only a variety', 'CORVALE SONOMA COAST', 'Corvale', 'Wine, any variety'],
  ['the negation of the title', 'OJ PULP FREE', null, 'No Pulp Orange Juice'],
  ['an ambiguous abbreviation', 'GRN CABBAGE', null, 'Fresh Cabbage'],
  ['a cut-off end', 'SPICY THAI NO', null, 'Spicy Thai Noodles'],
  ['a product outside the taxonomy', 'ACME GRT SEALANT', null, 'Grout Sealant'],
  [
    'a full product name',
    'Lucerne Large White Eggs, Grade AA, 12 Count',
    'Lucerne',
    'Eggs',
  ],
  [
    "a type of the title's range",
    'PANTENE CONDITIONER',
    'Pantene',
    'Hair Care',
  ],
  ["a dish of its brand's range", 'BANQUET MEATLOAF', 'Banquet', 'Entrees'],
  ['no word for a claim', 'ACTIVIA CHERRY', 'Activia', 'Probiotic Yogurt'],
  ["the initials of the title's words", 'DOWNY AF LIQ', 'Downy', 'April Fresh'],
  [
    'initials around an ampersand',
    'ALL F&C 88Z',
    'all',
    'Free & Clear Detergent',
  ],
  ["the initials of the brand's syllables", 'VM PENNE', 'Velmora', 'Pasta'],
  ['its noun before its flavors', 'QUICHE SPINACH FETA', null, 'Quiche'],
  ['only a unit for its type', 'LARGE 2DZ', null, 'Large Eggs'],
  ['the size of dry food', 'PEDIGREE BEEF 18LB', 'Pedigree', 'Dry Dog Food'],
  ['the word can', 'PEAS CAN', null, 'Canned Vegetables'],
  ['a subtype that precedes its class', 'NAVEL ORANGES', null, 'Citrus Fruit'],
  ['no percent sign', 'ORG 2 MILK', null, '2% Milk'],
])('finds the offer of a line with %s', (_, description, brand, title) => {
  expect(
    matchReceiptLines([createLine(description)], [createOffer({brand, title})]),
  ).toHaveLength(1);
});

test.each([
  ['is a flavor of the brand', 'RUFFLES SOUR CREAM', null, 'Sour Cream'],
  ['is processed', 'PEACH PROTEIN', null, 'Peaches'],
  [
    'is not the packaging that the title names',
    'GLAD BAGS',
    'Glad',
    'Glad Containers',
  ],
  ['has a cue of another type', 'SOCKEYE SALM FILLET', null, 'Salami'],
  ['abbreviates another word', 'ORG PEAR JUICE', null, 'Orange Juice'],
  ['lacks a qualifier', 'LARGE EGGS', null, 'Jumbo Eggs'],
  ['lacks a word of a shorthand', 'CHICKEN FRANKS', null, 'Beef Franks'],
  ['lacks a marked phrase', 'CABOT SHARP CHDR', 'Cabot', 'Extra Sharp Cheddar'],
  [
    'has another product line',
    'DEGREE ULTRACLEAR',
    'Degree',
    'Clinical Deodorant',
  ],
  ['has another dose', 'MELATONIN 3MG', null, 'Melatonin, 10 mg'],
  ['is not frozen', 'BROCCOLI', null, 'Frozen Vegetables'],
  ["is a regional brand's flavor", 'TORANI RASPBERRY', null, 'Raspberries'],
  ['has a store brand', 'GV SHARP CHEDDAR', 'Glen Vale', 'Cheddar'],
  ['lacks a marked subtype', 'YUBAN COFFEE', 'Yuban', 'Instant Coffee'],
  [
    'has a unit after a dash',
    'APPLE CIDER - QUART',
    null,
    'Apple Cider, gallon',
  ],
  ['has a cut-off unit', 'APPLE CIDER GALL', null, 'Apple Cider, half gallon'],
  ['has another count with no unit', 'BROWN EGGS 18', null, 'Eggs, 12 ct'],
  [
    'has fewer rolls',
    'ANGEL SOFT 8 MEGA',
    'Angel Soft',
    'Toilet Paper, 12 rolls or larger',
  ],
  [
    "extends the name of its brand's type",
    'KOKUHO RICE VINEGAR',
    'Kokuho Rose',
    'Rice',
  ],
  ['is of another animal', 'DUCK THIGHS', null, 'Chicken Thighs'],
  [
    "replaces the title's noun",
    'SUAVE TROPICAL COCONUT COND',
    'Suave',
    'Tropical Coconut Shampoo',
  ],
  ['is the form of a food', 'ONION BULBS', null, 'Light Bulbs'],
  ['has a shorter name', 'RAYOVAC AA', 'Rayovac', 'AAA Batteries'],
  [
    'is complete without the noun',
    'KS CASHEWS',
    'Kirkland Signature',
    'Cashew Milk',
  ],
  [
    'has another brand before the product line',
    'KROGER VELMORA PIZZA',
    'Ashgrove',
    'Velmora Pizza',
  ],
  [
    'shares only common words with the title',
    'THIN CRUST PIZZA',
    'Ashgrove',
    'Thin Crust Pizza',
  ],
  ['is a dish', 'SALMON BAKE', null, 'Salmon'],
  ['follows its dish', 'KOLACHE SAUSAGE', null, 'Sausage'],
  ['fills a dish', 'SANDWICH EGG & CHEESE', null, 'Cheese'],
  ['is a scent', 'GLADE SUGAR COOKIE', null, 'Sugar Cookies'],
  ['negates the title', 'OJ PULP FREE', null, 'Orange Juice with Pulp'],
  ['is not fresh', 'GROUND THYME', null, 'Fresh Thyme'],
  ['is canned', 'STARKIST TUNA', null, 'Frozen Seafood'],
  ['has another form of its type', 'EDGE SHAVE FOAM', 'Edge', 'Shave Gel'],
  ['has a misread unit', 'RASPBERRIES 12 0Z', null, 'Raspberries, 6 oz'],
  ['has a misread pound', 'CARROTS 5 1B', null, 'Carrots, 2 lb'],
  ['has its skin', 'COD FILLET SKIN ON', null, 'Skinless Cod Fillets'],
  ['has its bone', 'PORK CHOPS BONE IN', null, 'Boneless Pork Chops'],
  ['has another form', 'SPORT SUNSCREEN LOTION', null, 'Sunscreen Spray'],
  [
    "is not the title's final noun",
    'ZICO COCONUT WATER',
    'Zico',
    'Coconut Oil',
  ],
  [
    "is not the title's named variety",
    'BREYERS MINT CHIP',
    'Breyers',
    'Butter Pecan Ice Cream',
  ],
  ['has another shape', 'ODOMS SAUSAGE PATTIES', "Odom's", 'Roll Sausage'],
  ['lacks a color', 'SHARP CHEDDAR', null, 'White Cheddar'],
  ['is in its shell', 'PEANUTS IN SHELL', null, 'Shelled Peanuts'],
  [
    'is a longer compound',
    'COCONUT MILK REDUCED FAT',
    null,
    'Reduced Fat Milk',
  ],
  ['is of a cannery', 'LE SUEUR PEAS', null, 'Fresh Peas'],
  ['is a fillet', 'SALMON FILLET', null, 'Canned Salmon'],
  [
    "has another word after the title's with",
    'HBO W/ALMONDS',
    'Honey Bunches of Oats',
    'Cereal with Strawberries',
  ],
  [
    'has another size with no unit',
    'HEINZ KETCHUP 14',
    'Heinz',
    'Ketchup, 32 oz or larger',
  ],
  ['is only the range in the title', 'CELERY', null, 'Produce Bags'],
  ['lacks a marked variety', 'KROGER EGGS', null, 'Cage Free Eggs'],
  [
    'is another product of the brand',
    'COLAVITA BALSAMIC VINEGAR',
    'Colavita',
    'Olive Oil',
  ],
  ['is sold by the liter', 'MANGO 2L', null, 'Mangoes'],
  ['is not whole', 'MUSHROOMS SLICED', null, 'Whole Mushrooms'],
  [
    'has another weight in grams',
    'CASHEWS 170GM',
    null,
    'Cashews, 12 oz or larger',
  ],
  ['has misread milliliters', 'SAKE 720M1', null, 'Sake, 1.5 L'],
  ['is an ingredient of the dish', 'GROUND BEEF', null, 'Beef Stir Fry'],
  ['is outside the range', 'WIDE EGG NOODLES', null, 'Asian Noodles'],
  ['is a staple and no meal', 'BARILLA SPAGHETTI', 'Barilla', 'Entrees'],
  ['is a staple and no mix', 'MAHATMA WHITE RICE', 'Mahatma', 'Rice Mix'],
])('refuses a line whose product %s', (_, description, brand, title) => {
  expect(
    matchReceiptLines([createLine(description)], [createOffer({brand, title})]),
  ).toEqual([]);
});

test.each([
  [
    'BERTOLLI OLIVE OIL',
    'Bertolli',
    'Extra Virgin Olive Oil',
    'unconfirmed_variety',
  ],
  ['GILLETTE QUORVEX', 'Gillette', 'Razors', 'weak_description'],
  ['BROWN RICE QUORVEX', null, 'Brown Rice', 'weak_description'],
  ['GRAND QUORVEX MLK', null, 'Milk', 'weak_description'],
  ['ZQV 3 CHEESE', null, 'Cheese', 'weak_description'],
  [
    'GV HEAVY WHIPPING',
    'Great Value',
    'Heavy Whipping Cream',
    'weak_description',
  ],
  ['VELMORA PIZZA', 'Ashgrove', 'Velmora Pizza', 'weak_description'],
  ['BW WHOLE MILK', 'Brackwood', 'Whole Milk', 'weak_description'],
  ['LEMON LOACKR', 'Loacker', 'Cookies', 'weak_description'],
  ['EXTRA LARGE EGGS', null, 'Large Eggs', 'unconfirmed_variety'],
  ['YAMASA SOY SAUCE', 'Yamasa', 'Tamari', 'unconfirmed_variety'],
  ['IMITATION LOBSTER', null, 'Lobster', 'unconfirmed_variety'],
  ['TYSON CHICKEN NUGGETS', 'Tyson', 'Fresh Chicken', 'unconfirmed_variety'],
  ['BREYERS VANILLA ICE CREAM', 'Breyers', 'Novelties', 'unconfirmed_variety'],
  ['GALA APPLES', null, 'Cut Fruit, any variety', 'unconfirmed_variety'],
  ['GARDEIN CHICKEN TENDERS', null, 'Chicken Tenders', 'unconfirmed_variety'],
])(
  '%s needs a person for brand %s and title %s',
  (description, brand, title, ambiguity) => {
    expect(
      matchReceiptLines(
        [createLine(description)],
        [createOffer({brand, title})],
      ),
    ).toMatchObject([{ambiguities: [ambiguity]}]);
  },
);

test.each([
  ['Valid on 32 oz. or larger. Limit 5.', 'YGRT 5.3Z', null],
  ['Valid on 32 oz. or larger. Limit 5.', 'YGRT', ['unconfirmed_size']],
  ['Valid on 32 oz. or larger. Limit 5.', 'YGRT 2LB', []],
  ['Any flavor, 32 oz tub.', 'YGRT 5.3Z', null],
  ['Any flavor, 32 oz tub.', 'YGRT', []],
  ['Four-pack only.', 'YGRT', ['unconfirmed_size']],
  ['Four-pack only.', 'YGRT 4PK', []],
  ['Excludes 5.3 oz cups.', 'YGRT 5.3Z', null],
  ['Excludes sizes under 24 oz.', 'YGRT', ['unconfirmed_size']],
  ['Excludes sizes under 24 oz.', 'YGRT 32Z', []],
  ['Excludes Flip and drinks. Any vanilla qualifies.', 'FLIP YGRT', null],
  ['Excludes Flip and drinks. Any vanilla qualifies.', 'VAN YGRT', []],
  ['Zero Sugar varieties are excluded.', 'ZERO YGRT', null],
  ['Does not apply to peach.', 'PCH YGRT', null],
  ['Spend $10 or more.', 'YGRT', ['unconfirmed_size']],
  ['Buy two or more. Not valid in NY or with other offers.', 'NY YGRT', []],
  ['Any two quarts on one receipt. Limit 4 packs per day.', 'YGRT 32Z', []],
])(
  'under the terms "%s", %s has the ambiguities %j',
  (terms, text, expected) => {
    const [match] = matchReceiptLines(
      [createLine(`CHOBANI GRK ${text}`)],
      [createOffer({terms})],
    );
    expect(match?.ambiguities ?? null).toEqual(expected);
  },
);

test('finds offers in a large catalog in steps, and parses few of them', () => {
  const parsedIds = new Set();
  const offers = Array.from({length: 3000}, (_, index) => ({
    ...createOffer({
      id: String(index),
      title: `Paper Towels, ${index} sheets`,
      brand: [null, 'Kroger', 'Plushleaf'][index % 3],
    }),
    get terms() {
      parsedIds.add(index);
      return '';
    },
  })).concat(
    createOffer({id: 'store', brand: 'Kroger', title: 'Kroger Cheese'}),
    createOffer({id: 'any', brand: null, title: 'Fresh Fruit'}),
    createOffer({id: 'line', brand: 'Wrenmoor', title: 'Wrenmoor Tide Pods'}),
    createOffer({id: 'name', brand: 'Ashgrove', title: 'Velmora Pizza'}),
    createOffer({id: 'range', brand: 'Kroger', title: 'Kroger Oral Care'}),
    createOffer({id: 'split', brand: null, title: 'Corn Starch'}),
  );
  const steps = matchReceiptLinesInSteps(
    [
      'KRO SHRP CHDR',
      'FUJI APPLES',
      'TIDE PODS 42CT',
      'VELMORA PIZZA',
      'KRO MOUTHWASH',
      'CORNSTARCH',
    ].map(text => createLine(text)),
    offers,
  );
  let stepCount = 0;
  let step;
  while (!(step = steps.next()).done) {
    stepCount++;
  }
  expect(step.value.map(({offerId}) => offerId)).toEqual([
    'store',
    'any',
    'line',
    'name',
    'range',
    'split',
  ]);
  expect(stepCount).toBeGreaterThan(100);
  expect(parsedIds.size).toBeLessThan(100);
});

const sizedOffers = ['32 oz', '5.3 oz', '4-pack'].map(size =>
  createOffer({
    id: size,
    title: `Meadowbell Greek Yogurt, ${size}`,
    brand: 'Meadowbell',
  }),
);

test('gives one unit to one of the offers that tie, and names the others', () => {
  expect(
    matchReceiptLines([createLine('MEADOWBELL GRK YOGURT')], sizedOffers),
  ).toMatchObject([
    {
      offerId: '32 oz',
      quantity: 1,
      ambiguities: ['tied_offers'],
      tiedOfferIds: ['4-pack', '5.3 oz'],
    },
  ]);
});

test('a printed size decides among offers', () => {
  expect(
    matchReceiptLines([createLine('MDWBL GRK YGRT 5.3Z')], sizedOffers),
  ).toMatchObject([{offerId: '5.3 oz', ambiguities: []}]);
});

test.each([
  [1, [['any', 1]]],
  [2, [['yogurt', 2]]],
  [
    3,
    [
      ['yogurt', 2],
      ['any', 1],
    ],
  ],
])(
  '%i units go to the offers whose minimum they reach',
  (quantity, expected) => {
    const offers = [
      createOffer({minQuantity: 2}),
      createOffer({id: 'any', title: 'Yogurt', brand: null}),
    ];
    expect(
      matchReceiptLines(
        [createLine('CHOBANI GRK YGRT', null, quantity)],
        offers,
      ).map(match => [match.offerId, match.quantity]),
    ).toEqual(expected);
  },
);

test('an offer with two lines releases the only line of another', () => {
  const offers = [
    createOffer({aliases: ['CHB A', 'CHB B']}),
    createOffer({id: 'z', aliases: ['CHB A']}),
  ];
  expect(
    matchReceiptLines([createLine('CHB A'), createLine('CHB B')], offers),
  ).toMatchObject([{lineIndexes: [1]}, {lineIndexes: [0]}]);
});

test('a refunded line earns nothing', () => {
  expect(
    matchReceiptLines(
      [{...createLine('CHOBANI GRK YGRT'), amountCents: -199}],
      [createOffer()],
    ),
  ).toEqual([]);
});

test.each([
  ['CHOBANI GRK YGRT', {title: 'Chobani Greek Yogurt, 32 oz'}, []],
  [
    'CHOBANI GRK YGRT 2LB',
    {title: 'Chobani Greek Yogurt, 32 oz or larger'},
    [],
  ],
  [
    'CHOBANI GRK YGRT',
    {title: 'Chobani Greek Yogurt, 32 oz or larger'},
    ['unconfirmed_size'],
  ],
  [
    'CHOBANI GRK YGRT',
    {title: 'Chobani Peach Greek Yogurt'},
    ['unconfirmed_variety'],
  ],
  [
    'HR GRK YGRT',
    {title: 'Greek Yogurt', brand: 'Henley Roost'},
    ['weak_description'],
  ],
  [
    'CHOBANI GRK YGRT',
    {productBarcodes: ['00048000002150']},
    ['unlisted_barcode'],
  ],
])('%s for %j has the ambiguities %j', (description, fields, ambiguities) => {
  expect(
    matchReceiptLines(
      [createLine(description, '003600029145')],
      [createOffer(fields)],
    ),
  ).toMatchObject([{ambiguities}]);
});

test('no unit earns two offers, in any order of lines and offers', () => {
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom(
        'MEADOWBELL GRK YOGURT',
        'MDWBL YGRT 32Z',
        'CHOB GRK YGRT',
        'GV YOGURT',
        'EGGS',
      ),
      fc.constantFrom(null, '003600029145'),
      fc.integer({min: 1, max: 3}),
    )
    .map(fields => createLine(...fields));
  const offerArbitrary = fc.tuple(
    fc.constantFrom(
      ...sizedOffers,
      createOffer(),
      createOffer({productBarcodes: ['00036000291452']}),
      createOffer({title: 'Yogurt', brand: null}),
    ),
    fc.integer({min: 1, max: 3}),
  );
  fc.assert(
    fc.property(
      fc.array(lineArbitrary, {maxLength: 5}),
      fc.array(offerArbitrary),
      (lines, offerFields) => {
        const offers = offerFields.map(([offer, minQuantity], index) => ({
          ...offer,
          id: String(index),
          minQuantity,
        }));
        const matches = matchReceiptLines(lines, offers);
        const sumQuantities = values =>
          values.reduce((sum, {quantity}) => sum + quantity, 0);
        const indexSubsets = lines.reduce(
          (subsets, _, index) =>
            subsets.flatMap(subset => [subset, [...subset, index]]),
          [[]],
        );
        for (const indexes of indexSubsets) {
          expect(
            sumQuantities(
              matches.filter(({lineIndexes}) =>
                lineIndexes.every(index => indexes.includes(index)),
              ),
            ),
          ).toBeLessThanOrEqual(
            sumQuantities(indexes.map(index => lines[index])),
          );
        }
        const omitIndexes = match => ({...match, lineIndexes: null});
        expect(
          matchReceiptLines(lines.toReversed(), offers.toReversed())
            .reverse()
            .map(omitIndexes),
        ).toEqual(matches.map(omitIndexes));
      },
    ),
    {seed: 2, numRuns: 200},
  );
});

test('any text is accepted as a description, title or brand', () => {
  fc.assert(
    fc.property(
      noisyTextArbitrary,
      noisyTextArbitrary,
      noisyTextArbitrary,
      (description, title, brand) => {
        const offers = [
          createOffer({title, brand}),
          createOffer({id: 'any', title: description, brand: null}),
        ];
        expect(
          matchReceiptLines([createLine(`${brand} ${description}`)], offers)
            .length,
        ).toBeLessThanOrEqual(1);
      },
    ),
    {seed: 3, numRuns: 200},
  );
});

test('labelled lines find their offers and few near misses', () => {
  const results = labelledRows.flatMap(row => {
    const [description, ...labels] = row.split('|');
    return labels.flatMap((label, index) => {
      const [brand, text] = label.includes(':')
        ? label.split(':')
        : ['', label];
      const title = text.startsWith('=') ? text.slice(1) : brand + text;
      const matches = matchReceiptLines(
        [createLine(description)],
        [createOffer({brand, title, category: 'pantry'})],
      );
      return label === '-'
        ? []
        : {isExpected: index === 0, isMatch: matches.length > 0};
    });
  });
  const getMatchRate = isExpected => {
    const selected = results.filter(result => result.isExpected === isExpected);
    return selected.filter(({isMatch}) => isMatch).length / selected.length;
  };
  expect(getMatchRate(true)).toBeGreaterThanOrEqual(0.95);
  expect(getMatchRate(false)).toBeLessThanOrEqual(0.02);
});
