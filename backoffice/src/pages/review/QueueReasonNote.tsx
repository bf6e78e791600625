import {QUEUE_REASON_MESSAGES, type StaffReceipt} from '@cartpenny/domain';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';

export default function QueueReasonNote({
  receipt: {queueReasons},
}: {
  receipt: StaffReceipt;
}): ReactElement | null {
  return queueReasons.length === 0 ? null : (
    <Typography variant="body2" color="textSecondary">
      <strong>Needs a reviewer:</strong>{' '}
      {queueReasons.map(reason => QUEUE_REASON_MESSAGES[reason]).join('; ')}.
    </Typography>
  );
}
