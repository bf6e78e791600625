/**
 * An app before 2.0 sends no `duplicateIds`. It also undoes a removal, and brings a checked item back,
 * by adding a copy without details. An item's history supplies both, whichever device reconnects first.
 */
import {
  getFieldVersion,
  getItemKey,
  ITEM_DETAIL_FIELDS,
  MINUTE_MS,
  type ItemEdit,
  type ItemRecord,
  type ListOperation,
} from '@cartpenny/domain';
import {isEqual, sortBy} from 'es-toolkit';

const MAX_HISTORY_LENGTH = 10;
/** Longer than Undo is offered. */
const MAX_COPY_DELAY_MS = MINUTE_MS;

export interface ItemHistory {
  /** The values of `duplicateIds`, newest first. */
  duplicates?: {changedAt: string; ids: string[]}[];
  formerTexts?: string[];
  removals?: Pick<ListOperation, 'deviceId' | 'updatedAt'>[];
  /** The removed item that this one copies. */
  original?: {id: string; copiedAt: string};
}

type ItemWithHistory = ItemRecord & {history?: ItemHistory | null};

function prependEntry<Entry>(entry: Entry, entries: Entry[] = []): Entry[] {
  return [entry, ...entries].slice(0, MAX_HISTORY_LENGTH);
}

/** Returns the history of `item` after its change from `storedItem`. */
export function updateHistory(
  item: ItemWithHistory,
  storedItem: ItemRecord | undefined,
  now: Date,
): ItemHistory | null {
  const history = {...item.history};
  const ids = item.duplicateIds ?? [];
  if (!isEqual(ids, storedItem?.duplicateIds ?? [])) {
    history.duplicates = prependEntry(
      {changedAt: now.toISOString(), ids},
      history.duplicates,
    );
  }
  if (storedItem && storedItem.text !== item.text) {
    history.formerTexts = prependEntry(storedItem.text, history.formerTexts);
  }
  return isEqual(history, {}) ? null : history;
}

export function getDuplicateIdsAt(
  item: ItemWithHistory | undefined,
  time: string,
): string[] {
  return (
    item?.history?.duplicates?.find(({changedAt}) => changedAt <= time)?.ids ??
    []
  );
}

export function isPossibleCopy(edit: ItemEdit): boolean {
  return (
    edit.kind === 'addItem' &&
    !ITEM_DETAIL_FIELDS.some(field => field in edit.fields)
  );
}

export function recordRemoval(
  item: ItemWithHistory,
  {deviceId, updatedAt}: ListOperation,
): ItemWithHistory {
  const removals = prependEntry({deviceId, updatedAt}, item.history?.removals);
  return {...item, history: {...item.history, removals}};
}

/** Links a new item to the namesake that its device had just removed, if there is one. */
export function linkOriginal(
  item: ItemRecord,
  {deviceId, updatedAt}: ListOperation,
  candidates: Iterable<ItemWithHistory>,
  now: Date,
): ItemWithHistory {
  const minTime = new Date(
    Date.parse(updatedAt) - MAX_COPY_DELAY_MS,
  ).toISOString();
  const namesakes = [...candidates].flatMap(({id, text, history}) => {
    const removal = history?.removals?.find(
      entry => entry.deviceId === deviceId && entry.updatedAt > minTime,
    );
    return removal &&
      [text, ...(history?.formerTexts ?? [])]
        .map(getItemKey)
        .includes(getItemKey(item.text))
      ? {id, ...removal}
      : [];
  });
  const id = sortBy(namesakes, ['updatedAt']).pop()?.id;
  return id
    ? {...item, history: {original: {id, copiedAt: now.toISOString()}}}
    : item;
}

/** Gives a copy each detail that its original had, or got from an edit made before the copy arrived. */
export function inheritDetails(
  item: ItemWithHistory,
  recordsById: Map<string, ItemRecord>,
): ItemRecord {
  const link = item.history?.original;
  const original = link && recordsById.get(link.id);
  if (!original) {
    return item;
  }
  return ITEM_DETAIL_FIELDS.reduce((copy, field) => {
    const version = getFieldVersion(original.versions, field);
    return version > (item.versions[field] ?? '') && version < link.copiedAt
      ? {
          ...copy,
          [field]: original[field],
          versions: {...copy.versions, [field]: version},
        }
      : copy;
  }, item);
}
