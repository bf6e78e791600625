import {receiptExtractionSchema} from '@cartpenny/domain';
import fc from 'fast-check';
import {
  GENERATED_RETAILER_NAMES,
  generateReceipt,
} from '../../../../../dev/receipts';
import {printAmountRow as printRow} from '../../../../../dev/receipts/formats/receiptFormat';
import {createPage} from '../reading/testing/createPage';
import {isReceiptComplete, parseReceipt} from './parseReceipt';

const retailers = [...GENERATED_RETAILER_NAMES, 'Giant', 'Giant Eagle'].map(
  name => ({name, aliases: []}),
);

function parsePages(...pages) {
  return parseReceipt([pages], retailers);
}

function parseTwoReadings(page) {
  return parseReceipt([[page], [page]], retailers);
}

function parseRows(...segments) {
  return parsePages(...segments.map(rows => createPage(rows)));
}

test.each(GENERATED_RETAILER_NAMES)(
  'parses any curled %s receipt',
  retailerName => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({min: -40, max: 40}), (seed, curl) => {
        const {rows, expected} = generateReceipt(seed, {retailerName});
        expect(
          parsePages(createPage(rows, x => curl * (x / 520) ** 2)),
        ).toMatchObject({...expected, isReconciled: true});
      }),
      {seed: 1, numRuns: 6, endOnFailure: true},
    );
  },
);

test('merges overlapping segments without doubling or dropping lines', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({min: 10, max: 22}),
      fc.nat(6),
      (seed, splitIndex, overlapCount) => {
        const {rows, expected} = generateReceipt(seed, {itemCount: 20});
        expect(
          parseRows(
            rows.slice(0, splitIndex + overlapCount),
            rows.slice(splitIndex),
          ),
        ).toMatchObject(expected);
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

test('returns a valid extraction, reconciled only if it adds up, for any text', () => {
  const token = fc.oneof(
    fc.string({maxLength: 6}),
    fc.constantFrom(
      'TOTAL',
      'SUBTOTAL',
      'TAX',
      'VOID',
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
        const {lines, isReconciled, adjustmentCents, totalCents} =
          receiptExtractionSchema.parse(parseRows(rows));
        const sumCents = lines.reduce(
          (sum, line) => sum + line.amountCents,
          adjustmentCents,
        );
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

  test.each(['BALL', 'CHARGER', 'TENDERS', 'TOTAL', 'RED EMPIRE APPLES'])(
    'keeps a product named %s, and the lines below it',
    description => {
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
    },
  );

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
  [['1/14/25 9:30'], null],
  [['1/14/25 9:30', '1/14/25 9:30'], '2025-01-14'],
  [['1 /14/25 9:30', '1/14/25 9:30'], null],
  [['2/14/25 9:30', '2/14/25 9:30', 'RETURN BY 03/14/26'], null],
  [['1/14/25 9:30', 'REF 0420-7733-2511-1408'], '2025-11-14'],
  [['1/14/25 9:30', 'REF 0420 7733 011425 08'], '2025-01-14'],
  [['2/14/25 9:30', 'DATE 12/14/25'], '2025-12-14'],
  [['1/31/25 9:30', 'REF 0420-7733-2511-3108'], null],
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
  [['CORNER MARKET', '12 KROGER ROAD', printRow('TARGET GIFT BOX', 500)], null],
])('reads the retailer of %j as %s', (rows, expectedName) => {
  expect(parseRows(rows).retailerName).toBe(expectedName);
});

test.each([
  ['every field', 'SAFEWAY', '03/07/24 14:22', 300, true],
  ['a misspelled retailer', 'SAFEHAY', '03/07/24 14:22', 300, false],
  ['no date', 'SAFEWAY', '14:22', 300, false],
  ['a possibly truncated month', 'SAFEWAY', '2/07/24 14:22', 300, false],
  ['a different total', 'SAFEWAY', '03/07/24 14:22', 500, false],
])(
  'decides whether to skip the footer below rows with %s',
  (_, retailerRow, dateRow, totalCents, expected) => {
    const page = createPage([
      retailerRow,
      dateRow,
      printRow('MILK', 300),
      printRow('TOTAL', totalCents),
    ]);
    expect(isReceiptComplete([[page]], retailers)).toBe(expected);
  },
);

test('finds the retailer in an alternative reading of the logo', () => {
  const page = createPage(['Gnt', printRow('MILK', 300)]);
  page.boxes[0].alternatives = [{text: 'Giant', confidence: 0.7}];
  expect(parsePages(page).retailerName).toBe('Giant');
});
