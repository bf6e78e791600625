import {pick} from 'es-toolkit/object/pick';
import {
  DEFAULT_ITEM_FIELDS,
  ITEM_FIELDS,
  type ItemFields,
  type ItemRecord,
  type ListRecord,
} from './list';
import type {ListOperation} from './operation';

/** The fields whose edit sets `updatedBy`. Moving or renumbering an item does not. */
const CONTENT_FIELDS = ITEM_FIELDS.filter(field => field !== 'position');

/** Versions compare as strings: by `updatedAt`, then by `deviceId`. */
function getVersion({updatedAt, deviceId}: ListOperation): string {
  return `${updatedAt} ${deviceId}`;
}

/** Returns the time of a new edit in milliseconds: `nowMs`, or later if `list` already has a later edit. */
export function getNextEditTimeMs(
  list: {updatedAt: string} | undefined,
  nowMs: number,
): number {
  return list ? Math.max(nowMs, Date.parse(list.updatedAt) + 1) : nowMs;
}

/**
 * Treats a future `updatedAt` as an edit made at `receivedAt`, so that a fast clock cannot win later conflicts.
 * The result has the format of `toISOString`.
 */
export function clampOperationTime(
  list: ListRecord | undefined,
  operation: ListOperation,
  receivedAt: Date,
): ListOperation {
  const timeMs = Math.min(
    Date.parse(operation.updatedAt),
    getNextEditTimeMs(list, receivedAt.getTime()),
  );
  return {...operation, updatedAt: new Date(timeMs).toISOString()};
}

/** Returns the list after any operation on it or its items. A deleted list never changes. */
export function mergeListOperation(
  list: ListRecord | undefined,
  operation: ListOperation,
  userId: string,
): ListRecord | undefined {
  const {edit, listId, updatedAt} = operation;
  if (!list) {
    return edit.kind === 'createList'
      ? {
          ...edit.fields,
          id: listId,
          ownerId: userId,
          nameVersion: getVersion(operation),
          deleted: false,
          createdAt: updatedAt,
          updatedAt,
        }
      : undefined;
  }
  if (list.deleted || edit.kind === 'createList') {
    return list;
  }
  const isRenamed =
    edit.kind === 'renameList' && getVersion(operation) >= list.nameVersion;
  return {
    ...list,
    ...(isRenamed && {name: edit.name, nameVersion: getVersion(operation)}),
    deleted: edit.kind === 'deleteList',
    updatedAt: updatedAt > list.updatedAt ? updatedAt : list.updatedAt,
  };
}

function mergeItemFields(
  item: ItemRecord,
  fields: Partial<ItemFields>,
  operation: ListOperation,
  userId: string,
): ItemRecord {
  const version = getVersion(operation);
  const isEdited = (field: keyof ItemFields): boolean =>
    fields[field] !== undefined;
  const isLatest = (field: keyof ItemFields): boolean =>
    version >= (item.versions[field] ?? item.versions.created);
  const winningFields = ITEM_FIELDS.filter(isEdited).filter(isLatest);
  if (winningFields.length === 0) {
    return item;
  }
  const isLatestContentEdit =
    CONTENT_FIELDS.some(isEdited) && CONTENT_FIELDS.every(isLatest);
  return {
    ...item,
    ...pick(fields, winningFields),
    ...(isLatestContentEdit && {
      updatedBy: userId,
      updatedAt: operation.updatedAt,
    }),
    versions: {
      ...item.versions,
      ...Object.fromEntries(winningFields.map(field => [field, version])),
    },
  };
}

/**
 * Returns the item after `operation`, or `item` itself if nothing changes.
 * Each field keeps its latest edit, and a tombstone is final.
 */
export function mergeItemOperation(
  item: ItemRecord | undefined,
  operation: ListOperation,
  userId: string,
): ItemRecord | undefined {
  const {edit} = operation;
  if (!item) {
    return edit.kind === 'addItem'
      ? {
          id: edit.itemId,
          updatedBy: userId,
          updatedAt: operation.updatedAt,
          deleted: false,
          versions: {created: getVersion(operation)},
          ...DEFAULT_ITEM_FIELDS,
          ...edit.fields,
        }
      : undefined;
  }
  if (item.deleted) {
    return item;
  }
  if (edit.kind === 'updateItem') {
    return mergeItemFields(item, edit.fields, operation, userId);
  }
  return edit.kind === 'deleteItem' ||
    (edit.kind === 'deleteItemIfChecked' && item.checked)
    ? {...item, deleted: true}
    : item;
}
