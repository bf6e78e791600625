import {
  CLEARING_PERIOD_HOURS,
  formatCents,
  getGoodwillLimitCents,
  goodwillRequestSchema,
  parseAmountCents,
  type GoodwillRequest,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Typography} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {api} from '../../../api';
import FormDialog from '../../../components/FormDialog';
import FormTextField from '../../../components/FormTextField';
import {useRefreshingMutation} from '../../../components/useRefreshingMutation';
import {useCurrentUser} from '../../../currentUser';
import {SHOPPER_QUERY_KEY} from '../shopperQueries';
import {REASON_FIELD_PROPS, type CorrectionDialogProps} from './ReasonDialog';

export default function GoodwillDialog({
  record,
  onClose,
}: CorrectionDialogProps): ReactElement {
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const limitCents = getGoodwillLimitCents(useCurrentUser().staffRoles);
  const limitMessage = `Your role can give a shopper up to ${formatCents(limitCents)} in 24 hours`;
  const form = useForm({
    resolver: zodResolver(
      goodwillRequestSchema.extend({
        amountCents: z
          .string()
          .transform(parseAmountCents)
          .pipe(z.int('Enter an amount, like 2.50'))
          .pipe(
            goodwillRequestSchema.shape.amountCents.max(
              limitCents,
              limitMessage,
            ),
          ),
      }),
    ),
    defaultValues: {amountCents: '', reason: '', idempotencyKey},
  });
  const mutation = useRefreshingMutation(
    SHOPPER_QUERY_KEY,
    (body: GoodwillRequest) =>
      api.corrections.grantGoodwill({params: {shopperId: record.id}, body}),
    'Goodwill credit given.',
    onClose,
  );
  return (
    <FormDialog
      title="Give a goodwill credit"
      submitLabel="Give credit"
      isDirty={form.formState.isDirty}
      isSubmitting={mutation.isPending}
      onSubmit={form.handleSubmit(body => mutation.mutate(body))}
      onClose={onClose}>
      <Typography>
        {record.email} is told at once, and can cash it out after{' '}
        {CLEARING_PERIOD_HOURS} hours.
      </Typography>
      <FormTextField
        autoFocus
        control={form.control}
        name="amountCents"
        label="Amount ($)"
        autoComplete="off"
        helperText={limitMessage}
      />
      <FormTextField control={form.control} {...REASON_FIELD_PROPS} />
    </FormDialog>
  );
}
