import {ApiError} from '@cartpenny/domain';
import {openImage} from '../media/openImage';
import type {GrayImage} from './grayImage';

/** Leaves about 20 pixels per row on a 130-row receipt in a 3:4 photo. */
const MAX_PIXEL_COUNT = 5_000_000;

export async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const pipeline = await openImage(bytes);
  const {width, height} = (await pipeline.metadata()).autoOrient;
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const {data, info} = await pipeline
    .resize({width: Math.ceil(width * scale)})
    .flatten({background: 'white'})
    .greyscale()
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch((error: Error) => {
      throw new ApiError(
        415,
        'unsupported_image',
        `image data is corrupt: ${error.message}`,
      );
    });
  const pixels = new Uint8Array(new SharedArrayBuffer(data.length));
  pixels.set(data);
  return {pixels, width: info.width, height: info.height};
}
