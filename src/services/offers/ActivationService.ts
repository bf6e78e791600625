import {
  routeTable,
  type Activation,
  type ActivationOperation,
  type Offer,
  type OperationResult,
  type RouteResponse,
  type RouteTable,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit/object/omit';
import {Emitter} from '../../utils/emitter';
import {generateId} from '../../utils/generateId';
import type {AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';
import {OutboxQueue} from '../sync/OutboxQueue';
import type {OutboxEntry} from '../sync/OutboxRepository';

export const ACTIVATION_QUEUE_NAME = 'activation-queue';
const CACHE_KEY = 'activations';
const CARD_FIELDS = ['title', 'amountCents', 'minQuantity'] as const;

/** A queued activation carries its offer, which can leave the feed before the server confirms it. */
type QueuedActivation = ActivationOperation & {offer: Offer};

export interface LocalActivation extends Activation {
  /** True until the server confirms the activation. */
  isWaiting: boolean;
}

export type RefusedActivation = Pick<OutboxEntry, 'description' | 'errorCode'>;

interface ActivationSnapshot {
  activations: LocalActivation[];
  offers: Offer[];
}

function describeActivation({title}: Offer): string {
  return `Activate ${title}`;
}

function createWaitingActivation({
  offer,
  activatedAt,
}: QueuedActivation): LocalActivation {
  return {
    offerId: offer.id,
    activatedAt,
    amountCents: offer.amountCents,
    redeemedCount: 0,
    couponCode: null,
    isWaiting: true,
  };
}

export class ActivationService {
  readonly snapshots = new Emitter<ActivationSnapshot>();
  readonly refusals = new Emitter<RefusedActivation>();
  /** Emits an offer that was activated with other terms than the device showed, because its feed was out of date. */
  readonly termChanges = new Emitter<Offer>();
  private readonly queue: OutboxQueue<
    QueuedActivation,
    RouteResponse<RouteTable['offers']['activateOffers']>
  >;
  private confirmedBatchCount = 0;

  constructor(private readonly services: AccountServices) {
    this.queue = new OutboxQueue(services, {
      name: ACTIVATION_QUEUE_NAME,
      sendBatch: operations =>
        services.api.offers.activateOffers({
          body: {
            operations: operations.map(operation => omit(operation, ['offer'])),
          },
        }),
      applyRetry: transaction => this.publishSnapshot(transaction),
      applyBatch: async (transaction, {operations, results, response}) => {
        if (response) {
          this.confirmedBatchCount++;
          await services.cache.writeValue(CACHE_KEY, response, transaction);
        }
        await this.publishSnapshot(transaction);
        transaction.onCommit(() =>
          this.publishOutcomes(operations, results, response?.offers ?? []),
        );
      },
    });
  }

  loadActivations(): Promise<void> {
    return this.services.database.runTransaction(transaction =>
      this.publishSnapshot(transaction),
    );
  }

  async refreshActivations(): Promise<void> {
    const {api, cache, database} = this.services;
    const batchCountAtRequest = this.confirmedBatchCount;
    const response = await api.offers.listActivations();
    await database.runTransaction(async transaction => {
      // A batch confirmed meanwhile has saved a list that can be newer than this one.
      if (batchCountAtRequest === this.confirmedBatchCount) {
        await cache.writeValue(CACHE_KEY, response, transaction);
        await this.publishSnapshot(transaction);
      }
    });
  }

  activateOffers(offers: Offer[]): Promise<void> {
    const {clock, locale} = this.services.device;
    const activatedAt = clock.now().toISOString();
    const timeZone = locale.getTimeZone();
    return this.services.database.runTransaction(async transaction => {
      await this.queue.enqueueOperations(
        transaction,
        offers.map(offer => ({
          operation: {
            id: generateId(),
            offerId: offer.id,
            activatedAt,
            timeZone,
            offer,
          },
          description: describeActivation(offer),
        })),
      );
      await this.publishSnapshot(transaction);
    });
  }

  private publishOutcomes(
    operations: QueuedActivation[],
    results: OperationResult[],
    confirmedOffers: Offer[],
  ): void {
    for (const {id, offer} of operations) {
      const error = results.find(result => result.id === id)?.error;
      const confirmed = confirmedOffers.find(other => other.id === offer.id);
      if (error) {
        const description = describeActivation(offer);
        this.refusals.emit({description, errorCode: error.code});
      } else if (
        confirmed &&
        CARD_FIELDS.some(field => confirmed[field] !== offer[field])
      ) {
        this.termChanges.emit(confirmed);
      }
    }
  }

  private async publishSnapshot(transaction: Transaction): Promise<void> {
    const confirmed = await this.services.cache.readValue(
      CACHE_KEY,
      routeTable.offers.listActivations.response,
      transaction,
    );
    const {activations = [], offers = []} = confirmed ?? {};
    const confirmedIds = new Set(activations.map(({offerId}) => offerId));
    const waitingOperations = (
      await this.queue.listWaitingOperations(transaction)
    ).filter(({offerId}) => !confirmedIds.has(offerId));
    transaction.onCommit(() =>
      this.snapshots.emit({
        activations: [
          ...waitingOperations.map(createWaitingActivation),
          ...activations.map(activation => ({...activation, isWaiting: false})),
        ],
        offers: [...waitingOperations.map(({offer}) => offer), ...offers],
      }),
    );
  }
}
