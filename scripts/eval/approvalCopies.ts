import type {ReceiptExtraction} from '@cartpenny/domain';
import sharp from 'sharp';
import {renderPaper} from '../../dev/receipts/renderPaper';

export const NON_PURCHASE_MARKERS = [
  '*** RETURN ***',
  '*** TRANSACTION VOIDED ***',
  '*** TRANSACTION SUSPENDED ***',
];

/** Returns the receipt as another photo of it would show it. */
export function rotateImage(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .rotate(3, {background: '#777'})
    .jpeg()
    .toBuffer();
}

/** Cuts the image off below its last item, which removes the total. */
export async function cropBelowLines(
  image: Buffer,
  {lines}: ReceiptExtraction,
): Promise<Buffer> {
  const {width, height} = (await sharp(image).metadata()).autoOrient;
  const bottom = Math.max(
    ...lines.map(({region}) => region!.y + region!.height),
  );
  return sharp(image)
    .autoOrient()
    .extract({
      left: 0,
      top: 0,
      width,
      height: Math.min(height, Math.ceil(bottom * height)),
    })
    .jpeg()
    .toBuffer();
}

/** Prints `marker` above the receipt, at about the size of its item rows. */
export async function addMarker(
  image: Buffer,
  {lines}: ReceiptExtraction,
  marker: string,
): Promise<Buffer> {
  const {width} = (await sharp(image).metadata()).autoOrient;
  const region = lines[0]!.region!;
  const {pixels, ...size} = await renderPaper([marker]);
  const {data, info} = await sharp(pixels, {raw: {...size, channels: 1}})
    .resize(Math.floor(region.width * width))
    .png()
    .toBuffer({resolveWithObject: true});
  return sharp(image)
    .autoOrient()
    .extend({top: info.height, background: 'white'})
    .composite([{input: data, top: 0, left: Math.floor(region.x * width)}])
    .jpeg()
    .toBuffer();
}

/** Returns what OCR reads from a copy whose first price and total are 10 cents higher. */
export function raiseFirstPrice(
  extraction: ReceiptExtraction,
): ReceiptExtraction {
  const [line, ...otherLines] = extraction.lines;
  return {
    ...extraction,
    totalCents: extraction.totalCents! + 10,
    lines: [{...line!, amountCents: line!.amountCents + 10}, ...otherLines],
  };
}
