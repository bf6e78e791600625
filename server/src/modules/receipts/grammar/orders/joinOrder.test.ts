import {receiptExtractionSchema} from '@cartpenny/domain';
import fc from 'fast-check';
import {createPage} from '../../reading/testing/createPage';
import {parseReceipt} from '../parseReceipt';

const RETAILERS = ['Birch & Mill', 'Queen Hoopers', 'Instacart'].map(name => ({
  name,
  aliases: [],
}));

/** Adjacent lines are as close as those of a wrapped name. A tilde strikes its cell. */
function createScreen(text: string, confidence = 1) {
  const page = createPage(text.split('\n'));
  return {
    ...page,
    boxes: page.boxes.map(box => ({
      ...box,
      confidence,
      text: box.text.replace('~', ''),
      struckRange: box.text.includes('~')
        ? ([0, 1] as [number, number])
        : undefined,
    })),
  };
}

function parseDocument(text: string) {
  return parseReceipt([[createScreen(text)]], RETAILERS, 'html');
}

function parseParagraphs(paragraphs: string[]) {
  return parseDocument(paragraphs.join('\n\n'));
}

function listLines({lines}: ReturnType<typeof parseDocument>) {
  return lines.map(line => [line.description, line.quantity, line.amountCents]);
}

test('reads wrapped names, a waived fee and a tip, and leaves out an unavailable item', () => {
  const extraction = parseDocument(`
Birch & Mill

Mar 04, 2025 order

Order# 2000118-04123666

Smoked Salmon            Unavailable  Qty 1    $5.83

Total Whole Grain Oat    Shopped      Qty 2    $6.10
Rings, 12 oz

Beef Sirloin Tip         Shopped      Qty 1   $11.08

Subtotal                                      $17.18
Free delivery from store              ~$9.95      $0
Tax                                            $0.50
Driver tip                                     $3.00
Total                                         $20.68
Temporary hold                                $25.00`);

  expect(listLines(extraction)).toEqual([
    ['Total Whole Grain Oat Rings, 12 oz', 2, 610],
    ['Beef Sirloin Tip', 1, 1108],
  ]);
  expect(extraction).toMatchObject({
    retailerName: 'Birch & Mill',
    purchaseDate: '2025-03-04',
    orderNumber: '200011804123666',
    totalCents: 2068,
    isReconciled: true,
    adjustments: [
      {kind: 'tax', amountCents: 50},
      {kind: 'fee', amountCents: 300},
    ],
  });
});

test('reads items below the summary, whose coupons are already in their prices', () => {
  const extraction = parseDocument(`
Original Item Total            $5.12
Item Coupons/Sales            -$1.00
Order Total                    $4.12

Item Details

Olive Oil and Garlic
Pasta Sauce,                   $3.00
24 oz
2.0 x $1.50 $2.00 ea.
Item Coupon/Sale: -$1.00
UPC: 0003620021933

Bananas                        $1.12
1.40 lbs x $0.80`);

  expect(extraction.lines).toMatchObject([
    {
      description: 'Olive Oil and Garlic Pasta Sauce, 24 oz',
      quantity: 2,
      amountCents: 300,
      itemCode: '0003620021933',
    },
    {
      description: 'Bananas',
      amountCents: 112,
      weight: {value: 1.4, unit: 'lb'},
    },
  ]);
  expect(extraction).toMatchObject({
    totalCents: 412,
    adjustmentCents: 0,
    isReconciled: true,
  });
});

test.each(['~$4.99', '$4.99'])(
  'charges the substitute of an item priced %s, and no refunded item',
  originalPrice => {
    const extraction = parseParagraphs(
      `Replacements|Red Curry Paste|1 x $4.99|${originalPrice}|Green Curry Paste|1 x $5.49|$5.49|1 item to be refunded|Rice Noodles|$2.00|Items found|Dry Goods & Pasta|Rice|If out of stock, replace with|Organic Long Grain Brown Rice|2|$7.00|Items Subtotal|$12.49|Total|$12.49`.split(
        '|',
      ),
    );

    expect(listLines(extraction)).toEqual([
      ['Green Curry Paste', 1, 549],
      ['Rice', 2, 700],
    ]);
  },
);

test('multiplies unit prices, and ignores advertised products', () => {
  const extraction = parseParagraphs(
    'Order Total: $11.00|3 of: Lentil Soup    $2.00|Sold by: Queen Hoopers|Item(s) Subtotal:    $6.00|Tip (optional):       5.00|Grand Total:        $11.00|Customers also bought|Tomato Soup|$2.50'.split(
      '|',
    ),
  );

  expect(listLines(extraction)).toEqual([['Lentil Soup', 3, 600]]);
  expect(extraction).toMatchObject({
    retailerName: 'Queen Hoopers',
    totalCents: 1100,
    isReconciled: true,
  });
});

