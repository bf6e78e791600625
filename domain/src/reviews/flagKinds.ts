import {z} from 'zod';

/** Text for the reviewer. */
export const FLAG_KIND_LABELS = {
  duplicate: 'Possible duplicate',
  not_a_purchase: 'Not a purchase',
  above_price: 'Cash back above price',
  no_extraction: 'OCR failed',
  retailer_differs: 'Store differs',
  date_differs: 'Date differs',
  total_differs: 'Total differs',
  retailer_unread: 'Store not read',
  date_unread: 'Date not read',
  total_unread: 'Total not read',
  order_unread: 'Order number not read',
  unreconciled_total: "Lines don't add up",
  delayed_activation: 'Late activation',
  region_change: 'Region changed',
} as const;
export type FlagKind = keyof typeof FLAG_KIND_LABELS;
export const flagKindSchema = z.enum(
  Object.keys(FLAG_KIND_LABELS) as FlagKind[],
);

export interface ReviewFlag {
  /** The kind, then `:` and the offer or receipt if the kind can repeat. */
  id: FlagKind | `${FlagKind}:${string}`;
  /** An approval must acknowledge each serious flag by id. */
  isSerious: boolean;
  /** Text for the reviewer. */
  message: string;
}

export function getFlagKind({id}: ReviewFlag): FlagKind {
  return id.split(':')[0] as FlagKind;
}
