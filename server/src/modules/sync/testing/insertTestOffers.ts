import {DAY_MS} from '@cartpenny/domain';
import {buildOfferFields} from '../../../../../dev/seed/offerFactory';
import {createTestRetailer, type TestServer} from '../../../../../dev/testing';

/** Inserts offers that run for a year, and returns their ids. */
export async function insertTestOffers(
  server: TestServer,
  offerCount: number,
): Promise<string[]> {
  const nowMs = server.clock.now().getTime();
  const offer = {
    ...buildOfferFields(),
    retailerIds: [(await createTestRetailer(server)).id],
    startsAt: new Date(nowMs - DAY_MS),
    endsAt: new Date(nowMs + 365 * DAY_MS),
  };
  const rows = await server.database
    .insertInto('offers')
    .values(Array(offerCount).fill(offer))
    .returning('id')
    .execute();
  return rows.map(({id}) => id);
}
