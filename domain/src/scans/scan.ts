import {z} from 'zod';
import {codeFormatSchema, idSchema, instantSchema} from '../common';
import {linkVerdictSchema} from '../links';
import {MAX_SCAN_LENGTH} from './parseScanContent';
import {replaceUnprintableCharacters} from './scanText';
import {isSignInSecret} from './signInSecret';

export const MAX_SYNCED_SCAN_COUNT = 100_000;
export const MAX_DELETED_SCAN_COUNT = 500;
export const SCAN_PAGE_SIZE = 500;

const MAX_SCAN_NAME_LENGTH = 40;
const ESCAPE_SEQUENCE_LENGTH = 6;

/** Writes NUL, lone surrogates and the backslash as `\uXXXX`, so that SQLite and PostgreSQL can store a binary payload. */
export function escapeScanValue(rawValue: string): string {
  // Pairs are matched explicitly: Metro's translation of the `u` flag consumes the character before a lone surrogate.
  return rawValue.replace(
    /[\ud800-\udbff][\udc00-\udfff]|[\\\0\ud800-\udfff]/g,
    match =>
      match.length === 2
        ? match
        : `\\u${match.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function unescapeScanValue(escapedValue: string): string {
  return escapedValue.replace(/\\u([\da-f]{4})/g, (_match, digits: string) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}

export const scanNameSchema = z
  .string()
  .trim()
  .overwrite(replaceUnprintableCharacters)
  .max(MAX_SCAN_NAME_LENGTH, `Use ${MAX_SCAN_NAME_LENGTH} characters or fewer`);

/** What the shopper calls a scan, and the retailer whose loyalty card it is. */
export const scanLabelSchema = z.object({
  name: scanNameSchema.min(1).nullable(),
  retailerId: idSchema.nullable(),
});
export type ScanLabel = z.infer<typeof scanLabelSchema>;

/** A scan as it is stored and sent. Its content type and fields derive from the value and the format. */
export const scanRecordSchema = z.object({
  id: idSchema,
  escapedValue: z
    .string()
    .min(1)
    .max(MAX_SCAN_LENGTH * ESCAPE_SEQUENCE_LENGTH, {abort: true})
    .refine(
      value => unescapeScanValue(value).length <= MAX_SCAN_LENGTH,
      `must encode at most ${MAX_SCAN_LENGTH} characters`,
    ),
  format: codeFormatSchema,
  linkVerdict: linkVerdictSchema.nullable(),
  isFavorite: z.boolean(),
  /** The latest change of `isFavorite` wins. */
  favoriteChangedAt: instantSchema,
  scannedAt: instantSchema,
  ...scanLabelSchema.partial().shape,
  /** The latest change of the label wins. */
  labelChangedAt: instantSchema.nullish(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export const syncedScanSchema = scanRecordSchema.extend({
  createdRevision: z.int(),
});

export const scanOperationSchema = z.discriminatedUnion('type', [
  z.object({id: idSchema, type: z.literal('create'), scan: scanRecordSchema}),
  z.object({
    id: idSchema,
    type: z.literal('set_favorite'),
    scanId: idSchema,
    isFavorite: z.boolean(),
    changedAt: instantSchema,
  }),
  scanLabelSchema.extend({
    id: idSchema,
    type: z.literal('set_label'),
    scanId: idSchema,
    changedAt: instantSchema,
  }),
  z.object({
    id: idSchema,
    type: z.literal('set_verdict'),
    scanId: idSchema,
    /** `unknown` does not replace `unsafe`. */
    linkVerdict: linkVerdictSchema,
  }),
  z.object({
    id: idSchema,
    type: z.literal('delete'),
    scanIds: z.array(idSchema).min(1).max(MAX_DELETED_SCAN_COUNT),
  }),
  z.object({
    id: idSchema,
    type: z.literal('clear'),
    /** The device's cursor, so that a scan which it has not received survives. */
    throughRevision: z.int().min(0),
  }),
]);
export type ScanOperation = z.infer<typeof scanOperationSchema>;

/** The app does not send such an operation, and the server acknowledges one without storing it. */
export function containsSignInSecret(operation: ScanOperation): boolean {
  return (
    operation.type === 'create' &&
    isSignInSecret(unescapeScanValue(operation.scan.escapedValue))
  );
}
