import {
  formatCents,
  payoutRefusalSchema,
  type StaffPayout,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {usePayoutMutation} from './payoutQueries';

export default function RefusalDialog({
  payout,
  onClose,
}: {
  payout: StaffPayout;
  onClose(): void;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(payoutRefusalSchema),
    defaultValues: {reason: ''},
  });
  const refusal = usePayoutMutation(
    (body: {reason: string}) =>
      api.payouts.refusePayout({params: {payoutId: payout.id}, body}),
    'Payout refused.',
    onClose,
  );
  return (
    <FormDialog
      title={`Refuse a payout of ${formatCents(payout.amountCents)}`}
      submitLabel="Refuse payout"
      isDestructive
      isDirty={form.formState.isDirty}
      isSubmitting={refusal.isPending}
      onSubmit={form.handleSubmit(values => refusal.mutate(values))}
      onClose={onClose}>
      <Typography>
        Nothing is sent, and the amount returns to the shopper's balance. To
        take it away, reverse their credits.
      </Typography>
      <FormTextField
        autoFocus
        multiline
        minRows={2}
        control={form.control}
        name="reason"
        label="Reason"
        helperText="The shopper reads this in the app and by e-mail."
      />
    </FormDialog>
  );
}
