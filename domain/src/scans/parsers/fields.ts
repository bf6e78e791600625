import type {ScanContent} from '../scanContent';

export interface Field {
  /** In upper case. */
  name: string;
  value: string;
}

/** Returns the non-empty values of the fields with any of `names`, in payload order. */
export function getValues(fields: Field[], ...names: string[]): string[] {
  return fields
    .filter(({name, value}) => value && names.includes(name))
    .map(({value}) => value);
}

export function getFirstValue(
  fields: Field[],
  name: string,
): string | undefined {
  return getValues(fields, name)[0];
}

/** Joins the trimmed, non-empty `parts`. Returns undefined if there are none. */
export function joinParts(
  parts: (string | undefined)[],
  separator: string,
): string | undefined {
  return (
    parts
      .map(part => part?.trim())
      .filter(Boolean)
      .join(separator) || undefined
  );
}

/** Returns null if every field of `content` is empty. */
export function rejectEmpty<Content extends ScanContent>(
  content: Content,
): Content | null {
  const hasValue = Object.entries(content).some(
    ([key, value]) => key !== 'contentType' && value?.length > 0,
  );
  return hasValue ? content : null;
}

/** Returns the first of a code's `entries`, with the other valid ones attached. */
export function combineEntries<Entry extends {otherEntries?: Entry[]}>(
  entries: (Entry | null)[],
): Entry | null {
  const [firstEntry = null, ...remainingEntries] = entries;
  const otherEntries = remainingEntries.filter(entry => entry !== null);
  return firstEntry && otherEntries.length > 0
    ? {...firstEntry, otherEntries}
    : firstEntry;
}
