import {attempt} from 'es-toolkit';
import {z} from 'zod';

export const MIN_TIME_MS = Date.UTC(1800, 0);
const MAX_TIME_MS = Date.UTC(3000, 0);

const timeSchema = z.int().min(MIN_TIME_MS).max(MAX_TIME_MS);

/** Its holder has every unexpired record that started by `timeMs` and last changed by `revision`. */
const cursorSchema = z.object({
  generation: z.int(),
  revision: z.int().min(0),
  timeMs: timeSchema,
  /** Set while the holder still lacks the records that started after `minTimeMs` and follow `position`. */
  scan: z.object({minTimeMs: timeSchema, position: z.unknown()}).optional(),
});

export type FeedCursor<Position> = Omit<
  z.infer<typeof cursorSchema>,
  'scan'
> & {
  scan?: {minTimeMs: number; position?: Position};
};

export function formatFeedCursor(cursor: FeedCursor<unknown>): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null for a `text` that `formatFeedCursor` cannot have written. */
export function parseFeedCursor<Position>(
  text: string,
  positionSchema: z.ZodType<Position>,
): FeedCursor<Position> | null {
  const [, value] = attempt(() =>
    JSON.parse(Buffer.from(text, 'base64url').toString()),
  );
  const cursor = cursorSchema.safeParse(value).data;
  return cursor &&
    (!cursor.scan || positionSchema.safeParse(cursor.scan.position).success)
    ? (cursor as FeedCursor<Position>)
    : null;
}
