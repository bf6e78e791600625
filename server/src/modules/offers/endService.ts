import {RECEIPT_WINDOW_DAYS} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {defineJob, type JobHandler} from '../../jobs/job';
import {createNotification} from '../notifications';
import {markEndNotified, saveOfferEnd} from './endRepository';

const NOTIFICATION_BATCH_SIZE = 200;

interface OfferEnd {
  offerId: string;
  endedAt: string;
}

const notifyActivatorsJob = defineJob<OfferEnd>('notify_offer_activators');

/** Removes an offer from the feed and tells its activators, whose purchases up to today still count. Returns false if it had already ended. */
export async function endOfferEarly(
  transaction: Database,
  offerId: string,
  now: Date,
): Promise<boolean> {
  const isEnded = await saveOfferEnd(transaction, offerId, now);
  if (isEnded) {
    await notifyActivatorsJob.enqueue(transaction, {
      offerId,
      endedAt: now.toISOString(),
    });
  }
  return isEnded;
}

/** Notifies one batch and enqueues the next, so that a popular offer does not occupy the worker. */
function notifyActivators(
  {database, clock}: ServerContext,
  {offerId, endedAt}: OfferEnd,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const activations = await markEndNotified(
      transaction,
      offerId,
      endedAt,
      NOTIFICATION_BATCH_SIZE,
    );
    for (const {userId, title, cashBack} of activations) {
      await createNotification(transaction, {
        userId,
        title: 'An offer ended early',
        body: cashBack
          ? `${title}: purchases made through today still count. Send your receipt within ${RECEIPT_WINDOW_DAYS} days of buying.`
          : `${title}: you can use your code through today.`,
        url: `cartpenny://offers/${offerId}`,
        deliverAt: clock.now(),
      });
    }
    if (activations.length > 0) {
      await notifyActivatorsJob.enqueue(transaction, {offerId, endedAt});
    }
  });
}

export const offerJobHandlers: JobHandler[] = [
  notifyActivatorsJob.createHandler(notifyActivators),
];
