import {CLEARING_PERIOD_MS} from '@cartpenny/domain';
import {insertApprovedReceipt} from '../seed/insertApprovedReceipt';
import type {DevServer} from '../server/startDevServer';
import {createTestOffer} from './factories';

/** Credits `amountCents` from a new offer and an approved receipt. Returns the receipt's id. */
export async function createTestCredit(
  server: DevServer,
  user: {id: string},
  amountCents: number,
  state: 'available' | 'pending' = 'available',
): Promise<string> {
  const offer = await createTestOffer(server, {amountCents});
  return insertApprovedReceipt(server.context, {
    userId: user.id,
    retailerId: offer.retailerIds[0]!,
    totalCents: amountCents + 2000,
    approvedAt: new Date(
      server.clock.now().getTime() -
        (state === 'available' ? CLEARING_PERIOD_MS : 0),
    ),
    offers: [offer],
  });
}
