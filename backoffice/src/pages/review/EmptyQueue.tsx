import DoneIcon from '@mui/icons-material/TaskAlt';
import {Button, CircularProgress, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import EmptyState from '../../components/EmptyState';
import {restoreSkippedReceipts, type QueueState} from './useReviewQueue';

export default function EmptyQueue({queue}: {queue: QueueState}): ReactElement {
  if (queue.isProvisional) {
    return <CircularProgress aria-label="Loading" sx={{mx: 'auto', my: 8}} />;
  }
  if (queue.waitingCount === 0) {
    return (
      <EmptyState
        Icon={DoneIcon}
        title="All caught up"
        message="New receipts appear here as shoppers send them."
      />
    );
  }
  return (
    <Stack sx={{alignItems: 'center'}}>
      <EmptyState
        Icon={DoneIcon}
        title="Nothing for you right now"
        message={`The remaining receipts are ${queue.flagFilter ? 'hidden by the filter, ' : ''}with other reviewers, skipped by you, or your own.`}
      />
      {queue.skippedReceiptIds.length > 0 && (
        <Button
          variant="contained"
          sx={{mt: -5}}
          onClick={restoreSkippedReceipts}>
          Review skipped receipts
        </Button>
      )}
    </Stack>
  );
}
