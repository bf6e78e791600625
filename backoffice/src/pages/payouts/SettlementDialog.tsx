import {
  formatCents,
  payoutSettlementSchema,
  type PayoutSettlement,
  type StaffPayout,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  Alert,
  MenuItem,
  Table,
  TableBody,
  TableCell,
  TableRow,
} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {showToast} from '../../toast';
import {describeDestination, describeShopper} from './describePayout';

interface SettlementDialogProps {
  payout: StaffPayout;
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
  const settlement = useMutation({
    mutationFn: (body: PayoutSettlement) =>
      api.payouts.settlePayout({params: {payoutId: payout.id}, body}),
    onSuccess() {
      showToast('Payout settled.');
      onClose();
    },
  });
  const valuesByLabel = {
    Shopper: describeShopper(payout),
    Destination: describeDestination(payout),
    'Sender batch id': payout.id,
    'PayPal batch id': payout.externalId ?? 'Not received',
  };

  return (
    <FormDialog
      title={`Settle a payout of ${formatCents(payout.amountCents)}`}
      submitLabel="Record result"
      isDirty={form.formState.isDirty}
      isSubmitting={settlement.isPending}
      onSubmit={form.handleSubmit(values => settlement.mutate(values))}
      onClose={onClose}>
      <Table size="small">
        <TableBody>
          {Object.entries(valuesByLabel).map(([label, value]) => (
            <TableRow key={label}>
              <TableCell
                component="th"
                scope="row"
                sx={{pl: 0, color: 'text.secondary'}}>
                {label}
              </TableCell>
              <TableCell sx={{overflowWrap: 'anywhere'}}>{value}</TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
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
