import {ApiError, createNotFoundError} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import {recordAuditEntry} from '../audit';
import {lockUser} from '../auth';
import {findNote, insertNote, type NewNote} from './noteRepository';

/** Notes are never edited. Repeating a note's id and text changes nothing. */
export function addShopperNote(
  {database, clock}: DatabaseContext,
  note: Omit<NewNote, 'createdAt'>,
): Promise<void> {
  const {userId, id} = note;
  return database.transaction().execute(async transaction => {
    if (!(await lockUser(transaction, userId))) {
      throw createNotFoundError('user', userId);
    }
    const existingNote = await findNote(transaction, userId, id);
    if (existingNote?.text === note.text) {
      return;
    }
    if (existingNote) {
      throw new ApiError(409, 'id_reused', `note ${id} has a different text`);
    }
    const createdAt = clock.now();
    await insertNote(transaction, {...note, createdAt});
    await recordAuditEntry(transaction, {
      staffUserId: note.authorId,
      action: 'shopper.add_note',
      subjectId: userId,
      details: {noteId: id},
      createdAt,
    });
  });
}
