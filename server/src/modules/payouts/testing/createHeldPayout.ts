import {
  createTestCredit,
  type TestServer,
  type TestUser,
} from '../../../../../dev/testing';
import {updatePayout} from '../payoutRepository';
import {requestTestPayout} from './requestTestPayout';

/** Returns the id of a funded payout that is held as `over_amount`, whatever the settings. */
export async function createHeldPayout(
  server: TestServer,
  user: TestUser,
): Promise<string> {
  await createTestCredit(server, user, 500);
  const {id} = await requestTestPayout(user, 500);
  await updatePayout(server.database, id, {
    isHeld: true,
    holdReasons: ['over_amount'],
    nextAttemptAt: null,
  });
  return id;
}
