import sharp, {type Sharp} from 'sharp';
import {decodeHeic} from './decodeHeic';
import {readImageMetadata} from './imageLimits';

/**
 * Returns an upright sharp pipeline for a JPEG, PNG, WebP or HEIC image.
 * HEIC is decoded synchronously, so the API calls this on a worker thread.
 */
export async function openImage(bytes: Uint8Array): Promise<Sharp> {
  const metadata = await readImageMetadata(bytes);
  // sharp's prebuilt libvips has no HEVC decoder.
  return metadata.compression === 'hevc'
    ? decodeHeic(bytes, metadata)
    : sharp(bytes, {autoOrient: true, failOn: 'error'});
}
