import {
  normalizeGtin,
  parseBarcode,
  type ProductFacts,
} from '@cartpenny/domain';
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {z} from 'zod';
import {mapRecord} from './productMapping';

const MAX_LINE_LENGTH = 16 * 1024 * 1024;
const CHUNK_BYTE_SIZE = 1024 * 1024;
const IMAGE_BASE_URL = 'https://images.openfoodfacts.org/images/products';

export type ExportEntry =
  {gtin: string; facts: ProductFacts} | {skipReason: string};

const imagesByNameSchema = z.record(z.string(), z.unknown());
const exportRecordSchema = z.object({
  code: z.union([z.string().trim(), z.int().transform(String)]),
  lang: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .default('en')
    .catch('en'),
  images: imagesByNameSchema.optional().catch(undefined),
});
const selectedImagesSchema = z.object({front: imagesByNameSchema}).optional();
const imageSchema = z
  .object({rev: z.coerce.number().int().positive()})
  .optional();

/** The export has no image URLs, only each selected image's revision, in one of two layouts. */
function findImageUrl({
  code,
  lang,
  images,
}: z.infer<typeof exportRecordSchema>): string | undefined {
  const imagesByLanguage = selectedImagesSchema.safeParse(images?.selected).data
    ?.front;
  for (const language of ['en', lang]) {
    const image = imageSchema.safeParse(
      imagesByLanguage?.[language] ?? images?.[`front_${language}`],
    ).data;
    if (image) {
      const directory = code
        .replace(/^0+/, '')
        .padStart(13, '0')
        .replace(/^(...)(...)(...)/, '$1/$2/$3/');
      return `${IMAGE_BASE_URL}/${directory}/front_${language}.${image.rev}.400.jpg`;
    }
  }
}

export function parseExportLine(line: string): ExportEntry {
  let json: object;
  try {
    json = JSON.parse(line);
  } catch {
    return {skipReason: 'invalid JSON'};
  }
  const record = exportRecordSchema.safeParse(json).data;
  // The provider ignores leading zeros, so a code can have any length.
  const gtin =
    record?.code &&
    (parseBarcode(record.code) ?? normalizeGtin(record.code.padStart(14, '0')));
  if (!gtin) {
    return {skipReason: '"code" is not a valid GTIN'};
  }
  const facts = mapRecord(json);
  if (!facts) {
    return {skipReason: 'no product facts'};
  }
  return {
    gtin,
    facts: {...facts, imageUrl: facts.imageUrl ?? findImageUrl(record) ?? null},
  };
}

/** Yields each line of a UTF-8 or `.gz` file, reading no further ahead than one chunk. */
export async function* streamLines(filePath: string): AsyncGenerator<string> {
  const file = createReadStream(filePath, {highWaterMark: CHUNK_BYTE_SIZE});
  // pipeline destroys the last stream on any error, which makes the loop throw it.
  const stream = /\.gz$/i.test(filePath)
    ? pipeline(file, createGunzip({chunkSize: CHUNK_BYTE_SIZE}), () => {})
    : file;
  let partialLine = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const lines = (partialLine + chunk).split(/\r?\n|\r(?!$)/);
    partialLine = lines.pop()!;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(
        `a line exceeds ${MAX_LINE_LENGTH} characters; expected one JSON object per line`,
      );
    }
    yield* lines;
  }
  yield partialLine;
}
