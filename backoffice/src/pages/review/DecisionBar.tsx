import {formatCents, type ApprovalRefusal} from '@cartpenny/domain';
import {Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {REFUSAL_MESSAGES} from './errorMessages';
import ShortcutButton from './shortcuts/ShortcutButton';

interface DecisionBarProps {
  approvedCents: number;
  refusal: ApprovalRefusal | null;
  isPending: boolean;
  /** False just after the receipt appears, when a repeated key press would approve it unseen. */
  isViewed: boolean;
  onApprove(): void;
  onReject(): void;
  onSkip(): void;
}

export default function DecisionBar({
  approvedCents,
  refusal,
  isPending,
  isViewed,
  onApprove,
  onReject,
  onSkip,
}: DecisionBarProps): ReactElement {
  const noCreditLabel = refusal ? 'Approve' : 'Finish with no cash back';
  return (
    <Stack sx={{p: 1.5, borderTop: 1, borderColor: 'divider'}}>
      <Typography
        variant="body2"
        color="warning"
        aria-live="polite"
        sx={{fontWeight: 600, mb: refusal ? 1 : 0}}>
        {refusal && REFUSAL_MESSAGES[refusal]}
      </Typography>
      <ShortcutButton
        shortcut="A"
        variant="contained"
        size="large"
        disabled={isPending || !isViewed || refusal !== null}
        onClick={onApprove}>
        {approvedCents > 0
          ? `Approve ${formatCents(approvedCents)}`
          : noCreditLabel}
      </ShortcutButton>
      <Stack direction="row" spacing={1} sx={{mt: 1}}>
        <ShortcutButton
          shortcut="R"
          variant="outlined"
          color="error"
          fullWidth
          disabled={isPending}
          onClick={onReject}>
          Reject
        </ShortcutButton>
        <ShortcutButton
          shortcut="S"
          variant="outlined"
          fullWidth
          disabled={isPending}
          onClick={onSkip}>
          Skip
        </ShortcutButton>
      </Stack>
    </Stack>
  );
}
