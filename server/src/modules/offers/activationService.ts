import {
  ApiError,
  clampActivationTime,
  createNotFoundError,
  DAY_MS,
  findActivationRefusal,
  RECEIPT_WINDOW_DAYS,
  type Activation,
  type ActivationOperation,
  type Offer,
  type OperationResult,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {SessionUser, StoredUser} from '../auth';
import {
  insertActivations,
  listActivations,
  type NewActivation,
} from './activationRepository';
import {findOffers} from './offerRepository';

/** An ended offer stays claimable for the receipt window. The extra days cover calendar days in any time zone. */
const CLAIM_PERIOD_MS = (RECEIPT_WINDOW_DAYS + 2) * DAY_MS;

export interface ActivatedOffers {
  activations: Activation[];
  offers: Offer[];
}

export async function listActivatedOffers(
  {database, clock}: ServerContext,
  user: StoredUser,
): Promise<ActivatedOffers> {
  const activations = await listActivations(
    database,
    user,
    new Date(clock.now().getTime() - CLAIM_PERIOD_MS),
  );
  return {
    activations,
    offers: await findOffers(
      database,
      activations.map(({offerId}) => offerId),
    ),
  };
}

export async function activateOffers(
  context: ServerContext,
  user: SessionUser,
  operations: ActivationOperation[],
): Promise<ActivatedOffers & {results: OperationResult[]}> {
  const now = context.clock.now();
  const offers = await findOffers(
    context.database,
    operations.map(({offerId}) => offerId),
  );
  const offersById = new Map(offers.map(offer => [offer.id, offer]));
  const refusalsByOfferId = new Map<string, ApiError>();
  const newActivations: NewActivation[] = [];

  for (const {offerId, activatedAt: claimedAt} of operations) {
    const offer = offersById.get(offerId);
    if (!offer) {
      refusalsByOfferId.set(offerId, createNotFoundError('offer', offerId));
      continue;
    }
    const activatedAt = clampActivationTime(
      new Date(claimedAt),
      new Date(user.previousContactAt),
      new Date(offer.startsAt),
      now,
    );
    const refusal = findActivationRefusal(offer, user.region, activatedAt);
    if (refusal) {
      const message = `offer ${offerId} cannot be activated in region ${user.region} at ${activatedAt.toISOString()}`;
      refusalsByOfferId.set(offerId, new ApiError(422, refusal, message));
    } else {
      newActivations.push({
        userId: user.id,
        offerId,
        amountCents: offer.amountCents,
        activatedAt,
        receivedAt: now,
      });
    }
  }
  await insertActivations(context.database, newActivations);

  const activatedOffers = await listActivatedOffers(context, user);
  // Replaying an applied activation succeeds even if the offer has since ended.
  activatedOffers.activations.forEach(({offerId}) =>
    refusalsByOfferId.delete(offerId),
  );
  return {
    ...activatedOffers,
    results: operations.map(({id, offerId}) => ({
      id,
      error: refusalsByOfferId.get(offerId)?.toJSON() ?? null,
    })),
  };
}