test('names the store of a delivery, not the service or a store in the site header', () => {
  expect(
    parseParagraphs(
      'Instacart|Birch & Mill|Limes    $0.99|Total    $0.99|Delivery details|Queen Hoopers'.split(
        '|',
      ),
    ).retailerName,
  ).toBe('Queen Hoopers');
});

test.each([
  [
    'Date: Tue, 25 Mar 2025 11:13:46 -0600',
    'Here is your receipt from 03/04/2025.',
  ],
  ['Delivered on March 5th, 2025', 'Your order was placed on March\n4th, 2025'],
  ['Return by April 3, 2025', 'Mar 4, 2025'],
  ['Date: Fri, 2 Jan 2026 09:00:00 -0500', 'Placed Mar 4'],
  ['Date: Fri, 2 May 2025 09:00:00 -0500', 'Date: Tue, Mar 4, 2025 at 6:12 PM'],
])('prefers the purchase date to "%s" in "%s"', (...paragraphs) => {
  expect(
    parseParagraphs([...paragraphs, 'Limes    $0.99', 'Total    $0.99'])
      .purchaseDate,
  ).toBe('2025-03-04');
});

test("reads a register's layout across a PDF's pages, without the print date", () => {
  const header = '11/12/25, 5:33 PM      Orders';
  const pages = [
    [header, 'BIRCH & MILL', 'E 481516 RYE CRISPS     8.49 N'],
    [
      header,
      '  300111 /481516        2.00-',
      'TOTAL                   6.49',
      '11/04/2025 09:22 115 5 83 631',
    ],
  ].map(rows => createPage([...rows, '', '']));

  expect(parseReceipt([pages], RETAILERS, 'pdf')).toMatchObject({
    purchaseDate: '2025-11-04',
    transactionNumber: '115583631',
    isReconciled: true,
    lines: [{description: 'RYE CRISPS', amountCents: 849, discountCents: 200}],
  });
});

test.each([
  ['Your order has been canceled', 'voided'],
  ['Continue to checkout', 'unpaid'],
  ['You can cancel your order until noon', null],
])(
  'gives an order that says "%s" the non-purchase reason %s',
  (text, reason) => {
    expect(
      parseParagraphs(['Limes    $0.99', 'Total    $0.99', text])
        .nonPurchaseReason,
    ).toBe(reason);
  },
);

test('tells overlapping screenshots from paper, and counts their common item once', () => {
  const screens = [
    `
          Peanut Butter Protein     $7.92
VALUE     Bars, 15 Count
PACK      Qty 1

          Iodized Table Salt in     $1.67
          a Round Can              ~$2.28`,
    `
          Iodized Table Salt in     $1.67
SALT      a Round Can              ~$2.28
          Qty 1

Subtotal                            $9.59
Driver tip                          $2.00
Total                              $11.59`,
  ].map(text => createScreen(text, 0.99));

  const extraction = parseReceipt([screens], RETAILERS);

  expect(listLines(extraction)).toEqual([
    ['Peanut Butter Protein Bars, 15 Count', 1, 792],
    ['Iodized Table Salt in a Round Can', 1, 167],
  ]);
  expect(extraction).toMatchObject({
    sourceType: 'screenshot',
    isReconciled: true,
  });
});

test('reads the same items whatever the order of name, quantity and price', () => {
  const itemArbitrary = fc.tuple(
    fc.constantFrom(
      'Limes',
      'Toffee Coffee, 12 oz',
      'Total Whitening Toothpaste',
      'Cola 6 x 12 oz',
    ),
    fc.integer({min: 1, max: 12}),
    fc.integer({min: 30, max: 20_000}),
  );
  fc.assert(
    fc.property(
      fc.array(itemArbitrary, {minLength: 1, maxLength: 8}),
      fc.constantFrom('N|Q|P', 'N|P|Q', 'P|N|Q', 'N Q P', 'N    P|Q'),
      (items, layout) => {
        const paragraphs = items.flatMap(([name, quantity, cents]) => {
          const parts: Record<string, string> = {
            N: name,
            Q: `Qty ${quantity}`,
            P: `$${(cents / 100).toFixed(2)}`,
          };
          return layout.replace(/[NQP]/g, key => parts[key]!).split('|');
        });
        expect(
          listLines(parseParagraphs(['Order details', ...paragraphs])),
        ).toEqual(items);
      },
    ),
    {seed: 1, numRuns: 60},
  );
});

test('gives a valid extraction for any arrangement of order wording', () => {
  const words =
    'Total|Subtotal|Tax|Qty 0|Qty 999|$99999.99|-$1.00|~$2.00|$0|999 of:|0 lb x $1.00|999.9 lb x $9999.99|Refunds|Milk|Feb 30, 2025|\n|\n\n|   '.split(
      '|',
    );
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...words), {maxLength: 40, size: 'max'}),
      parts => {
        expect(
          receiptExtractionSchema.safeParse(parseDocument(parts.join(' ')))
            .error,
        ).toBeUndefined();
      },
    ),
    {seed: 1, numRuns: 150},
  );
});
