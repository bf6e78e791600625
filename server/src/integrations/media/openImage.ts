import {ApiError, MAX_IMAGE_PIXEL_COUNT} from '@cartpenny/domain';
import decodeHeic from 'heic-decode';
import sharp, {type Sharp} from 'sharp';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/**
 * Returns an upright sharp pipeline for a JPEG, PNG, WebP or HEIC image.
 * HEIC is decoded synchronously, so the API calls this on a worker thread.
 */
export async function openImage(bytes: Uint8Array): Promise<Sharp> {
  const metadata = await Promise.resolve()
    .then(() => sharp(bytes, {limitInputPixels: false}).metadata())
    .catch(() => null);
  if (!metadata || !SUPPORTED_FORMATS.includes(metadata.format)) {
    throw new ApiError(
      415,
      'unsupported_image',
      'file must be a JPEG, PNG, WebP or HEIC image',
    );
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'too_many_pixels',
      `image must have at most ${MAX_IMAGE_PIXEL_COUNT} pixels, received ${metadata.width}x${metadata.height}`,
    );
  }
  if (metadata.compression !== 'hevc') {
    return sharp(bytes, {autoOrient: true, failOn: 'error'});
  }
  // sharp's prebuilt libvips has no HEVC decoder. libheif applies the orientation.
  const {data, width, height} = await decodeHeic({buffer: bytes});
  return sharp(data, {raw: {width, height, channels: 4}});
}
