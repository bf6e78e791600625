import {PDFDocument} from 'pdf-lib';
import sharp from 'sharp';
import {
  renderOrderDocument,
  renderReceiptImage,
} from '../../../../../dev/receipts';
import {createReceiptExtractor} from './createReceiptExtractor';

const ORDER = {
  retailerName: 'Harvest Lane',
  purchaseDate: '2025-03-04',
  orderNumber: '2000123-4567',
  items: [
    {description: 'Meadowbell Greek Yogurt', quantity: 2, amountCents: 1098},
    {description: 'Sourdough Bread', quantity: 1, amountCents: 449},
  ],
  tipCents: 300,
};
const EXPECTED_EXTRACTION = {
  retailerName: 'Harvest Lane',
  purchaseDate: '2025-03-04',
  orderNumber: '20001234567',
  totalCents: 1847,
  isReconciled: true,
  lines: ORDER.items,
};
const RETAILERS = [{name: 'Harvest Lane', aliases: []}];
const extractor = createReceiptExtractor();

afterAll(() => extractor.close());

test.each(['pdf', 'email', 'html', 'text'] as const)(
  'reads an order as %s, with regions on its rendered page',
  async sourceType => {
    const {pages, extraction} = await extractor.extractDocument(
      await renderOrderDocument(ORDER, sourceType),
      RETAILERS,
    );

    expect(extraction).toMatchObject({...EXPECTED_EXTRACTION, sourceType});
    const region = extraction.lines[0]!.region!;
    const page = sharp(pages[region.imageIndex]);
    const {width, height} = await page.metadata();
    const firstLetter = await page
      .extract({
        left: Math.round(region.x * width),
        top: Math.round(region.y * height),
        width: 20,
        height: 20,
      })
      .raw()
      .toBuffer();
    expect(Math.min(...firstLetter)).toBeLessThan(100);
  },
);

test('reads a dark screenshot with the same order number', async () => {
  expect(
    await extractor.extractReceipt(
      [await renderOrderDocument(ORDER, 'screenshot')],
      RETAILERS,
    ),
  ).toMatchObject({
    ...EXPECTED_EXTRACTION,
    sourceType: 'screenshot',
  });
});

test('reads a PDF that has no text layer', async () => {
  const document = await PDFDocument.create();
  const image = await document.embedPng(
    new Uint8Array(await renderOrderDocument(ORDER, 'screenshot')),
  );
  document.addPage([image.width, image.height]).drawImage(image);

  const {extraction} = await extractor.extractDocument(
    Buffer.from(await document.save()),
    RETAILERS,
  );

  expect(extraction).toMatchObject({...EXPECTED_EXTRACTION, sourceType: 'pdf'});
});

test("tells a photo of paper from a rendered page with a register's text", async () => {
  const {pages} = await extractor.extractDocument(
    Buffer.from(
      'HARVEST LANE\n03/04/2025 09:22\nWHOLE MILK    3.49\nRYE BREAD    2.00\nTOTAL    5.49',
    ),
    RETAILERS,
  );
  const photo = await renderReceiptImage({...ORDER, lines: ORDER.items});

  expect((await extractor.extractReceipt(pages, RETAILERS)).sourceType).toBe(
    'screenshot',
  );
  expect((await extractor.extractReceipt([photo], RETAILERS)).sourceType).toBe(
    'paper',
  );
});
