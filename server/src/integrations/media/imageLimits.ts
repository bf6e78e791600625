import {ApiError, MAX_IMAGE_PIXEL_COUNT} from '@cartpenny/domain';
import sharp, {type Metadata} from 'sharp';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
/** Keeps small print legible on a long receipt while bounding storage and OCR memory. */
const MAX_STORED_PIXEL_COUNT = 12_500_000;
/** A 50-megapixel camera's photo in 8-bit RGB. A decoder needs up to three times this. */
const MAX_FRAME_BYTE_SIZE = 153_000_000;

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the factor, at most 1, that fits an image into MAX_STORED_PIXEL_COUNT. */
export function calculateStoredScale({width, height}: ImageSize): number {
  return Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
}

export function calculateFrameByteSize({
  width,
  height,
  channels,
  depth,
}: Metadata): number {
  return width * height * channels * (depth === 'uchar' ? 1 : 2);
}

export function assertPixelCount({width, height}: ImageSize): void {
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'too_many_pixels',
      `image must have at most ${MAX_IMAGE_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
}

/** Refuses a `frame`, the part of an image that its decoder must hold at once, that needs too much memory. */
export function assertFrameSize(frame: Metadata): void {
  const byteSize = calculateFrameByteSize(frame);
  if (byteSize > MAX_FRAME_BYTE_SIZE) {
    throw new ApiError(
      413,
      'too_many_pixels',
      `an image that cannot be decoded in parts must decode to at most ${MAX_FRAME_BYTE_SIZE} bytes, received ${byteSize}`,
    );
  }
}

/** Reads an image's header, and throws an ApiError if its format or size is not accepted. */
export async function readImageMetadata(bytes: Uint8Array): Promise<Metadata> {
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
  assertPixelCount(metadata);
  if (
    metadata.isProgressive ||
    metadata.format === 'webp' ||
    metadata.compression === 'av1'
  ) {
    assertFrameSize(metadata);
  }
  return metadata;
}
