import {
  isEmailDestination,
  normalizeMailbox,
  normalizePayoutDestination,
} from '@cartpenny/domain';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {calculateHmac} from '../../security/secrets';
import {forfeitBalance} from '../ledger';
import {
  listUnfingerprintedPayouts,
  saveFingerprints,
} from './destinationRepository';
import {anonymizeFinalPayouts} from './payoutRepository';

const FINGERPRINT_BATCH_SIZE = 2000;

/** The method is left out, since one address or number is one person at PayPal and at Venmo. */
export function calculateDestinationFingerprint(
  config: Config,
  input: string,
): string {
  const destination = normalizePayoutDestination(input) ?? input;
  return calculateHmac(
    config.HMAC_SECRET,
    'payout-destination',
    isEmailDestination(destination)
      ? normalizeMailbox(destination)
      : destination,
  );
}

/** Fingerprints the destinations that were stored without one, which a migration cannot do without HMAC_SECRET. */
export async function addMissingFingerprints(
  config: Config,
  database: Database,
  userId?: string,
): Promise<void> {
  for (;;) {
    const payouts = await listUnfingerprintedPayouts(
      database,
      FINGERPRINT_BATCH_SIZE,
      userId,
    );
    if (payouts.length === 0) {
      return;
    }
    await saveFingerprints(
      database,
      payouts.map(({id}) => id),
      payouts.map(({destination}) =>
        calculateDestinationFingerprint(config, destination),
      ),
    );
  }
}

/** Forfeits a deleted account's balance, and leaves only the fingerprints of its final payouts' destinations. */
export async function closeRewardAccount(
  {config, clock}: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  await addMissingFingerprints(config, transaction, userId);
  await anonymizeFinalPayouts(transaction, userId);
  await forfeitBalance(transaction, userId, clock.now());
}
