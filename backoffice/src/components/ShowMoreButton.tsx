import {Button} from '@mui/material';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';

export default function ShowMoreButton({
  query,
}: {
  query: UseInfiniteQueryResult;
}): ReactNode {
  return (
    query.hasNextPage && (
      <Button
        fullWidth
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}>
        {query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show more'}
      </Button>
    )
  );
}
