import {
  formatCents,
  REVIEW_UNDO_WINDOW_MS,
  sumApprovedCents,
} from '@cartpenny/domain';
import {Box, Card, keyframes, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import ShortcutButton from './shortcuts/ShortcutButton';
import type {SentDecision} from './useDecisions';

const countdown = keyframes({to: {transform: 'scaleX(0)'}});

function describeDecision({receipt, decision}: SentDecision): string {
  const {email} = receipt.shopper;
  if (decision.rejectReason) {
    return `Rejected the receipt of ${email}`;
  }
  return decision.approvedOffers.length === 0
    ? `No cash back for ${email}`
    : `Approved ${formatCents(sumApprovedCents(receipt, decision))} for ${email}`;
}

interface UndoNoticeProps {
  sentDecision: SentDecision;
  isDisabled: boolean;
  onUndo(): void;
}

export default function UndoNotice({
  sentDecision,
  isDisabled,
  onUndo,
}: UndoNoticeProps): ReactElement {
  return (
    <Card>
      <Stack
        direction="row"
        sx={{alignItems: 'center', gap: 1, pl: 1.5, pr: 0.5}}>
        <Typography variant="body2" noWrap sx={{maxWidth: 400}}>
          {describeDecision(sentDecision)}
        </Typography>
        <ShortcutButton
          shortcut="Z"
          size="small"
          disabled={isDisabled}
          onClick={onUndo}>
          Undo
        </ShortcutButton>
      </Stack>
      <Box
        key={sentDecision.decisionId}
        sx={{
          height: 3,
          bgcolor: 'primary.main',
          transformOrigin: 'left',
          animation: `${countdown} ${REVIEW_UNDO_WINDOW_MS}ms linear forwards`,
        }}
      />
    </Card>
  );
}
