import {ApiError} from '@cartpenny/domain';
import type {Database} from '../../../database/schema';
import {listRetailers} from '../../offers';
import type {RecordId} from '../catalogRepository';
import {
  formatDescription,
  mapRetailerNames,
  type RecordDescription,
  type RetailerNames,
} from '../recordDescriptions';
import {DuplicateIndex, type DuplicateRules} from './duplicateIndex';

/** A form shows `message`, and then offers to save without `shouldWarn`. */
export function createWarningError(message: string): ApiError {
  return new ApiError(409, 'confirmation_required', message);
}

/** Throws a warning if shoppers would see a record that resembles `record` beside it. */
export async function assertNoDuplicate<
  Values,
  Stored extends Values & RecordId & {isEndedEarly?: boolean},
>(
  transaction: Database,
  rules: DuplicateRules<Values, Stored>,
  describeRecord: (values: Stored, names: RetailerNames) => RecordDescription,
  record: NoInfer<Values> & RecordId,
): Promise<void> {
  const index = new DuplicateIndex(rules);
  index.extendScope(record);
  await index.loadCandidates(transaction, new Set([record.id]));
  const match = index
    .findMatches(record)
    .find(({stored}) => !stored.isEndedEarly);
  if (match) {
    const names = mapRetailerNames(await listRetailers(transaction));
    throw createWarningError(
      `This looks like ${formatDescription(describeRecord(match.stored, names))}. If you save it, shoppers see both.`,
    );
  }
}
