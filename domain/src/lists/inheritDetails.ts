import {getItemKey} from '../groceries';
import {appendToIndex} from '../groceries/collections';
import {ITEM_DETAIL_FIELDS, type ItemRecord} from './list';
import {getDeviceId, getFieldVersion} from './versions';

function mergeDetails(item: ItemRecord, removedItem: ItemRecord): ItemRecord {
  return ITEM_DETAIL_FIELDS.reduce((mergedItem, field) => {
    const version = getFieldVersion(removedItem.versions, field);
    const ownVersion = item.versions[field];
    const isNewer = ownVersion ? version > ownVersion : item[field] === null;
    return isNewer && removedItem[field] !== item[field]
      ? {
          ...mergedItem,
          [field]: removedItem[field],
          versions: {...mergedItem.versions, [field]: version},
        }
      : mergedItem;
  }, item);
}

/**
 * Gives each item the details of a namesake that its creator had removed. An app before 2.0
 * undoes a removal, and brings a checked item back, by adding a copy without them.
 */
export function inheritDetails(items: ItemRecord[]): ItemRecord[] {
  const getKey = (text: string, version: string): string =>
    `${getDeviceId(version)} ${getItemKey(text)}`;
  const removalsByKey = new Map<string, {item: ItemRecord; version: string}[]>();
  for (const item of items) {
    for (const version of [item.versions.deleted, item.versions.deletedIfChecked]) {
      if (version) {
        appendToIndex(removalsByKey, getKey(item.text, version), {item, version});
      }
    }
  }
  return items.map(item => {
    const {created} = item.versions;
    return (removalsByKey.get(getKey(item.text, created)) ?? [])
      .filter(({version}) => !item.deleted && version < created)
      .map(removal => removal.item)
      .reduce(mergeDetails, item);
  });
}
