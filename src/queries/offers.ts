import type {Offer} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import {ACTIVATION_QUEUE_NAME} from '../services/offers/ActivationService';
import type {OutboxEntry} from '../services/sync/OutboxRepository';

export function useOfferQuery(
  offerId: string,
  {enabled}: {enabled: boolean},
): UseQueryResult<Offer> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['offer', offerId],
    queryFn: () => api.offers.getOffer({params: {offerId}}),
    enabled,
  });
}

export function useRefusedActivations(): OutboxEntry[] {
  const {outbox} = useServices();
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const {data: entries = []} = useQuery({
    queryKey: ['refusedEntries', refusedCount],
    queryFn: () => outbox.listEntries(refusedCount),
    enabled: refusedCount > 0,
    networkMode: 'always',
    gcTime: 0,
  });
  return entries.filter(
    ({queueName, errorCode}) =>
      queueName === ACTIVATION_QUEUE_NAME && errorCode !== null,
  );
}
