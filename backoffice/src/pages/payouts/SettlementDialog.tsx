import {
  formatCents,
  payoutSettlementSchema,
  type PayoutSettlement,
  type StaffPayoutDetail,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Alert, MenuItem} from '@mui/material';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import PayoutDetails from './PayoutDetails';
import {usePayoutMutation} from './payoutQueries';

interface SettlementDialogProps {
  payout: StaffPayoutDetail;
  onClose(): void;
}

export default function SettlementDialog({
  payout,
  onClose,
}: SettlementDialogProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(payoutSettlementSchema),
    defaultValues: {reference: ''},
  });
  const settlement = usePayoutMutation(
    (body: PayoutSettlement) =>
      api.payouts.settlePayout({params: {payoutId: payout.id}, body}),
    'Payout settled.',
    onClose,
  );

  return (
    <FormDialog
      title={`Settle a payout of ${formatCents(payout.amountCents)}`}
      submitLabel="Record result"
      isDirty={form.formState.isDirty}
      isSubmitting={settlement.isPending}
      onSubmit={form.handleSubmit(values => settlement.mutate(values))}
      onClose={onClose}>
      <PayoutDetails payout={payout} />
      <Alert severity="warning">
        Look this payout up in PayPal first. Recording a paid payout as not paid
        gives the shopper the money twice.
      </Alert>
      <FormTextField
        select
        control={form.control}
        name="status"
        label="PayPal's result">
        <MenuItem value="sent">Paid</MenuItem>
        <MenuItem value="failed">Not paid: restore the balance</MenuItem>
      </FormTextField>
      <FormTextField
        control={form.control}
        name="reference"
        label="PayPal transaction or case id"
      />
    </FormDialog>
  );
}
