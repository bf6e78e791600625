import {formatDecimalAmount, parseAmountCents} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {api} from '../../api';
import FormDialog from '../../components/FormDialog';
import FormTextField from '../../components/FormTextField';
import {usePayoutMutation} from './payoutQueries';

const formSchema = z.object({
  holdAboveCents: z
    .string()
    .transform(parseAmountCents)
    .pipe(z.int('Enter an amount, like 200.00')),
});

export default function HoldAmountDialog({
  holdAboveCents,
  onClose,
}: {
  holdAboveCents: number;
  onClose(): void;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {holdAboveCents: formatDecimalAmount(holdAboveCents)},
  });
  const update = usePayoutMutation(
    (body: z.output<typeof formSchema>) => api.payouts.updateSettings({body}),
    'Hold amount saved.',
    onClose,
  );
  return (
    <FormDialog
      title="Hold large cash-outs"
      submitLabel="Save"
      maxWidth="xs"
      isDirty={form.formState.isDirty}
      isSubmitting={update.isPending}
      onSubmit={form.handleSubmit(values => update.mutate(values))}
      onClose={onClose}>
      <Typography>
        A cash-out waits for an admin if it takes the shopper's total for 24
        hours over this amount.
      </Typography>
      <FormTextField
        autoFocus
        control={form.control}
        name="holdAboveCents"
        label="Hold amount ($)"
      />
    </FormDialog>
  );
}
