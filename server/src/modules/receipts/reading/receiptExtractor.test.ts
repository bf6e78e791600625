import sharp from 'sharp';
import {
  generateReceipt,
  renderPrintedRows,
  renderReceiptImage,
} from '../../../../../dev/receipts';
import {compareLines} from '../../../../../dev/receipts/scoreExtraction';
import {createReceiptExtractor} from './createReceiptExtractor';

const extractor = createReceiptExtractor();
const retailers = [
  {name: 'Walmart', aliases: []},
  {name: 'Fresh Fields', aliases: ['FF Market']},
];
const receipt = {
  retailerName: 'FF Market',
  purchaseDate: '2026-08-31',
  lines: [
    {
      description: 'GREEK YOGURT',
      itemCode: '81829001638',
      quantity: 2,
      amountCents: 398,
    },
  ],
  taxCents: 21,
};

afterAll(() => extractor.close());

async function renderRotatedImage(degrees, orientation) {
  return sharp(await renderReceiptImage(receipt))
    .rotate(degrees)
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
}

test.each([
  [1, 0],
  [3, 180],
  [6, 270],
  [8, 90],
])(
  'reads EXIF orientation %i as upright',
  async (orientation, storedDegrees) => {
    expect(
      await extractor.extractReceipt(
        [await renderRotatedImage(storedDegrees, orientation)],
        retailers,
      ),
    ).toMatchObject({
      retailerName: 'Fresh Fields',
      purchaseDate: '2026-08-31',
      totalCents: 419,
      adjustmentCents: 21,
      isReconciled: true,
      lines: receipt.lines,
      imageRotationDegrees: [0],
    });
  },
);

test('reports the rotation of a sideways photo and locates lines in it', async () => {
  const {imageRotationDegrees, lines} = await extractor.extractReceipt(
    [await renderRotatedImage(90, 1)],
    retailers,
  );
  expect(imageRotationDegrees).toEqual([270]);
  expect(lines[0].region).toEqual({
    imageIndex: 0,
    x: expect.closeTo(0.5, 1),
    y: expect.closeTo(0.12, 1),
    width: expect.closeTo(0.09, 1),
    height: expect.closeTo(0.73, 1),
  });
});

test('reads a creased, shadowed receipt from two overlapping photos, sent bottom first', async () => {
  const {rows, expected} = generateReceipt(5, {
    retailerName: 'Walmart',
    itemCount: 30,
  });
  const distortions = {
    curlPixels: 14,
    creaseCount: 2,
    shadowStrength: 0.45,
    scale: 0.8,
  };
  const images = await Promise.all([
    renderPrintedRows(rows, {
      ...distortions,
      rotationDegrees: 6,
      verticalRange: [0, 0.56],
    }),
    renderPrintedRows(rows, {
      ...distortions,
      rotationDegrees: 176,
      verticalRange: [0.46, 1],
    }),
  ]);
  const {lines, ...fields} = await extractor.extractReceipt(
    images.toReversed(),
    retailers,
  );
  expect(fields).toMatchObject({
    totalCents: expected.totalCents,
    isReconciled: true,
    imageRotationDegrees: [180, 0],
    imageOrder: [1, 0],
  });
  expect(compareLines(expected.lines, lines)).toEqual({
    missingLines: [],
    extraLines: [],
  });
});

test.each([
  [1, 1],
  [300, 200],
  [2, 4000],
])('finds nothing in a blank %ix%i image', async (width, height) => {
  const image = await sharp({
    create: {width, height, channels: 4, background: '#0000'},
  })
    .png()
    .toBuffer();
  expect(await extractor.extractReceipt([image], retailers)).toMatchObject({
    retailerName: null,
    purchaseDate: null,
    totalCents: null,
    lines: [],
    imageRotationDegrees: [0],
  });
});

test('rejects a file that is not an image, and a truncated one', async () => {
  await expect(
    extractor.extractReceipt([Buffer.from('text')], []),
  ).rejects.toMatchObject({message: expect.stringContaining('must be a JPEG')});
  await expect(
    extractor.extractReceipt(
      [(await renderReceiptImage(receipt)).subarray(0, 5000)],
      [],
    ),
  ).rejects.toMatchObject({message: expect.stringContaining('corrupt')});
});
