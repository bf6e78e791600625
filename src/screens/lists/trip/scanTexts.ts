import {normalizeSearchText} from '@cartpenny/domain';
import type {StatusAppearance} from '../../../components/tones';
import type {ProductLookup} from '../../../stores/productStore';
import type {AisleScan, ScanEdit} from '../../../stores/tripStore';

const APPEARANCE_BY_OUTCOME: Record<ScanEdit['outcome'], StatusAppearance> = {
  checked: {title: 'Checked off', tone: 'success'},
  counted: {title: 'Scanned', tone: 'success', icon: 'done-all'},
  already_checked: {
    title: 'Already checked off',
    tone: 'info',
    icon: 'done-all',
  },
  added_checked: {
    title: 'Added to cart',
    tone: 'success',
    icon: 'add-circle',
  },
  replaced: {title: 'Swapped', tone: 'success'},
  added: {title: 'Added', tone: 'info', icon: 'add-circle'},
  increased: {title: 'Quantity raised', tone: 'info', icon: 'add-circle'},
  restored: {title: 'Back on the list', tone: 'info', icon: 'add-circle'},
};

export const MISSING_PRODUCT_MESSAGES: Record<
  Exclude<ProductLookup['status'], 'found'>,
  string
> = {
  no_data: 'No product data for this code.',
  store_label: 'A store label has no product details.',
  offline: "You're offline, and this product isn't saved on your phone.",
  failed: "Couldn't load this product.",
};

export function getScanAppearance({
  edit,
  errorCode,
  isUndone,
  lookup,
}: AisleScan): StatusAppearance {
  if (isUndone) {
    return {title: edit ? 'Undone' : 'Skipped', tone: 'neutral', icon: 'undo'};
  }
  if (edit) {
    return APPEARANCE_BY_OUTCOME[edit.outcome];
  }
  if (errorCode) {
    return {title: 'Not saved', tone: 'error'};
  }
  return lookup
    ? {title: 'What is this item?', tone: 'info', icon: 'help-outline'}
    : {title: 'Looking it up…', tone: 'neutral'};
}

/** Returns the product's name, after its brand unless the name has it. */
export function getProductText({label}: AisleScan): string | null {
  if (
    !label?.brand ||
    normalizeSearchText(label.name).includes(normalizeSearchText(label.brand))
  ) {
    return label?.name ?? null;
  }
  return `${label.brand} ${label.name}`;
}
