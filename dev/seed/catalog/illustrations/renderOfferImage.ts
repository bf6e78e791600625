import sharp from 'sharp';

export interface Illustration {
  container?: string;
  color: string;
  symbol: string;
}

export function renderOfferImage(_offer: {
  illustration: Illustration;
}): Promise<Buffer> {
  return sharp({
    create: {width: 480, height: 480, channels: 3, background: '#e3f2fd'},
  })
    .png()
    .toBuffer();
}
