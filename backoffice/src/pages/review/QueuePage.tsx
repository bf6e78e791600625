import {
  formatCount,
  formatElapsedTime,
  type ReviewEdits,
} from '@cartpenny/domain';
import {Alert, Box, Stack, Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import PageHeader from '../../components/PageHeader';
import QueryView from '../../components/QueryView';
import {describeError} from '../../describeError';
import EmptyQueue from './EmptyQueue';
import FlagFilterField from './FlagFilterField';
import OutcomeAlert from './OutcomeAlert';
import ReceiptReview from './ReceiptReview';
import UndoNotice from './UndoNotice';
import {useDecisions} from './useDecisions';
import {skipReceipt, useReviewQueue, type QueueState} from './useReviewQueue';

function describeQueue({waitingCount, oldestAgeMs}: QueueState): string {
  const depth = `${formatCount(waitingCount, 'receipt')} waiting`;
  return oldestAgeMs === null
    ? depth
    : `${depth} · oldest sent ${formatElapsedTime(oldestAgeMs)} ago`;
}

export default function QueuePage(): ReactElement {
  const {query, isIdle} = useReviewQueue();
  const {
    undoableDecision,
    unconfirmedApprovals,
    dismissApproval,
    isPending,
    decideReceipt,
    undoDecision,
  } = useDecisions();
  // Edits outlive a receipt's screen, so that an undo or a skip loses none.
  const [editsById, setEditsById] = useState<Record<string, ReviewEdits>>({});
  const receipt = query.data?.receipts[0];
  const edits = (receipt && editsById[receipt.id]) ?? {};

  return (
    <Stack sx={{flex: 1, minHeight: 560, minWidth: 1080}}>
      <PageHeader title="Receipt queue">
        <Box role="status">
          {undoableDecision && (
            <UndoNotice
              sentDecision={undoableDecision}
              isDisabled={isPending}
              onUndo={() => undoDecision(undoableDecision)}
            />
          )}
        </Box>
        <Typography color="textSecondary">
          {isIdle
            ? 'Paused while you are away'
            : query.data && describeQueue(query.data)}
        </Typography>
        {query.data && <FlagFilterField queue={query.data} />}
      </PageHeader>
      {unconfirmedApprovals.map(sentDecision => (
        <OutcomeAlert
          key={sentDecision.decisionId}
          sentDecision={sentDecision}
          onClose={dismissApproval}
        />
      ))}
      {query.isRefetchError && (
        <Alert severity="error" sx={{mb: 1}}>
          {describeError(query.error)}
        </Alert>
      )}
      <QueryView query={query}>
        {queue =>
          receipt ? (
            <ReceiptReview
              key={receipt.id}
              receipt={receipt}
              edits={edits}
              isPending={isPending}
              onEdit={changes =>
                setEditsById({
                  ...editsById,
                  [receipt.id]: {...edits, ...changes},
                })
              }
              onDecide={rejectReason =>
                decideReceipt({receipt, edits, rejectReason})
              }
              onSkip={() => skipReceipt(receipt.id)}
            />
          ) : (
            <EmptyQueue queue={queue} />
          )
        }
      </QueryView>
    </Stack>
  );
}
