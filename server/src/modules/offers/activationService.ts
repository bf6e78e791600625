import {
  ApiError,
  clampActivationTime,
  createNotFoundError,
  findActivationRefusal,
  mergeOfferVersions,
  type Activation,
  type ActivationOperation,
  type Offer,
  type OperationResult,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {SessionUser, StoredUser} from '../auth';
import {
  insertActivations,
  listFullOfferIds,
  markFullOffers,
  type NewActivation,
} from './activationRepository';
import {assignMailbox} from './mailboxService';
import {lockLimitedOffers} from './offerRepository';
import {getMinClaimableEndsAt, listShopperOffers} from './shopperOffers';
import {findVersionsByOfferId, type OfferVersion} from './versionRepository';

export interface ActivatedOffers {
  activations: Activation[];
  /** As the user activated them. */
  offers: Offer[];
}

export async function listActivatedOffers(
  {database, clock}: ServerContext,
  user: StoredUser,
): Promise<ActivatedOffers> {
  const offers = await listShopperOffers(
    database,
    user.id,
    getMinClaimableEndsAt(clock.now()),
  );
  return {activations: offers.map(({activation}) => activation), offers};
}

/** An activation that was queued offline gets the version that was current at its time. */
function createActivation(
  user: SessionUser,
  {offerId, activatedAt: claimedAt, timeZone}: ActivationOperation,
  versions: OfferVersion[] | undefined,
  now: Date,
): NewActivation | ApiError {
  if (!versions) {
    return createNotFoundError('offer', offerId);
  }
  const activatedAt = clampActivationTime(
    new Date(claimedAt),
    new Date(user.previousContactAt),
    new Date(versions.map(({startsAt}) => startsAt).sort()[0]!),
    now,
  );
  const versionIndex = versions.findLastIndex(
    ({editedAt}, index) =>
      index === 0 || editedAt === null || new Date(editedAt) <= activatedAt,
  );
  const terms = mergeOfferVersions(
    versions[versionIndex]!,
    versions.slice(versionIndex + 1),
  );
  const refusal = findActivationRefusal(
    terms,
    user.region,
    activatedAt,
    timeZone,
  );
  if (refusal) {
    const message = `offer ${offerId} cannot be activated in region ${user.region} at ${activatedAt.toISOString()}`;
    return new ApiError(422, refusal, message);
  }
  return {
    userId: user.id,
    offerId,
    offerVersion: terms.version,
    amountCents: terms.amountCents,
    activatedAt,
    receivedAt: now,
  };
}

/** Inserts the activations that `maxActivationCount` allows, and returns the offer ids of the others. */
async function insertWithinLimits(
  transaction: Database,
  activations: NewActivation[],
): Promise<string[]> {
  const limitedIds = await lockLimitedOffers(
    transaction,
    'maxActivationCount',
    activations.map(({offerId}) => offerId),
  );
  if (limitedIds.length === 0) {
    await insertActivations(transaction, activations);
    return [];
  }
  const fullIds = await listFullOfferIds(transaction, limitedIds);
  await insertActivations(
    transaction,
    activations.filter(({offerId}) => !fullIds.includes(offerId)),
  );
  await markFullOffers(transaction, limitedIds);
  return fullIds;
}

export async function activateOffers(
  context: ServerContext,
  user: SessionUser,
  operations: ActivationOperation[],
): Promise<ActivatedOffers & {results: OperationResult[]}> {
  const {config, database, clock} = context;
  const now = clock.now();
  const versionsByOfferId = await findVersionsByOfferId(
    database,
    operations.map(({offerId}) => offerId),
  );
  const refusalsByOfferId = new Map<string, ApiError>();
  const newActivations: NewActivation[] = [];
  for (const operation of operations) {
    const versions = versionsByOfferId[operation.offerId];
    const result = createActivation(user, operation, versions, now);
    if (result instanceof ApiError) {
      refusalsByOfferId.set(operation.offerId, result);
    } else {
      newActivations.push(result);
    }
  }
  const fullIds = await database.transaction().execute(async transaction => {
    await assignMailbox(config, transaction, user);
    return insertWithinLimits(transaction, newActivations);
  });
  for (const offerId of fullIds) {
    const message = `offer ${offerId} has reached its maxActivationCount`;
    refusalsByOfferId.set(offerId, new ApiError(422, 'offer_full', message));
  }

  const activatedOffers = await listActivatedOffers(context, user);
  // Replaying an applied activation succeeds even if the offer has since ended or filled.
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
