import {
  ApiError,
  createNotFoundError,
  type CatalogOfferDetail,
  type OfferInput,
  type OfferUpdate,
} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {isOfferImage} from '../offers';
import {
  applyChange,
  assertRetailersUsable,
  FieldError,
  type CatalogChange,
} from './catalogChange';
import {
  deleteReceiptIdentifiers,
  detachUpload,
  findCatalogOffer,
  findOfferIds,
  insertReceiptIdentifiers,
  listReceiptIdentifiers,
  lockCatalogOffer,
} from './catalogOfferRepository';
import {insertRecord, updateRecord, type RecordId} from './catalogRepository';
import {createOfferKey} from './importKeys';

export function createTypeChangeError(): FieldError {
  return new FieldError(
    'cashBack',
    'Shoppers have activated this offer, so its type cannot change. End it and create another',
  );
}

export async function getOfferDetail(
  {database, clock}: DatabaseContext,
  id: string,
): Promise<CatalogOfferDetail> {
  const offer = await findCatalogOffer(database, id, clock.now());
  if (!offer) {
    throw createNotFoundError('offer', id);
  }
  return {...offer, receiptTerms: await listReceiptIdentifiers(database, id)};
}

/** An offer's image is public, so it must be the admin's own upload and never a shopper's photo. */
async function attachReferences(
  transaction: Database,
  staffUserId: string,
  {imageKey, retailerIds, regions, receiptTerms}: OfferInput,
): Promise<void> {
  await assertRetailersUsable(transaction, 'retailerIds', retailerIds, regions);
  await assertRetailersUsable(transaction, 'receiptTerms', [
    ...new Set(receiptTerms.map(({retailerId}) => retailerId)),
  ]);
  if (
    imageKey &&
    !(await isOfferImage(transaction, imageKey)) &&
    !(await detachUpload(transaction, imageKey, staffUserId))
  ) {
    throw new FieldError('imageKey', 'Upload the image again');
  }
}

function getAuditDetails({
  amountCents,
  minQuantity,
  maxPerUser,
  startsAt,
  endsAt,
}: OfferInput): Record<string, unknown> {
  return {amountCents, minQuantity, maxPerUser, startsAt, endsAt};
}

export function createOffer(
  context: DatabaseContext,
  change: CatalogChange,
  input: OfferInput,
): Promise<RecordId> {
  const {receiptTerms, ...columns} = input;
  return applyChange(
    context,
    {...change, resourceName: 'offer', details: getAuditDetails(input)},
    async transaction => {
      await attachReferences(transaction, change.staffUserId, input);
      const importKey = createOfferKey(input);
      const isKeyUsed = (await findOfferIds(transaction, [importKey])).size > 0;
      const {id} = await insertRecord(transaction, 'offers', {
        ...columns,
        importKey: isKeyUsed ? null : importKey,
      });
      await insertReceiptIdentifiers(
        transaction,
        receiptTerms.map(identifier => ({...identifier, offerId: id})),
      );
      return {id};
    },
  );
}

export function updateOffer(
  context: DatabaseContext,
  change: Required<CatalogChange>,
  update: OfferUpdate,
): Promise<RecordId> {
  const {revision, receiptTerms, removedReceiptTerms, ...columns} = update;
  const offerId = change.id;
  return applyChange(
    context,
    {...change, resourceName: 'offer', details: getAuditDetails(update)},
    async transaction => {
      await attachReferences(transaction, change.staffUserId, update);
      const offer = await lockCatalogOffer(
        transaction,
        offerId,
        context.clock.now(),
      );
      if (!offer) {
        return undefined;
      }
      if (offer.revision !== revision) {
        throw new ApiError(
          409,
          'offer_changed',
          'Someone changed this offer after you opened it. Open it again to see their changes.',
        );
      }
      if (offer.cashBack !== update.cashBack && offer.activationCount > 0) {
        throw createTypeChangeError();
      }
      await deleteReceiptIdentifiers(
        transaction,
        removedReceiptTerms.map(identifier => ({...identifier, offerId})),
      );
      await insertReceiptIdentifiers(
        transaction,
        receiptTerms.map(identifier => ({...identifier, offerId})),
      );
      return updateRecord(transaction, 'offers', offerId, {
        ...columns,
        ...(update.endsAt !== offer.endsAt && {isEndedEarly: false}),
      });
    },
  );
}

/** Removes the offer from the feed. Purchases up to today can still be claimed. */
export function endOffer(
  context: DatabaseContext,
  change: Required<CatalogChange>,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'offer', verb: 'end'},
    async transaction => {
      const now = context.clock.now();
      const offer = await lockCatalogOffer(transaction, change.id, now);
      if (!offer || offer.phase === 'ended') {
        return offer;
      }
      // `endsAt` is inclusive.
      const endsAt = new Date(now.getTime() - 1);
      return updateRecord(transaction, 'offers', offer.id, {
        startsAt: offer.phase === 'scheduled' ? endsAt : offer.startsAt,
        endsAt,
        isEndedEarly: true,
      });
    },
  );
}
