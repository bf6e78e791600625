import {ApiError, type ErrorBody} from '@cartpenny/domain';
import sharp from 'sharp';
import {calculateStoredScale} from './imageLimits';
import {openImage} from './openImage';

const JPEG_QUALITY = 88;

// No upload is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

interface NormalizedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** A refusal is returned as data, because a thrown error loses its class between threads. */
export type NormalizationResult =
  NormalizedImage | {refusal: ErrorBody & {status: number}};

/** Decodes an upload in full and re-encodes it as an upright JPEG with no metadata. */
export default async function normalizeImage(
  uploadedBytes: Uint8Array,
): Promise<NormalizationResult> {
  try {
    const image = await openImage(uploadedBytes);
    const size = (await image.metadata()).autoOrient;
    const {data, info} = await image
      .resize({width: Math.ceil(size.width * calculateStoredScale(size))})
      .flatten({background: 'white'})
      .jpeg({quality: JPEG_QUALITY})
      .toBuffer({resolveWithObject: true});
    return {bytes: data, width: info.width, height: info.height};
  } catch (error) {
    const apiError =
      error instanceof ApiError
        ? error
        : new ApiError(
            422,
            'corrupt_image',
            'image data is truncated or corrupt',
          );
    return {refusal: {...apiError.toJSON(), status: apiError.status}};
  }
}
