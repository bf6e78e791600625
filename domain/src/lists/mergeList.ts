import {
  DEFAULT_AISLE_ORDER_KEY,
  DEFAULT_LIST_SETTINGS,
  type ListRecord,
  type ListSettings,
} from './list';
import type {ListOperation} from './operation';
import {getVersion} from './versions';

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

/** Each allergen and each store's aisle order keeps its latest edit. The value breaks a tie, so that no device id is stored. */
function mergeSettings(
  {allergenIds, aisleOrders, settingVersions}: ListRecord,
  {edit, updatedAt}: ListOperation,
): Partial<ListRecord> {
  function selectIfLatest(
    key: string,
    value: unknown,
    changes: Partial<ListSettings>,
  ): Partial<ListRecord> {
    const version = `${updatedAt} ${value}`;
    return version > (settingVersions?.[key] ?? '')
      ? {...changes, settingVersions: {...settingVersions, [key]: version}}
      : {};
  }

  if (edit.kind === 'setAllergen') {
    const {allergenId, isAvoided} = edit;
    const otherIds = allergenIds.filter(id => id !== allergenId);
    return selectIfLatest(allergenId, isAvoided, {
      allergenIds: isAvoided ? [...otherIds, allergenId].sort() : otherIds,
    });
  }
  if (edit.kind === 'orderAisles') {
    const key = edit.retailerId ?? DEFAULT_AISLE_ORDER_KEY;
    return selectIfLatest(key, edit.aisleIds, {
      aisleOrders: {...aisleOrders, [key]: edit.aisleIds},
    });
  }
  return {};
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
          ...DEFAULT_LIST_SETTINGS,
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
    ...mergeSettings(list, operation),
    deleted: edit.kind === 'deleteList',
    updatedAt: updatedAt > list.updatedAt ? updatedAt : list.updatedAt,
  };
}
