/**
 * Members who add one product without seeing each other's item create duplicates. Each keeps
 * its own id, fields and versions, and the row that members see is derived from them. Merging
 * them for good would make a concurrent rename or deletion depend on who reconnects first.
 */
import {uniq} from 'es-toolkit/array/uniq';
import {getItemKey} from '../groceries';
import {appendToIndex} from '../groceries/collections';
import {joinNotes} from './itemNotes';
import type {ItemFields, ItemRecord} from './list';
import {
  createVersionVector,
  getDeviceId,
  getFieldVersion,
  getKeptVersions,
} from './versions';

export const MAX_DUPLICATE_COUNT = 20;

function sortByVersion(
  items: ItemRecord[],
  readVersion: (item: ItemRecord) => string,
): ItemRecord[] {
  return [...items].sort((left, right) =>
    readVersion(left) + left.id < readVersion(right) + right.id ? -1 : 1,
  );
}

/** A device that gives two listed items one name sees both. */
function isDeliberate(items: ItemRecord[]): boolean {
  const deviceIds = items.map(({versions}) =>
    getDeviceId(getFieldVersion(versions, 'text')),
  );
  return items.every(
    ({versions: {deleted, cleared, deletedIfChecked}}, index) =>
      deviceIds[index] === deviceIds[0] &&
      !(deleted ?? cleared ?? deletedIfChecked),
  );
}

/** Returns the groups of listed items that are one product, each oldest first. */
export function findDuplicateGroups(items: ItemRecord[]): ItemRecord[][] {
  const itemsByKey = new Map<string, ItemRecord[]>();
  for (const item of items) {
    if (!item.deleted) {
      appendToIndex(itemsByKey, getItemKey(item.text), item);
    }
  }
  return [...itemsByKey.values()]
    .filter(group => group.length > 1 && !isDeliberate(group))
    .map(group =>
      sortByVersion(group, ({versions}) => versions.created).slice(
        0,
        MAX_DUPLICATE_COUNT + 1,
      ),
    );
}

/** Returns `group` as members receive it: its first item stands for all, and the others are tombstones. */
export function joinDuplicates(group: ItemRecord[]): ItemRecord[] {
  const [firstItem, ...duplicates] = group as [ItemRecord, ...ItemRecord[]];
  const findLatest = (field: keyof ItemFields): ItemRecord =>
    sortByVersion(
      group.filter(item => item[field] !== null),
      ({versions}) => getFieldVersion(versions, field),
    ).pop() ?? firstItem;
  const {checked, versions: checkVersions} = findLatest('checked');
  const {barcode, scanCount} = findLatest('barcode');
  return [
    {
      ...firstItem,
      checked,
      barcode,
      scanCount: checked ? scanCount : 0,
      quantity: Math.max(...group.map(({quantity}) => quantity)),
      note: uniq(group.map(({note}) => note)).reduce(joinNotes),
      retailerId: findLatest('retailerId').retailerId,
      priceCents: findLatest('priceCents').priceCents,
      aisleId: findLatest('aisleId').aisleId,
      duplicateIds: duplicates.map(({id}) => id),
      versions: {
        ...firstItem.versions,
        checked: getFieldVersion(checkVersions, 'checked'),
        kept: createVersionVector(
          group.flatMap(({versions}) => getKeptVersions(versions)),
        ),
      },
    },
    ...duplicates.map(item => ({...item, deleted: true})),
  ];
}
