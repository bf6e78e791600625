import {fitLine, MAX_ITEM_NOTE_LENGTH} from './list';

export function hasMeasure(note: string | null): boolean {
  return /\d/.test(note ?? '');
}

/** Returns a valid note with the content of both. */
export function joinNotes(
  left: string | null,
  right: string | null,
): string | null {
  const note = [left, right].filter(Boolean).join(' + ');
  return fitLine(note, MAX_ITEM_NOTE_LENGTH) || null;
}
