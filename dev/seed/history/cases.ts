import type {TicketLink} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {deleteAccount} from '../../../server/src/modules/accounts';
import type {StoredUser} from '../../../server/src/modules/auth';
import {
  grantGoodwill,
  reverseCredit,
} from '../../../server/src/modules/corrections/creditCorrectionService';
import {changeSuspension} from '../../../server/src/modules/corrections/suspensionChangeService';
import {listEntries} from '../../../server/src/modules/ledger';
import {addShopperNote} from '../../../server/src/modules/shoppers/noteService';
import {replyToTicket} from '../../../server/src/modules/tickets/inboxService';
import {createTicket} from '../../../server/src/modules/tickets/ticketCreationService';
import {createPastContext, type HistoryContext} from './historyContext';
import {insertPastPayout} from './payouts';
import {createShopper} from './shoppers';
import {
  insertApprovedTrip,
  planTrip,
  renderTripImage,
  submitTrip,
} from './trips';

async function openTicket(
  context: HistoryContext,
  user: StoredUser,
  message: string,
  link: TicketLink = {},
): Promise<string> {
  const id = randomUUID();
  await createTicket(
    context,
    {user, ipAddress: '127.0.0.1'},
    {id, contactEmail: user.email, message, ...link},
  );
  return id;
}

async function reverseLatestCredit(
  context: HistoryContext,
  userId: string,
  reason: string,
): Promise<void> {
  const entries = await listEntries(context.database, userId, undefined, 2);
  await reverseCredit(
    context,
    context.staff.support,
    entries.find(({amountCents}) => amountCents > 0)!.id,
    reason,
  );
}

/** Three accounts share a destination, and a mailbox or a photo. One is suspended, and one waits for an admin. */
export async function seedFraudCase(context: HistoryContext): Promise<void> {
  const sharedTrip = planTrip(context, 9, 9002);
  const image = await renderTripImage(sharedTrip);
  const activatedIds = new Set(sharedTrip.offers.map(({id}) => id));
  const cashOut = async (
    name: string,
    ageDays: number,
    hasSharedPhoto: boolean,
  ): Promise<{user: StoredUser; payoutId?: string}> => {
    const user = await createShopper(context, name, 40 + ageDays);
    for (const tripAgeDays of [30 + ageDays, 10 + ageDays]) {
      await insertApprovedTrip(
        planTrip(context, tripAgeDays, 9100 + tripAgeDays, activatedIds),
        user.id,
      );
    }
    if (hasSharedPhoto) {
      await insertApprovedTrip(sharedTrip, user.id, {image});
    }
    return {
      user,
      payoutId: await insertPastPayout(
        createPastContext(context, ageDays),
        user.id,
        'rick.dalton@example.com',
      ),
    };
  };
  await cashOut('rick.dalton', 6, true);
  const {user: suspendedUser} = await cashOut('rick.dalton+deals', 4, false);
  const {user, payoutId} = await cashOut('carla.voss', 1, true);
  await openTicket(
    createPastContext(context, 0.6),
    user,
    'Why is my cash-out on hold? I need it today.',
    {payoutId},
  );

  const pastContext = createPastContext(context, 3);
  const userId = suspendedUser.id;
  const {admin} = context.staff;
  await reverseLatestCredit(
    pastContext,
    userId,
    'This cash back was earned on a second account.',
  );
  await changeSuspension(pastContext, admin, {
    id: randomUUID(),
    userId,
    kind: 'suspension',
    reason: 'One person may have only one account.',
  });
  await addShopperNote(pastContext, {
    id: randomUUID(),
    userId,
    authorId: admin.id,
    text: 'Second account on one mailbox, with the same PayPal address.',
  });
}

export async function seedSupportCases(
  context: HistoryContext,
  shoppers: StoredUser[],
): Promise<void> {
  const [complainant, returner, leaver] = shoppers.slice(-8) as [
    StoredUser,
    StoredUser,
    StoredUser,
  ];
  const {support} = context.staff;
  const ticketId = await openTicket(
    createPastContext(context, 5.2),
    complainant,
    'My last receipt took most of a day to be approved.',
  );
  const replyContext = createPastContext(context, 5);
  await replyToTicket(replyContext, support.id, ticketId, {
    id: randomUUID(),
    message: "Sorry about the wait. We've added $2.00 to your balance.",
  });
  await grantGoodwill(replyContext, support, complainant.id, {
    amountCents: 200,
    reason: 'Sorry that your receipt took so long.',
    idempotencyKey: randomUUID(),
  });
  await reverseLatestCredit(
    createPastContext(context, 6),
    returner.id,
    'This item was returned to the store.',
  );
  await deleteAccount(createPastContext(context, 4), leaver.id);
}

export async function seedReviewQueue(context: HistoryContext): Promise<void> {
  for (const [index, name] of ['nina.larsen', 'omar.haddad'].entries()) {
    const user = await createShopper(context, name, 1);
    const receiptId = await submitTrip(
      planTrip(context, 0.12 - index * 0.1, 9200 + index),
      user.id,
    );
    if (index === 0) {
      await openTicket(context, user, 'How long does a first receipt take?', {
        receiptId,
      });
    }
  }
}
