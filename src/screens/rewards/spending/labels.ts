import type {ReceiptLine} from '@cartpenny/domain';

export const OTHER_RETAILER_NAME = 'Other store';

export function formatLineTitle({
  description,
  quantity,
}: Pick<ReceiptLine, 'description' | 'quantity'>): string {
  const name = description || 'Unnamed item';
  return quantity > 1 ? `${quantity} × ${name}` : name;
}
