import {receiptExtractionSchema} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {
  GENERATED_RETAILER_NAMES,
  generateReceipt,
} from '../../../../../dev/receipts';
import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {createPage} from '../reading/testing/createPage';
import layouts from './fixtures/receipt-layouts.json';
import {parseReceipt} from './parseReceipt';
import {parsePages, parseRows, TEST_RETAILERS} from './testing/parseRows';

function parseTwoReadings(page) {
  return parseReceipt([[page], [page]], TEST_RETAILERS);
}

test.each(layouts)('reads the layout $name', ({rows, expected}) => {
  expect(parseRows(rows)).toMatchObject(expected);
});

test.each(GENERATED_RETAILER_NAMES)(
  'parses any curled %s receipt',
  retailerName => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({min: -40, max: 40}), (seed, curl) => {
        const {rows, expected} = generateReceipt(seed, {retailerName});
        expect(
          parsePages(createPage(rows, x => curl * (x / 520) ** 2)),
        ).toMatchObject({...expected, isReconciled: true, isPurchase: true});
      }),
      {seed: 1, numRuns: 6, endOnFailure: true},
    );
  },
);

test('returns a valid extraction, reconciled only if it adds up, for any text', () => {
  const token = fc.oneof(
    fc.string({maxLength: 6}),
    fc.constantFrom(
      'TOTAL',
      'SUBTOTAL',
      'TAX',
      'VOID',
      'REFUND',
      'COUPON',
      '0.00 lb @',
      'CASH',
      'MILK',
      '0 @',
      '2 @',
      '1.00',
      '2.00',
      '1.00-',
      '.50',
      '02/30/24',
      '012345678901',
      ' ',
    ),
  );
  fc.assert(
    fc.property(
      fc.array(fc.array(token, {maxLength: 4}).map(tokens => tokens.join(' '))),
      rows => {
        const {lines, isReconciled, adjustments, adjustmentCents, totalCents} =
          receiptExtractionSchema.parse(parseRows(rows));
        const sumCents = lines.reduce(
          (sum, line) => sum + line.amountCents,
          adjustmentCents,
        );
        expect(
          sumBy(adjustments, row => (row.isApplied ? row.amountCents : 0)),
        ).toBe(adjustmentCents);
        expect(isReconciled).toBe(lines.length > 0 && sumCents === totalCents);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('keeps prices on their rows when a crease shifts the column by over half a row', () => {
  const {rows, expected} = generateReceipt(3, {
    retailerName: "Trader Joe's",
    itemCount: 12,
  });
  const page = createPage(rows);
  for (const box of page.boxes.filter(({left}) => left > 390)) {
    box.centerYs = box.centerYs.map(y => y + 18);
  }
  expect(parsePages(page)).toMatchObject(expected);
});

test('ignores handwriting beside the paper', () => {
  const {rows, expected} = generateReceipt(3, {
    retailerName: 'Aldi',
    itemCount: 12,
  });
  const page = createPage(rows);
  const notes = createPage(rows.map(() => 'scribble')).boxes.map(box => ({
    ...box,
    left: -200,
    right: -80,
    confidence: 0.7,
  }));
  expect(parsePages({...page, boxes: [...page.boxes, ...notes]})).toMatchObject(
    expected,
  );
});

test.each([
  [
    ['1.', '2.', '3.'],
    [1, 1, 1],
  ],
  [
    ['1)', '2)', '3)'],
    [1, 1, 1],
  ],
  [
    ['001', '002', '003'],
    [1, 1, 1],
  ],
  [
    ['1', '2', '1'],
    [1, 2, 1],
  ],
])(
  'reads the leading numbers %j as the quantities %j',
  (numbers, quantities) => {
    const descriptions = ['CORN', 'PASTA', 'SALSA'];
    expect(
      parseRows(
        descriptions.map((description, index) =>
          printRow(`${numbers[index]} ${description}`, 300),
        ),
      ).lines,
    ).toMatchObject(
      descriptions.map((description, index) => ({
        description,
        quantity: quantities[index],
      })),
    );
  },
);

test.each([
  ['below', ['041234500017', '041234500024']],
  ['above', [null, null]],
])(
  'reads barcodes on their own rows %s the items as %j',
  (side, expectedCodes) => {
    const rows = [
      [printRow('RYE BREAD', 259), '041234500017'],
      [printRow('SEA SALT', 126), '041234500024-120'],
    ].flatMap(pair => (side === 'below' ? pair : pair.toReversed()));
    expect(parseRows(rows).lines.map(line => line.itemCode)).toEqual(
      expectedCodes,
    );
  },
);

describe('arithmetic', () => {
  const misreadRows = [
    printRow('BREAD', 269),
    printRow('MILK', 300),
    printRow('TOTAL', 559),
  ];

  test('selects the reading that adds up', () => {
    const page = createPage(misreadRows);
    page.boxes[1].alternatives = [
      {text: '2.89', confidence: 0.3},
      {text: '2.59', confidence: 0.1},
    ];
    expect(parseTwoReadings(page)).toMatchObject({
      isReconciled: true,
      lines: [{amountCents: 259}, {amountCents: 300}],
    });
  });

  test('reports a difference that no reading explains', () => {
    expect(parseRows(misreadRows)).toMatchObject({
      isReconciled: false,
      totalCents: 559,
      lines: [{amountCents: 269}, {amountCents: 300}],
    });
  });

  test('does not swap legible prices to fit a misaligned reading', () => {
    const readings = [
      [printRow('BALM', 379), printRow('CIDER', 899)],
      [printRow('BALM', 899), printRow('LAGER', 379), 'CIDER'],
    ].map(rows => [createPage([...rows, printRow('TOTAL', 1657)])]);
    expect(parseReceipt(readings, []).isReconciled).toBe(false);
  });

  test('corrects a price from its quantity row', () => {
    expect(
      parseTwoReadings(
        createPage([
          printRow('LIMES', 160),
          '  3 @ 0.50',
          printRow('TOTAL', 150),
        ]),
      ).lines,
    ).toMatchObject([{quantity: 3, amountCents: 150}]);
  });

  test('reads amounts whose decimal point is another mark', () => {
    expect(
      parseRows([
        "COOKIE                  '89F",
        'MILK                3.  .00F',
        'TOTAL                  3:89',
      ]),
    ).toMatchObject({
      isReconciled: true,
      totalCents: 389,
      lines: [{amountCents: 89}, {amountCents: 300}],
    });
  });

  test.each(['CHANGE', printRow('CHANGE', 179)])(
    'does not derive a total from a misread tax above %j',
    changeRow => {
      expect(
        parseRows([
          printRow('MILK', 300),
          printRow('SUBTOTAL', 300),
          printRow('TAX', 121),
          printRow('CASH', 500),
          changeRow,
        ]),
      ).toMatchObject({totalCents: null, isReconciled: false});
    },
  );

  test.each([
    'BALL',
    'CHARGER',
    'TENDERS',
    'TOTAL',
    'RED EMPIRE APPLES',
    'CRV WIPER BLADE',
    'FEE BROS BITTERS',
    'PAPER BAGS',
    'PROMO PACK RAZOR',
  ])('keeps a product named %s, and the lines below it', description => {
    const page = createPage([
      printRow('MILK', 300),
      printRow(description, 249),
      printRow('BREAD', 200),
      printRow('TOTAL', 749),
      printRow('VISA', 749),
    ]);
    expect(parseTwoReadings(page)).toMatchObject({
      totalCents: 749,
      lines: [{amountCents: 300}, {description}, {amountCents: 200}],
    });
  });

  test('ignores check marks that were read as minus signs', () => {
    const page = createPage([
      printRow('MILK', 300, '-'),
      printRow('EGGS', 449),
      printRow('BREAD', 215, ' -'),
      printRow('TOTAL', 964),
    ]);
    expect(parseTwoReadings(page).lines).toHaveLength(3);
  });

  test.each([
    [1098, ['LAGER', 'CIDER']],
    [1278, ['LAGER', 'PER BOTTLE', 'CIDER', 'PER CAN']],
  ])(
    'decides by a total of %i whether rows left of the price column are lines',
    (totalCents, expectedDescriptions) => {
      const {lines} = parseRows([
        printRow('LAGER', 599),
        '  PER BOTTLE 1.00',
        printRow('CIDER', 499),
        '  PER CAN 0.80',
        printRow('TOTAL', totalCents),
      ]);
      expect(lines.map(line => line.description)).toEqual(expectedDescriptions);
    },
  );

  test('takes a recurring label for a note if the total leaves it out', () => {
    const page = createPage([
      printRow('SOAP', 599),
      printRow('Exchange Worth', 434),
      printRow('BLEACH', 919),
      printRow('Exchange Worth', 665),
      printRow('TOTAL', 1518),
    ]);
    expect(parseTwoReadings(page).lines).toMatchObject([
      {description: 'SOAP'},
      {description: 'BLEACH'},
    ]);
  });

  test.each([
    [900, [167, 300, 167]],
    [500, [167, 300]],
  ])(
    'copies the price of a repeated product only within a total of %i',
    (totalCents, expectedCents) => {
      const page = createPage([
        printRow('FIRM TOFU', 167),
        printRow('MILK', 300),
        'FIRM TOFU',
        printRow('TOTAL', totalCents),
      ]);
      expect(
        parseTwoReadings(page).lines.map(line => line.amountCents),
      ).toEqual(expectedCents);
    },
  );

  test.each([
    [1250, 6],
    [1100, 7],
    [1400, 7],
  ])(
    'reads a last amount of %i, below items that add up to 1200, as %i lines',
    (amountCents, expectedCount) => {
      const itemRows = ['CORN', 'PEAS', 'RICE', 'FIGS', 'YAMS', 'KALE'].map(
        description => printRow(description, 200),
      );
      expect(
        parseRows([...itemRows, printRow('Dabit', amountCents)]).lines,
      ).toHaveLength(expectedCount);
    },
  );

  test('gives no total for a receipt that is cut off above it', () => {
    expect(
      parseRows([printRow('MILK', 300), printRow('SUBTOTAL', 300)]),
    ).toMatchObject({totalCents: null, isReconciled: false});
  });
});

test.each([
  [[printRow('PEARS', '$312')], [{amountCents: 312}]],
  [[printRow('PEARS', '085', ' F')], [{amountCents: 85}]],
  [[printRow('PEARS', '3:75')], [{amountCents: 375}]],
  [['WIN UP TO  $500'], []],
  [[printRow('LANE', '312')], []],
  [[printRow('LANE 7', '6:45P')], []],
  [[printRow('LANE 7', '09:45A')], []],
  [[printRow('PEARS', 312), '   4 0.78'], [{quantity: 4}]],
  [[printRow('PEARS    4  $0.78', 312)], [{description: 'PEARS', quantity: 4}]],
  [
    ['PEARS', printRow('   4  0.78', 312)],
    [{description: 'PEARS', quantity: 4}],
  ],
  [
    [printRow('DIAPERS SZ 4  9.99', 899)],
    [{description: 'DIAPERS SZ 4', quantity: 1}],
  ],
  [
    ['PEARS', '      $0.78', printRow('', 312)],
    [{description: 'PEARS', amountCents: 312}],
  ],
  [
    [printRow('E.  731205 PEARS', 312)],
    [{description: 'PEARS', itemCode: '731205'}],
  ],
  [[printRow('WOOD GLUE <A,S>', 312)], [{description: 'WOOD GLUE'}]],
  [['PEARS  $0.78', printRow('', 312)], [{amountCents: 312}]],
  [[printRow('CA RE EMP VA', 30)], []],
  [[printRow('PRICE YOU PAV', 250)], []],
  [[printRow('5% SENIOR DISC', 15)], []],
  [[printRow('BTL DEP', 60)], []],
  [[printRow('LAR6E EGGS6CT', 188)], [{description: 'LARGE EGGS6CT'}]],
  [[printRow('Refund Value', 434)], []],
  [[printRow('Dinner Ro1ls 2OCT', 434)], [{description: 'Dinner Rolls 20CT'}]],
  [
    ['FIG BARS', printRow('CARD SAVINGS   0.90', 289, ' B')],
    [{description: 'FIG BARS', amountCents: 289}],
  ],
  [
    [
      printRow('GRAPES', 320),
      ' (G) 2.50lb - (T) 0.02lb',
      ' (N) 2.48 lb x 1.29/lb',
    ],
    [{weight: {value: 2.48, unit: 'lb'}}],
  ],
  [[printRow('ICED COF FEE', 399)], [{amountCents: 399}]],
  [[printRow('ONION 3LB BAG', 299)], [{amountCents: 299}]],
  [[printRow('4100012345   GUM', 199)], [{description: 'GUM'}]],
  [[printRow('4100012345 PC CUBED HAM', 299)], [{description: 'CUBED HAM'}]],
  [
    [printRow('OLD TOWN VSOP COGNAC', 2999)],
    [{description: 'OLD TOWN VSOP COGNAC'}],
  ],
  [[printRow('PLUM JAM       ZV', 349)], [{description: 'PLUM JAM'}]],
  [
    [printRow('PLUM JAM', 349), '  Valued Customer  *****6464'],
    [{description: 'PLUM JAM'}],
  ],
  [
    ['1.23 (1.24) lb @ 0.89 /lb', printRow('WT  RED ONION', 109)],
    [{description: 'RED ONION', weight: {value: 1.23, unit: 'lb'}}],
  ],
  [
    [printRow('LEEKS', 150), '  0.500 kg x 3.00/kg'],
    [{weight: {value: 0.5, unit: 'kg'}}],
  ],
  [
    ['1.08 lb @ 1.99 /lb  TARE = .01', printRow('PLUMS', 215)],
    [{weight: {value: 1.08, unit: 'lb'}}],
  ],
  [
    [printRow('2.50 RED YAM    1.20', 300)],
    [{weight: {value: 2.5, unit: 'lb'}}],
  ],
  [[printRow('TEA', 'NF P $4.39')], [{description: 'TEA'}]],
  [[printRow('OAT MILK      A *', 439)], [{description: 'OAT MILK'}]],
  [[printRow('STORE BAG', '$0.00')], []],
  [['4 @ 0.10', printRow('STORE BAG', 40)], []],
  [[printRow('P1um Ro11 Smal1', 250)], [{description: 'Plum Roll Small'}]],
  [[printRow('A1 Sauce B12', 250)], [{description: 'A1 Sauce B12'}]],
  [
    [printRow('LIMES 0000U0004048KF', 93)],
    [{description: 'LIMES', itemCode: '000000004048'}],
  ],
  [
    [printRow('E I 0000741234 FIGS', 447)],
    [{description: 'FIGS', itemCode: '0000741234'}],
  ],
  [[printRow('ROLL', 147), '  3.0 @ 0.49'], [{quantity: 3}]],
  [
    ['  You saved 0.50', printRow('YAMS', 136), '  0.91 lb @ $1.49/lb'],
    [{weight: {value: 0.91, unit: 'lb'}}],
  ],
  [
    [printRow('ZINC', 799), '  2 @ 0.05', printRow('BAG CREDIT', '-0.10')],
    [{quantity: 1}],
  ],
  [
    [printRow('ZINC', 799), '  2 @ 0.10', printRow('BAG FEE', 20)],
    [{quantity: 1}],
  ],
  [
    [
      printRow('CORN', '.79'),
      printRow('PEAS', '89', '   F'),
      printRow('LEEK', '95'),
    ],
    [{amountCents: 79}, {amountCents: 89}, {amountCents: 95}],
  ],
  [[printRow('CORN', 79), printRow('POINTS', '89')], [{amountCents: 79}]],
])('reads the item rows %j as %j', (rows, expectedLines) => {
  expect(
    parseRows([printRow('MILK', 300), ...rows]).lines.slice(1),
  ).toMatchObject(expectedLines);
});

test.each([
  [['Return by 05/06/24', '03/07/2414:22'], '2024-03-07'],
  [['2024-03-07 09:15'], '2024-03-07'],
  [['07 Mar 2024'], '2024-03-07'],
  [['Returns accepted until', '05/06/2024'], null],
  [['03/05/24 10:15', '03/06/24 10:15'], null],
  [['02/30/24 10:15'], null],
  [['217-555-0142'], null],
  [['MARCH .7, 2024'], '2024-03-07'],
  [['0370772024 10:15'], '2024-03-07'],
  [['REF 0370772024'], null],
  [['3/14/25 9:30'], '2025-03-14'],
  [['1/14/25 9:30'], '2025-01-14'],
  [['1/04/25 9:30'], null],
  [['1/04/25 9:30', '1/04/25 9:30'], '2025-01-04'],
  [['1/14/25 9:30', 'RETURN BY 04/14/25'], '2025-01-14'],
  [['1 /14/25 9:30', '1/14/25 9:30'], null],
  [['2/14/25 9:30', '2/14/25 9:30', 'RETURN BY 03/14/26'], null],
  [['1/14/25 9:30', 'REF 0420-7733-2511-1408'], '2025-11-14'],
  [['1/14/25 9:30', 'REF 0420 7733 011425 08'], '2025-01-14'],
  [['2/14/25 9:30', 'DATE 12/14/25'], '2025-12-14'],
  [['1/31/25 9:30', 'REF 0420-7733-2511-3108'], '2025-01-31'],
])('reads the purchase date of %j as %s', (rows, expectedDate) => {
  expect(parseRows(rows).purchaseDate).toBe(expectedDate);
});

test.each([
  [['WAL*MART'], 'Walmart'],
  [['SAFEHAY'], 'Safeway'],
  [['Aldl'], 'Aldi'],
  [['CSTCD', 'WHOLESALE'], 'Costco'],
  [['BAY WHOLESALE'], null],
  [['GIANT EAGLE'], 'Giant Eagle'],
  [
    [
      'QUEEN HOOPERS',
      printRow('MILK', 300),
      ...Array(4).fill('www.kroger.com'),
    ],
    'Queen Hoopers',
  ],
  [[printRow('MILK', 300), 'www.giantfoodstores.com'], 'Giant'],
  [[printRow('MILK', 300), 'SC  HOOPER SAVINGS  0.50'], 'Queen Hoopers'],
  [['NORTHFIELD'], 'Northfield Farmers Market'],
  [
    [printRow('MILK', 300), 'Thanks for shopping at Northfield'],
    'Northfield Farmers Market',
  ],
  [['CORNER MARKET', 'NORTHFIELD, MN 55057'], null],
  [['CORNER MARKET', '12 KROGER ROAD', printRow('TARGET GIFT BOX', 500)], null],
])('reads the retailer of %j as %s', (rows, expectedName) => {
  expect(parseRows(rows).retailerName).toBe(expectedName);
});

test('finds the retailer in an alternative reading of the logo', () => {
  const page = createPage(['Gnt', printRow('MILK', 300)]);
  page.boxes[0].alternatives = [{text: 'Giant', confidence: 0.7}];
  expect(parsePages(page).retailerName).toBe('Giant');
});
