import {
  ApiError,
  createNotFoundError,
  formatCents,
  type CatalogOffer,
  type CatalogOfferDetail,
  type OfferInput,
  type OfferUpdate,
  type SaveOptions,
} from '@cartpenny/domain';
import {pick} from 'es-toolkit';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {applyBudgets} from '../budgets';
import {endOfferEarly} from '../offers';
import {
  applyChange,
  assertRetailersUsable,
  attachImage,
  createDuplicateHandler,
  FieldError,
  type CatalogChange,
} from './catalogChange';
import {
  countEarlierActivations,
  deleteReceiptIdentifiers,
  findCatalogOffer,
  findStoredOffers,
  insertReceiptIdentifiers,
  listReceiptIdentifiers,
  lockCatalogOffer,
} from './catalogOfferRepository';
import {insertRecord, updateRecord, type RecordId} from './catalogRepository';
import {OFFER_RULES} from './duplicates/offerRules';
import {assertNoDuplicate} from './duplicates/saveWarnings';
import {createOfferKey, getIdentityUpdate} from './importKeys';
import {describeOffer} from './recordDescriptions';

const handleDuplicateId = createDuplicateHandler(
  'externalId',
  'Another offer has this ID',
);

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
  return {
    ...offer,
    earlierActivationCount: await countEarlierActivations(database, id),
    receiptTerms: await listReceiptIdentifiers(database, id),
  };
}

async function attachReferences(
  transaction: Database,
  staffUserId: string,
  {imageKey, retailerIds, regions, receiptTerms}: OfferInput,
): Promise<void> {
  await assertRetailersUsable(transaction, 'retailerIds', retailerIds, regions);
  await assertRetailersUsable(transaction, 'receiptTerms', [
    ...new Set(receiptTerms.map(({retailerId}) => retailerId)),
  ]);
  await attachImage(transaction, staffUserId, 'imageKey', imageKey);
}

function getAuditDetails(input: OfferInput): Record<string, unknown> {
  return pick(input, [
    'amountCents',
    'minQuantity',
    'maxPerUser',
    'startsAt',
    'endsAt',
    'reviewMode',
    'budgetCents',
    'maxActivationCount',
  ]);
}

/** Refuses a restart that the budget would end again at once. */
function assertBudgetRemains(
  offer: CatalogOffer,
  {budgetCents = offer.budgetCents}: OfferUpdate,
): void {
  const usedCents = offer.costCents + offer.inReviewCents;
  if (budgetCents !== null && usedCents >= budgetCents) {
    throw new FieldError(
      'budgetCents',
      `${formatCents(usedCents)} is spent or in review. Raise the budget to restart the offer`,
    );
  }
}

export function createOffer(
  context: DatabaseContext,
  change: CatalogChange,
  {shouldWarn, ...input}: OfferInput & SaveOptions,
): Promise<RecordId> {
  const {receiptTerms, ...columns} = input;
  return applyChange(
    context,
    {...change, resourceName: 'offer', details: getAuditDetails(input)},
    async transaction => {
      await attachReferences(transaction, change.staffUserId, input);
      const importKey = createOfferKey(input);
      const [keyHolder] = await findStoredOffers(transaction, [importKey]);
      const {id} = await insertRecord(transaction, 'offers', {
        ...columns,
        externalId: input.externalId ?? '',
        importKey: keyHolder && !input.externalId ? null : importKey,
      });
      if (shouldWarn) {
        await assertNoDuplicate(transaction, OFFER_RULES, describeOffer, {
          ...input,
          id,
        });
      }
      await insertReceiptIdentifiers(
        transaction,
        receiptTerms.map(identifier => ({...identifier, offerId: id})),
      );
      return {id};
    },
  ).catch(handleDuplicateId);
}

export function updateOffer(
  context: DatabaseContext,
  change: Required<CatalogChange>,
  {shouldWarn, ...update}: OfferUpdate & SaveOptions,
): Promise<RecordId> {
  const {revision, receiptTerms, removedReceiptTerms, ...columns} = update;
  const offerId = change.id;
  return applyChange(
    context,
    {...change, resourceName: 'offer', details: getAuditDetails(update)},
    async transaction => {
      await attachReferences(transaction, change.staffUserId, update);
      const now = context.clock.now();
      const offer = await lockCatalogOffer(transaction, offerId, now);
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
      const hasNewEnd = update.endsAt !== offer.endsAt;
      if (hasNewEnd && !offer.isEndable && new Date(update.endsAt) >= now) {
        assertBudgetRemains(offer, update);
      }
      await updateRecord(transaction, 'offers', offerId, {
        ...columns,
        ...getIdentityUpdate(update, offer, createOfferKey),
        ...(hasNewEnd && {isEndedEarly: false}),
        editedAt: now,
      });
      if (shouldWarn && (offer.isEndable || hasNewEnd)) {
        await assertNoDuplicate(transaction, OFFER_RULES, describeOffer, {
          ...update,
          id: offerId,
        });
      }
      await deleteReceiptIdentifiers(
        transaction,
        removedReceiptTerms.map(identifier => ({...identifier, offerId})),
        now,
      );
      await insertReceiptIdentifiers(
        transaction,
        receiptTerms.map(identifier => ({...identifier, offerId})),
      );
      await applyBudgets(transaction, [offerId], now);
      return offer;
    },
  ).catch(handleDuplicateId);
}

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
      if (offer) {
        await endOfferEarly(transaction, offer.id, now);
      }
      return offer;
    },
  );
}
