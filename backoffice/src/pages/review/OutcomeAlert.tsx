import {
  formatCents,
  REVIEW_UNDO_WINDOW_MS,
  SECOND_MS,
  sumApprovedCents,
  type StaffReceipt,
} from '@cartpenny/domain';
import {Alert, Link} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import {useEffect, type ReactElement} from 'react';
import {Link as RouterLink} from 'react-router';
import {api} from '../../api';
import {getReceiptPath} from './reviewQueries';
import type {SentDecision} from './useDecisions';
import {useHasElapsed} from './useHasElapsed';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Returns the reasons for which approved offers were not credited, or null until the decision has been applied. */
function listRefusalReasons(
  {decision}: SentDecision,
  receipt: StaffReceipt | undefined,
): string[] | null {
  if (!receipt?.decidedAt) {
    return receipt?.shopper.isSuspended ? ['The shopper is suspended'] : null;
  }
  return uniq(
    decision.approvedOffers.flatMap(
      ({offerId}) =>
        receipt.offers.find(({id}) => id === offerId)?.claim?.rejectReason ??
        [],
    ),
  );
}

interface OutcomeAlertProps {
  sentDecision: SentDecision;
  onClose(sentDecision: SentDecision): void;
}

/** Follows an approval until it takes effect, and tells the reviewer if the rules then refused any of it. */
export default function OutcomeAlert({
  sentDecision,
  onClose,
}: OutcomeAlertProps): ReactElement | null {
  const {receipt, decision, decisionId} = sentDecision;
  const {data} = useQuery({
    queryKey: ['reviewOutcome', decisionId],
    queryFn: () => api.reviews.getReceipt({params: {receiptId: receipt.id}}),
    enabled: useHasElapsed(REVIEW_UNDO_WINDOW_MS + POLL_INTERVAL_MS),
    gcTime: 0,
    refetchInterval: ({state}) =>
      !state.error &&
      !listRefusalReasons(sentDecision, state.data) &&
      POLL_INTERVAL_MS,
  });
  const reasons = listRefusalReasons(sentDecision, data);
  const isCredited = reasons?.length === 0;
  useEffect(() => {
    if (isCredited) {
      onClose(sentDecision);
    }
  }, [isCredited, onClose, sentDecision]);

  return reasons && !isCredited ? (
    <Alert
      severity="warning"
      sx={{mb: 1}}
      onClose={() => onClose(sentDecision)}>
      Your approval of {formatCents(sumApprovedCents(receipt, decision))} for{' '}
      <Link
        component={RouterLink}
        to={getReceiptPath(receipt.id)}
        color="inherit">
        {receipt.shopper.email}
      </Link>{' '}
      was not credited in full:{' '}
      {reasons.map(reason => `“${reason}”`).join(', ')}.
    </Alert>
  ) : null;
}
