import type {Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type NewNote = Insertable<Tables['shopperNotes']>;

export function findNote(
  database: Database,
  userId: string,
  id: string,
): Promise<{text: string} | undefined> {
  return database
    .selectFrom('shopperNotes')
    .select('text')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function insertNote(
  transaction: Database,
  note: NewNote,
): Promise<void> {
  await transaction.insertInto('shopperNotes').values(note).execute();
}
