/// <reference path="./libheif.d.ts" />
import libheif from 'libheif-js/wasm-bundle';
import type {Region} from 'sharp';
import type {ImageSize} from './imageLimits';

// Values and 32-bit struct layouts of libheif's heif_image.h, heif_error.h, heif_tiling.h and heif_decoding.h.
const COLORSPACE_RGB = 1;
const CHROMA_BY_CHANNEL_COUNT = {3: 10, 4: 11};
const CHANNEL_INTERLEAVED = 10;
const ERROR_BYTE_SIZE = 12;
const TILING_BYTE_SIZE = 72;
const IGNORE_TRANSFORMATIONS_OFFSET = 1;
const [ROTATION_TYPE, MIRROR_TYPE] = ['irot', 'imir'].map(code =>
  Buffer.from(code).readUInt32BE(),
);
/** One crop, one rotation and one mirroring. */
const MAX_TRANSFORMATION_COUNT = 3;

/** The image as it is coded, before its transformations. */
export interface Tiling extends ImageSize {
  tileWidth: number;
  tileHeight: number;
}

export type Transformation =
  | {type: 'rotate'; clockwiseDegrees: number}
  | {type: 'flip' | 'flop'}
  | {type: 'crop'; region: Region};

export interface Tile {
  /** The view is valid until the next call to libheif. */
  getRow(rowIndex: number): Uint8Array;
  release(): void;
}

function readWord(address: number, wordIndex: number = 0): number {
  return libheif.HEAPU32[address / 4 + wordIndex];
}

/** Reads a HEIF file's primary image by tile, through libheif's C API. Its JavaScript API decodes only whole images. */
export class HeifReader {
  private readonly context = libheif._heif_context_alloc();
  private readonly errorAddress = libheif._malloc(ERROR_BYTE_SIZE);
  private readonly outputAddress = libheif._malloc(TILING_BYTE_SIZE);
  private readonly options = libheif._heif_decoding_options_alloc();
  private fileAddress = 0;
  private handle = 0;

  openFile(bytes: Uint8Array): Tiling {
    const {context, errorAddress, outputAddress} = this;
    // libheif 1.23 misplaces the tiles of a rotated grid, so the caller transforms the whole image.
    libheif.HEAPU8[this.options + IGNORE_TRANSFORMATIONS_OFFSET] = 1;
    this.fileAddress = libheif._malloc(bytes.length);
    libheif.HEAPU8.set(bytes, this.fileAddress);
    libheif._heif_context_read_from_memory_without_copy(
      errorAddress,
      context,
      this.fileAddress,
      bytes.length,
      0,
    );
    this.assertSuccess();
    libheif._heif_context_get_primary_image_handle(
      errorAddress,
      context,
      outputAddress,
    );
    this.assertSuccess();
    this.handle = readWord(outputAddress);
    libheif._heif_image_handle_get_image_tiling(
      errorAddress,
      this.handle,
      0,
      outputAddress,
    );
    this.assertSuccess();
    return {
      tileWidth: readWord(outputAddress, 3),
      tileHeight: readWord(outputAddress, 4),
      width: readWord(outputAddress, 5),
      height: readWord(outputAddress, 6),
    };
  }

  decodeTile(columnIndex: number, rowIndex: number, channelCount: 3 | 4): Tile {
    const {errorAddress, outputAddress} = this;
    libheif._heif_image_handle_decode_image_tile(
      errorAddress,
      this.handle,
      outputAddress,
      COLORSPACE_RGB,
      CHROMA_BY_CHANNEL_COUNT[channelCount],
      this.options,
      columnIndex,
      rowIndex,
    );
    this.assertSuccess();
    const image = readWord(outputAddress);
    const plane = libheif._heif_image_get_plane_readonly2(
      image,
      CHANNEL_INTERLEAVED,
      outputAddress,
    );
    const stride = readWord(outputAddress);
    const width = libheif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = libheif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    return {
      getRow(index) {
        // Memory outside the plane can hold another user's image.
        if (index >= height) {
          throw new Error(`tile has ${height} rows, requested row ${index}`);
        }
        const start = plane + index * stride;
        return libheif.HEAPU8.subarray(start, start + width * channelCount);
      },
      release: () => libheif._heif_image_release(image),
    };
  }

  /** Returns the steps that make the coded image upright, in order. */
  listTransformations({width, height}: ImageSize): Transformation[] {
    const {context, outputAddress} = this;
    const itemId = libheif._heif_image_handle_get_item_id(this.handle);
    const length = libheif._heif_item_get_transformation_properties(
      context,
      itemId,
      outputAddress,
      MAX_TRANSFORMATION_COUNT,
    );
    const propertyIds = Array.from({length}, (_value, index) =>
      readWord(outputAddress, index),
    );
    return propertyIds.map((propertyId): Transformation => {
      const property = [context, itemId, propertyId] as const;
      const type = libheif._heif_item_get_property_type(...property);
      if (type === MIRROR_TYPE) {
        const isHorizontal =
          libheif._heif_item_get_property_transform_mirror(...property) === 1;
        return {type: isHorizontal ? 'flop' : 'flip'};
      }
      if (type === ROTATION_TYPE) {
        const degrees = libheif._heif_item_get_property_transform_rotation_ccw(
          ...property,
        );
        [width, height] = degrees % 180 ? [height, width] : [width, height];
        return {type: 'rotate', clockwiseDegrees: -degrees};
      }
      libheif._heif_item_get_property_transform_crop_borders(
        ...property,
        width,
        height,
        outputAddress,
        outputAddress + 4,
        outputAddress + 8,
        outputAddress + 12,
      );
      const left = readWord(outputAddress);
      const top = readWord(outputAddress, 1);
      width -= left + readWord(outputAddress, 2);
      height -= top + readWord(outputAddress, 3);
      return {type: 'crop', region: {left, top, width, height}};
    });
  }

  close(): void {
    libheif._heif_decoding_options_free(this.options);
    libheif._heif_image_handle_release(this.handle);
    libheif._heif_context_free(this.context);
    for (const address of [
      this.fileAddress,
      this.errorAddress,
      this.outputAddress,
    ]) {
      libheif._free(address);
    }
  }

  private assertSuccess(): void {
    const errorCode = readWord(this.errorAddress);
    if (errorCode !== 0) {
      throw new Error(
        `libheif failed with code ${errorCode}.${readWord(this.errorAddress, 1)}`,
      );
    }
  }
}
