import type {Insertable, Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type MediaRow = Selectable<Tables['media']>;

export async function insertMedia(
  database: Database,
  media: Insertable<Tables['media']>,
): Promise<void> {
  await database.insertInto('media').values(media).execute();
}

export function findMedia(
  database: Database,
  key: string,
): Promise<MediaRow | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
}
