import {RECEIPT_REFUSAL_MESSAGES, rejectReasonSchema} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Stack, Typography} from '@mui/material';
import {useId, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import KeyHint from './shortcuts/KeyHint';
import ShortcutButton from './shortcuts/ShortcutButton';
import {useShortcut} from './shortcuts/useShortcut';

/** Text for the shopper. The order is fixed, so that each reason keeps its key. */
const PRESET_REASONS = [
  'The photo is too blurry to read. Please take it again',
  'The store, date or total is cut off. Please photograph the whole receipt',
  RECEIPT_REFUSAL_MESSAGES.duplicate_receipt,
  'Nothing on this receipt qualifies for your offers',
  RECEIPT_REFUSAL_MESSAGES.purchase_date_too_old,
  "This store isn't part of your offers",
  "This isn't a store receipt",
  "We couldn't verify this receipt",
  RECEIPT_REFUSAL_MESSAGES.not_a_purchase,
];

const formSchema = z.object({reason: rejectReasonSchema});

interface RejectDialogProps {
  isSubmitting: boolean;
  onReject(reason: string): void;
  onClose(): void;
}

export default function RejectDialog({
  isSubmitting,
  onReject,
  onClose,
}: RejectDialogProps): ReactElement {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {reason: ''},
  });
  // The form's `setFocus` is deferred, and would lose the first typed characters.
  const reasonId = useId();
  useShortcut('T', () => document.getElementById(reasonId)?.focus(), {
    isInDialog: true,
  });
  return (
    <FormDialog
      title="Reject receipt"
      submitLabel="Reject"
      isDirty={formState.isDirty}
      isDestructive
      isSubmitting={isSubmitting}
      onSubmit={handleSubmit(({reason}) => onReject(reason))}
      onClose={onClose}>
      <Typography color="textSecondary">
        Choose or type the reason that the shopper will see.
      </Typography>
      <Stack>
        {PRESET_REASONS.map((reason, index) => (
          <ShortcutButton
            key={reason}
            shortcut={String(index + 1)}
            isInDialog
            color="inherit"
            disabled={isSubmitting}
            sx={{
              flexDirection: 'row-reverse',
              justifyContent: 'flex-end',
              fontWeight: 400,
              textAlign: 'left',
            }}
            onClick={() => onReject(reason)}>
            {reason}
          </ShortcutButton>
        ))}
      </Stack>
      <FormTextField
        control={control}
        name="reason"
        id={reasonId}
        label="Another reason"
        autoComplete="off"
        slotProps={{input: {endAdornment: <KeyHint label="T" />}}}
      />
    </FormDialog>
  );
}
