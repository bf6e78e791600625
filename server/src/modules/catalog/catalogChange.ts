import {ApiError, createNotFoundError} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {recordAuditEntry} from '../audit';
import {isCatalogImage, listRetailers} from '../offers';
import {
  detachUpload,
  isUniqueViolation,
  lockRetailers,
  type RecordId,
} from './catalogRepository';
import {findRegionMismatch} from './retailerIndex';

/** A refusal that a form shows beside `field`, and the importer reports in that field's column. */
export class FieldError extends ApiError {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(422, 'invalid_field', message, {field});
  }
}

export interface CatalogChange {
  staffUserId: string;
  /** Undefined for a new record. */
  id?: string;
}

interface AuditedChange extends CatalogChange {
  resourceName: 'offer' | 'retailer' | 'store' | 'deal';
  /** Defaults to `create` or `update`, according to `id`. */
  verb?: 'end' | 'delete';
  details?: Record<string, unknown>;
}

/** Runs `writeRecord`, which resolves undefined for a missing record, and records it in the audit log. */
export function applyChange(
  {database, clock}: DatabaseContext,
  {staffUserId, id, resourceName, verb, details}: AuditedChange,
  writeRecord: (transaction: Database) => Promise<RecordId | undefined>,
): Promise<RecordId> {
  return database.transaction().execute(async transaction => {
    const record = await writeRecord(transaction);
    if (!record) {
      throw createNotFoundError(resourceName, String(id));
    }
    await recordAuditEntry(transaction, {
      staffUserId,
      action: `${resourceName}.${verb ?? (id ? 'update' : 'create')}`,
      subjectId: record.id,
      details,
      createdAt: clock.now(),
    });
    return record;
  });
}

/** Throws a FieldError unless each retailer exists and operates in one of `regions`. */
export async function assertRetailersUsable(
  transaction: Database,
  field: string,
  retailerIds: string[],
  regions?: string[],
): Promise<void> {
  await lockRetailers(transaction, 'share');
  const retailers = (await listRetailers(transaction)).filter(({id}) =>
    retailerIds.includes(id),
  );
  const message =
    retailers.length < retailerIds.length
      ? 'A chosen retailer no longer exists'
      : regions && findRegionMismatch(retailers, regions);
  if (message) {
    throw new FieldError(field, message);
  }
}

/** A catalog image is public, so it must be the admin's own upload and never a shopper's photo. */
export async function attachImage(
  transaction: Database,
  staffUserId: string,
  field: string,
  key: string | null | undefined,
): Promise<void> {
  if (
    key &&
    !(await isCatalogImage(transaction, key)) &&
    !(await detachUpload(transaction, key, staffUserId))
  ) {
    throw new FieldError(field, 'Upload the image again');
  }
}

export function createDuplicateHandler(
  field: string,
  message: string,
): (error: unknown) => never {
  return error => {
    throw isUniqueViolation(error) ? new FieldError(field, message) : error;
  };
}
