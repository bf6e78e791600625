import {formatCount, type ValueChange} from '@cartpenny/domain';
import {difference, intersection, pickBy, xor} from 'es-toolkit';
import type {RetailerNames} from '../recordDescriptions';
import type {KeyedRecord, RecordUpdate, StoredRecord} from './fileLayout';
import {getHeading, type FileHeader} from './files/fileHeader';

/** Of a list that keeps more items than this, only the added and removed ones are shown. */
const MAX_SHOWN_ITEM_COUNT = 5;

type FieldValues = Record<string, unknown>;

export interface RecordChanges extends Pick<RecordUpdate, 'note' | 'refusal'> {
  stored: StoredRecord;
  /** The columns to write. */
  patch: FieldValues;
  changes: ValueChange[];
}

/** The order of a list has no meaning. */
function isSameValue(left: unknown, right: unknown): boolean {
  return Array.isArray(left) && Array.isArray(right)
    ? xor(left, right).length === 0
    : left === right;
}

function formatItems(items: string[], otherItems: string[]): string {
  const keptCount = intersection(items, otherItems).length;
  return (
    keptCount > MAX_SHOWN_ITEM_COUNT
      ? [...difference(items, otherItems), formatCount(keptCount, 'other')]
      : items
  ).join(' | ');
}

/** Compares a stored record with what a row sets in it. */
export function calculateChanges(
  header: FileHeader,
  retailerNames: RetailerNames,
  stored: StoredRecord,
  {externalId, importKey}: KeyedRecord,
  {values, additions = {}, note, refusal}: RecordUpdate,
): RecordChanges {
  const storedValues: FieldValues = {...stored};
  function describeChange([field, value]: [string, unknown]): ValueChange {
    const formatValue = header.layout.valueFormatters?.[field] ?? String;
    const listItems = (fieldValue: unknown): string[] =>
      [fieldValue ?? []]
        .flat()
        .map(item => formatValue(item as never, retailerNames) ?? '');
    const oldItems = listItems(storedValues[field]);
    const newItems = listItems(value);
    return {
      column: getHeading(header, field),
      oldValue: formatItems(oldItems, newItems),
      newValue: formatItems(newItems, oldItems),
    };
  }

  // A row without an id never removes one, and another spelling of an id is no change.
  const hasNewId = Boolean(externalId) && importKey !== stored.importKey;
  const changedValues = pickBy<FieldValues>(
    {...values, externalId: hasNewId ? externalId : stored.externalId},
    (value, field) => !isSameValue(value, storedValues[field]),
  );
  return {
    stored,
    patch:
      hasNewId || (externalId && !stored.externalId)
        ? {...changedValues, externalId, importKey}
        : changedValues,
    changes: [
      ...Object.entries(changedValues),
      ...Object.entries(additions).filter(([, items]) => items.length > 0),
    ].map(describeChange),
    note,
    refusal,
  };
}
