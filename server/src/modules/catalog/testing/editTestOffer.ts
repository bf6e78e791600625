import type {OfferInput} from '@cartpenny/domain';
import type {TestUser} from '../../../../../dev/testing';

export async function editTestOffer(
  {api}: TestUser,
  {id}: {id: string},
  changes: Partial<OfferInput>,
): Promise<void> {
  const offer = await api.catalog.getOffer({params: {id}});
  await api.catalog.updateOffer({
    params: {id},
    body: {...offer, receiptTerms: [], removedReceiptTerms: [], ...changes},
  });
}
