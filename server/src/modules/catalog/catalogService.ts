import {
  ApiError,
  type DealInput,
  type RetailerInput,
  type StoreInput,
} from '@cartpenny/domain';
import pg from 'pg';
import type {DatabaseContext} from '../../context';
import {listRetailers} from '../offers';
import {
  applyChange,
  assertRetailersUsable,
  FieldError,
  type CatalogChange,
} from './catalogChange';
import {
  deleteRecord,
  insertRecord,
  isRetailerReferenced,
  lockRetailers,
  updateRecord,
  type RecordId,
} from './catalogRepository';
import {createStoreKey} from './importKeys';
import {RetailerIndex} from './retailerIndex';

const UNIQUE_VIOLATION_CODE = '23505';

function createDuplicateHandler(
  field: string,
  message: string,
): (error: unknown) => never {
  return error => {
    throw error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION_CODE
      ? new FieldError(field, message)
      : error;
  };
}

export function saveRetailer(
  context: DatabaseContext,
  change: CatalogChange,
  retailer: RetailerInput,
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

export function saveStore(
  context: DatabaseContext,
  change: CatalogChange,
  store: StoreInput,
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
      return change.id
        ? updateRecord(transaction, 'stores', change.id, store)
        : insertRecord(transaction, 'stores', {
            ...store,
            importKey: createStoreKey(store),
          });
    },
  ).catch(
    createDuplicateHandler(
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
  deal: DealInput,
): Promise<RecordId> {
  return applyChange(
    context,
    {...change, resourceName: 'deal'},
    async transaction => {
      await assertRetailersUsable(transaction, 'retailerId', [deal.retailerId]);
      return change.id
        ? updateRecord(transaction, 'circularDeals', change.id, deal)
        : insertRecord(transaction, 'circularDeals', deal);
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
