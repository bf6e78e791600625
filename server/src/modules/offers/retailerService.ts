import {ApiError} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {listRetailers} from './offerRepository';

export async function isRetailerMissing(
  database: Database,
  retailerId: string | null,
): Promise<boolean> {
  return (
    retailerId !== null &&
    !(await listRetailers(database)).some(({id}) => id === retailerId)
  );
}

export async function assertRetailerExists(
  database: Database,
  {retailerId}: {retailerId: string | null},
): Promise<void> {
  if (await isRetailerMissing(database, retailerId)) {
    throw new ApiError(
      422,
      'retailer_not_found',
      `retailerId ${retailerId} does not exist`,
    );
  }
}
