import {correctionReasonSchema, type ShopperRecord} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {PropsWithChildren, ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import FormDialog from '../../../components/FormDialog';
import FormTextField from '../../../components/FormTextField';
import {useRefreshingMutation} from '../../../components/useRefreshingMutation';
import {SHOPPER_QUERY_KEY} from '../shopperQueries';

export interface CorrectionDialogProps {
  record: ShopperRecord;
  onClose(): void;
}

export const REASON_FIELD_PROPS = {
  name: 'reason',
  label: 'Reason',
  helperText: 'The shopper reads this. Name no other account.',
  autoComplete: 'off',
} as const;

const formSchema = z.object({reason: correctionReasonSchema});

interface ReasonDialogProps {
  title: string;
  submitLabel: string;
  successMessage: string;
  sendReason(reason: string): Promise<unknown>;
  onClose(): void;
}

/** A correction against the shopper, which needs a reason. */
export default function ReasonDialog({
  successMessage,
  sendReason,
  children,
  ...dialogProps
}: PropsWithChildren<ReasonDialogProps>): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {reason: ''},
  });
  const mutation = useRefreshingMutation(
    SHOPPER_QUERY_KEY,
    sendReason,
    successMessage,
    dialogProps.onClose,
  );
  return (
    <FormDialog
      {...dialogProps}
      isDestructive
      isDirty={form.formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={form.handleSubmit(({reason}) => mutation.mutate(reason))}>
      {children}
      <FormTextField autoFocus control={form.control} {...REASON_FIELD_PROPS} />
    </FormDialog>
  );
}
