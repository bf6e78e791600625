import {createTestCredit} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {requestTestPayout} from './requestTestPayout';

const createUnclaimedPayout: AccessFixtures[string] = async (server, owner) => {
  await createTestCredit(server, owner, 500);
  server.payPal.outcome = 'unclaimed';
  const payout = await requestTestPayout(owner, 500);
  await server.runJobs();
  return {params: {payoutId: payout.id}};
};

export const accessFixtures: AccessFixtures = {
  getPayout: createUnclaimedPayout,
  cancelPayout: createUnclaimedPayout,
};
