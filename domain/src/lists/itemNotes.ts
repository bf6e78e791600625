import {combineNotes} from '../groceries';
import {fitLine, MAX_ITEM_NOTE_LENGTH} from './list';

/** Returns a valid note with the content of both. */
export function joinNotes(
  left: string | null,
  right: string | null,
): string | null {
  return fitLine(combineNotes(left, right) ?? '', MAX_ITEM_NOTE_LENGTH) || null;
}
