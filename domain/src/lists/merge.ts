import type {ItemFields, ItemRecord, ListRecord} from './list';
import type {ListOperation} from './operation';

/** The fields whose edit sets `updatedBy`. Moving or renumbering an item does not. */
const CONTENT_FIELDS = ['text', 'barcode', 'quantity', 'checked'] as const;
export const ITEM_FIELDS = [...CONTENT_FIELDS, 'position'] as const;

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
 * Treats a future `updatedAt` as an edit made on arrival, so that a fast clock cannot win later conflicts.
 * The result has the format of `toISOString`, as `receivedAt` must. Returns `operation` itself if nothing changes.
 */
export function clampOperationTime(
  list: ListRecord | undefined,
  operation: ListOperation,
  receivedAt: string,
): ListOperation {
  const {updatedAt: sentAt} = operation;
  if (sentAt.length === receivedAt.length && sentAt <= receivedAt) {
    return operation;
  }
  const updatedAt = new Date(
    Math.min(
      Date.parse(sentAt),
      getNextEditTimeMs(list, Date.parse(receivedAt)),
    ),
  ).toISOString();
  return updatedAt === sentAt ? operation : {...operation, updatedAt};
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
  // A replay runs this once per operation, and a literal is several times faster than a spread.
  return {
    id: list.id,
    ownerId: list.ownerId,
    name: isRenamed ? edit.name : list.name,
    nameVersion: isRenamed ? getVersion(operation) : list.nameVersion,
    type: list.type,
    deleted: edit.kind === 'deleteList',
    createdAt: list.createdAt,
    updatedAt: updatedAt > list.updatedAt ? updatedAt : list.updatedAt,
  };
}

function isLatestVersion(
  {versions}: ItemRecord,
  field: keyof ItemFields,
  version: string,
): boolean {
  return version >= (versions[field] ?? versions.created);
}

function mergeItemFields(
  item: ItemRecord,
  fields: Partial<ItemFields>,
  operation: ListOperation,
  userId: string,
): ItemRecord {
  const version = getVersion(operation);
  const winningFields = ITEM_FIELDS.filter(
    field =>
      fields[field] !== undefined && isLatestVersion(item, field, version),
  );
  if (winningFields.length === 0) {
    return item;
  }
  const mergedItem = {...item};
  // V8 is slow to add a property to the result of a spread.
  mergedItem.versions = Object.assign({}, item.versions);
  for (const field of winningFields) {
    (mergedItem[field] as unknown) = fields[field];
    mergedItem.versions[field] = version;
  }
  if (
    winningFields.some(field => field !== 'position') &&
    CONTENT_FIELDS.every(field => isLatestVersion(item, field, version))
  ) {
    mergedItem.updatedBy = userId;
    mergedItem.updatedAt = operation.updatedAt;
  }
  return mergedItem;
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
