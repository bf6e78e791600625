import type {ItemRecord} from '@cartpenny/domain';

/** The stored form of an item: one JSON array, which PostgreSQL copies without converting its fields. */
export type ItemTuple = [
  id: string,
  text: string,
  barcode: string | null,
  quantity: number,
  checked: boolean,
  position: number,
  deleted: boolean,
  versions: ItemRecord['versions'],
  updatedBy: string | null,
  updatedAt: string,
];

export const UPDATED_BY_INDEX = 8;

export function encodeItem(item: ItemRecord): ItemTuple {
  return [
    item.id,
    item.text,
    item.barcode,
    item.quantity,
    item.checked,
    item.position,
    item.deleted,
    item.versions,
    item.updatedBy,
    item.updatedAt,
  ];
}

export function decodeItem(tuple: ItemTuple): ItemRecord {
  return {
    id: tuple[0],
    text: tuple[1],
    barcode: tuple[2],
    quantity: tuple[3],
    checked: tuple[4],
    position: tuple[5],
    deleted: tuple[6],
    versions: tuple[7],
    updatedBy: tuple[8],
    updatedAt: tuple[9],
  };
}
