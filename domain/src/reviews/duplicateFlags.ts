import type {ReviewFlag} from './flagKinds';
import type {
  DuplicateBasis,
  ReviewEvidence,
  SuspectedDuplicate,
} from './staffReceipt';

const DESCRIPTION_BY_BASIS: Record<DuplicateBasis, string> = {
  order: 'Same order number',
  image: 'Same photo',
  transaction: 'Same store, time and transaction number',
  values: 'Same store, date and total',
  lines: 'Same store and nearly the same lines',
};

export function createDuplicateFlag(duplicate: SuspectedDuplicate): ReviewFlag {
  const {isSameShopper, basis, status} = duplicate;
  const isRetake = isSameShopper && basis !== 'image' && status === 'rejected';
  const source = isSameShopper
    ? 'another receipt from this shopper'
    : `a receipt from another account, ${duplicate.shopperEmail}`;
  return {
    id: `duplicate:${duplicate.id}`,
    isSerious: !isRetake,
    message: isRetake
      ? 'Another photo of this purchase was rejected.'
      : `${DESCRIPTION_BY_BASIS[basis]} as ${source}.`,
  };
}

export function listDuplicateFlags({
  duplicates,
  deletedDuplicates,
}: ReviewEvidence): ReviewFlag[] {
  return [
    ...duplicates.map(createDuplicateFlag),
    ...deletedDuplicates.map(({id, basis, isCredited}): ReviewFlag => ({
      id: `duplicate:${id}`,
      isSerious: true,
      message: `${DESCRIPTION_BY_BASIS[basis]} as a deleted receipt, which earned ${isCredited ? 'cash back' : 'nothing'}.`,
    })),
  ];
}
