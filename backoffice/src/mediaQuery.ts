import {queryOptions, type UseQueryOptions} from '@tanstack/react-query';
import {api} from './api';
import {queryClient} from './queryClient';

const MEDIA_QUERY_KEY = 'media';

queryClient.getQueryCache().subscribe(({type, query}) => {
  if (
    type === 'removed' &&
    query.queryKey[0] === MEDIA_QUERY_KEY &&
    query.state.data
  ) {
    URL.revokeObjectURL(query.state.data);
  }
});

/** A query for the object URL of an uploaded image, since `<img>` cannot send the bearer token. */
export function createMediaQuery(key: string): UseQueryOptions<string> {
  return queryOptions<string>({
    queryKey: [MEDIA_QUERY_KEY, key],
    queryFn: async () =>
      URL.createObjectURL(
        new Blob([await api.media.getImage({params: {key}})], {
          type: 'image/jpeg',
        }),
      ),
    staleTime: Infinity,
  });
}
