import {
  ApiError,
  type DealInput,
  type RetailerInput,
  type SaveOptions,
  type StoreInput,
} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {listRetailers} from '../offers';
import {
  applyChange,
  assertRetailersUsable,
  attachImage,
  createDuplicateHandler,
  FieldError,
  type CatalogChange,
} from './catalogChange';
import {
  deleteRecord,
  findStoredRetailers,
  insertRecord,
  isRetailerReferenced,
  lockRetailers,
  lockStore,
  updateRecord,
  type RecordId,
} from './catalogRepository';
import {DEAL_RULES} from './duplicates/dealRules';
import {assertNoDuplicate, createWarningError} from './duplicates/saveWarnings';
import {STORE_RULES} from './duplicates/storeRules';
import {createStoreKey, getIdentityUpdate} from './importKeys';
import {
  describeDeal,
  describeRemovedRegions,
  describeStore,
} from './recordDescriptions';
import {RetailerIndex} from './retailerIndex';

async function assertRegionsKept(
  transaction: Database,
  id: string,
  retailer: RetailerInput,
): Promise<void> {
  const [stored] = await findStoredRetailers(transaction, [id]);
  const message = stored && describeRemovedRegions(stored, retailer);
  if (message) {
    throw createWarningError(message);
  }
}

export function saveRetailer(
  context: DatabaseContext,
  change: CatalogChange,
  {shouldWarn, ...retailer}: RetailerInput & SaveOptions,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'retailer'},
    async transaction => {
      await lockRetailers(transaction, 'share row exclusive');
      const otherRetailers = (await listRetailers(transaction)).filter(
        ({id}) => id !== change.id,
      );
      const conflict = new RetailerIndex(otherRetailers).findNameConflict(
        retailer,
      );
      if (conflict) {
        throw new FieldError(conflict.field, conflict.message);
      }
      await attachImage(
        transaction,
        change.staffUserId,
        'logoKey',
        retailer.logoKey,
      );
      if (shouldWarn && change.id) {
        await assertRegionsKept(transaction, change.id, retailer);
      }
      return change.id
        ? updateRecord(transaction, 'retailers', change.id, retailer)
        : insertRecord(transaction, 'retailers', retailer);
    },
  );
}

export function deleteRetailer(
  context: DatabaseContext,
  change: Required<CatalogChange>,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'retailer', verb: 'delete'},
    async transaction => {
      await lockRetailers(transaction, 'share row exclusive');
      if (await isRetailerReferenced(transaction, change.id)) {
        throw new ApiError(
          409,
          'retailer_in_use',
          'A retailer that an offer or a receipt names cannot be deleted.',
        );
      }
      return deleteRecord(transaction, 'retailers', change.id);
    },
  );
}

async function writeStore(
  transaction: Database,
  id: string | undefined,
  store: StoreInput,
): Promise<RecordId | undefined> {
  if (!id) {
    return insertRecord(transaction, 'stores', {
      ...store,
      externalId: store.externalId ?? '',
      importKey: createStoreKey(store),
    });
  }
  const stored = await lockStore(transaction, id);
  return (
    stored &&
    updateRecord(transaction, 'stores', id, {
      ...store,
      ...getIdentityUpdate(store, stored, createStoreKey),
    })
  );
}

export function saveStore(
  context: DatabaseContext,
  change: CatalogChange,
  {shouldWarn, ...store}: StoreInput & SaveOptions,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'store'},
    async transaction => {
      await assertRetailersUsable(
        transaction,
        'retailerId',
        [store.retailerId],
        [store.region],
      );
      const record = await writeStore(transaction, change.id, store);
      if (record && shouldWarn) {
        await assertNoDuplicate(transaction, STORE_RULES, describeStore, {
          ...store,
          ...record,
        });
      }
      return record;
    },
  ).catch(
    store.externalId || change.id
      ? createDuplicateHandler(
          'externalId',
          'This retailer already has a store with this number',
        )
      : createDuplicateHandler(
          'address',
          'This retailer already has a store that was added at this address',
        ),
  );
}

export function deleteStore(
  context: DatabaseContext,
  change: Required<CatalogChange>,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'store', verb: 'delete'},
    transaction => deleteRecord(transaction, 'stores', change.id),
  );
}

export function saveDeal(
  context: DatabaseContext,
  change: CatalogChange,
  {shouldWarn, ...deal}: DealInput & SaveOptions,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'deal'},
    async transaction => {
      await assertRetailersUsable(transaction, 'retailerId', [deal.retailerId]);
      await attachImage(
        transaction,
        change.staffUserId,
        'imageKey',
        deal.imageKey,
      );
      const record = await (change.id
        ? updateRecord(transaction, 'circularDeals', change.id, deal)
        : insertRecord(transaction, 'circularDeals', deal));
      if (record && shouldWarn) {
        await assertNoDuplicate(transaction, DEAL_RULES, describeDeal, {
          ...deal,
          ...record,
        });
      }
      return record;
    },
  ).catch(
    createDuplicateHandler(
      'title',
      "This product is already in the retailer's circular for that week",
    ),
  );
}

export function deleteDeal(
  context: DatabaseContext,
  change: Required<CatalogChange>,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'deal', verb: 'delete'},
    transaction => deleteRecord(transaction, 'circularDeals', change.id),
  );
}
