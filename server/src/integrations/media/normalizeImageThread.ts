import {ApiError, type ErrorBody} from '@cartpenny/domain';
import {openImage} from './openImage';

/** Keeps small print legible on a long receipt while bounding storage and OCR memory. */
const MAX_STORED_PIXEL_COUNT = 12_500_000;
const JPEG_QUALITY = 88;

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
    const {width, height} = (await image.metadata()).autoOrient;
    const scale = Math.min(
      1,
      Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)),
    );
    const {data, info} = await image
      .resize({width: Math.ceil(width * scale)})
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
