import type {TestServer} from '../../../../../dev/testing';
import {checkLedgerInvariants} from '../ledgerInvariants';

export async function expectValidLedger({database}: TestServer): Promise<void> {
  expect(
    (await checkLedgerInvariants(database)).filter(
      ({violatingIds}) => violatingIds.length > 0,
    ),
  ).toEqual([]);
}
