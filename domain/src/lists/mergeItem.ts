/**
 * An item depends only on the set of its operations, not on their order or repetition.
 * Each field keeps its latest edit. An addition, an uncheck and a change of content also
 * keep the item, which is deleted while a removal covers every such version.
 */
import {pick} from 'es-toolkit/object/pick';
import {
  DEFAULT_ITEM_FIELDS,
  ITEM_DETAIL_FIELDS,
  ITEM_FIELDS,
  type ItemFields,
  type ItemRecord,
  type ItemVersions,
} from './list';
import type {ItemEdit, ListOperation} from './operation';
import {
  createVersionVector,
  getDeviceId,
  getFieldVersion,
  getKeptVersions,
  getVersion,
} from './versions';

const CONTENT_FIELDS = ['text', 'quantity', ...ITEM_DETAIL_FIELDS] as const;
/** The fields whose edit sets `updatedBy`. Moving or renumbering an item does not. */
const ATTRIBUTED_FIELDS = ITEM_FIELDS.filter(field => field !== 'position');

/** A barcode belongs to one text, and a scan to one barcode and one trip. */
function addImpliedFields(fields: Partial<ItemFields>): Partial<ItemFields> {
  if (fields.text !== undefined) {
    return {barcode: null, scanCount: 0, ...fields};
  }
  return fields.checked === false || fields.barcode !== undefined
    ? {scanCount: 0, ...fields}
    : fields;
}

/** Returns the fields of the smallest edit that gives `item` the values of `fields`. */
export function diffItemFields(
  item: ItemFields,
  fields: Partial<ItemFields>,
): Partial<ItemFields> {
  const givenFields = ITEM_FIELDS.filter(field => fields[field] !== undefined);
  const changedFields = givenFields.filter(
    field => fields[field] !== item[field],
  );
  const editedItem = {
    ...item,
    ...addImpliedFields(pick(fields, changedFields)),
  };
  return pick(fields, [
    ...changedFields,
    ...givenFields.filter(field => fields[field] !== editedItem[field]),
  ]);
}

/** Returns the values that revert an edit of `item` with `fields`. */
export function getUndoFields(
  item: ItemFields,
  fields: Partial<ItemFields>,
): Partial<ItemFields> {
  const editedFields = addImpliedFields(fields);
  return pick(
    item,
    ITEM_FIELDS.filter(field => field in editedFields),
  );
}

function isDeleted({versions, checked}: ItemRecord): boolean {
  const {created, cleared = [], deleted = '', deletedIfChecked} = versions;
  const isSeenByClear = (version: string): boolean =>
    cleared.some(
      seenVersion =>
        version <= seenVersion &&
        getDeviceId(version) === getDeviceId(seenVersion),
    );
  // Without `seenVersions`, another device's earlier edit counts as seen if the item was checked at the time.
  const isPresumedSeen = (version: string): boolean =>
    deletedIfChecked !== undefined &&
    (version === created ||
      (version < deletedIfChecked &&
        (getDeviceId(version) === getDeviceId(deletedIfChecked) ||
          getFieldVersion(versions, 'checked') < deletedIfChecked)));
  return getKeptVersions(versions).every(
    version =>
      version <= deleted ||
      isSeenByClear(version) ||
      (checked && isPresumedSeen(version)),
  );
}

/** Returns the changes of the versions that `isDeleted` reads. */
function mergePresenceVersions(
  versions: ItemVersions,
  edit: ItemEdit,
  version: string,
): Partial<ItemVersions> {
  const getLatest = (otherVersion = ''): string =>
    version > otherVersion ? version : otherVersion;
  if (edit.kind === 'deleteItem') {
    return {deleted: getLatest(versions.deleted)};
  }
  if (edit.kind === 'deleteItemIfChecked') {
    // A later version has a future time, which the server has clamped.
    const seenVersions = edit.seenVersions?.filter(seen => seen < version);
    const {cleared = []} = versions;
    return seenVersions
      ? {cleared: createVersionVector([...cleared, ...seenVersions, version])}
      : {deletedIfChecked: getLatest(versions.deletedIfChecked)};
  }
  const isKept =
    edit.kind === 'addItem' ||
    edit.fields.checked === false ||
    CONTENT_FIELDS.some(field => edit.fields[field] !== undefined);
  return isKept
    ? {kept: createVersionVector([...getKeptVersions(versions), version])}
    : {};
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
    version >= getFieldVersion(item.versions, field);
  const winningFields = ITEM_FIELDS.filter(isEdited).filter(isLatest);
  const mergedItem = {
    ...item,
    ...pick(fields, winningFields),
    versions: {...item.versions},
  };
  winningFields.forEach(field => (mergedItem.versions[field] = version));
  if (ATTRIBUTED_FIELDS.some(isEdited) && ATTRIBUTED_FIELDS.every(isLatest)) {
    mergedItem.updatedBy = userId;
    mergedItem.updatedAt = operation.updatedAt;
  }
  return mergedItem;
}

/** False for a tombstone without the version of its removal: a hidden duplicate, or one from before 2.0. */
export function isEditable(item: ItemRecord): boolean {
  return !item.deleted || isDeleted(item);
}

/** Returns the item after `operation`. An addition of an existing item restores it and changes no field. */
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
          duplicateIds: null,
          ...DEFAULT_ITEM_FIELDS,
          ...edit.fields,
        }
      : undefined;
  }
  if (!('itemId' in edit) || !isEditable(item)) {
    return item;
  }
  const version = getVersion(operation);
  if (edit.kind === 'addItem' && version === item.versions.created) {
    return item;
  }
  const fields =
    edit.kind === 'updateItem' ? addImpliedFields(edit.fields) : {};
  const mergedItem = mergeItemFields(item, fields, operation, userId);
  Object.assign(
    mergedItem.versions,
    mergePresenceVersions(item.versions, edit, version),
  );
  mergedItem.deleted = isDeleted(mergedItem);
  return mergedItem;
}
