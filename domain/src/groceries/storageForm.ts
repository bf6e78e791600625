import type {ProductType} from './taxonomy/taxonomy';

const STORAGE_FORMS = ['frozen', 'canned', 'fresh'] as const;
export type StorageForm = (typeof STORAGE_FORMS)[number];

/** Returns the form that `stems` state for produce, whose fresh, frozen and canned forms share a type. */
export function findStorageForm(
  type: ProductType | undefined,
  stems: readonly string[],
): StorageForm | null {
  return (
    (type?.aisleId === 'produce' &&
      STORAGE_FORMS.find(form => stems.includes(form))) ||
    null
  );
}

/** False if both forms are known and differ. */
export function areFormsCompatible(
  left: StorageForm | null,
  right: StorageForm | null,
): boolean {
  return !left || !right || left === right;
}
