import type {Offer} from '@cartpenny/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../context/RuntimeContext';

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
