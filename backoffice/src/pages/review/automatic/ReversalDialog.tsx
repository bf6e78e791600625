import {
  correctionReasonSchema,
  formatCents,
  OFFER_REFUSAL_PRESETS,
  type ReviewOffer,
  type SampleCheck,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {
  Checkbox,
  FormControlLabel,
  FormGroup,
  FormHelperText,
  Typography,
} from '@mui/material';
import {sumBy, xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import FormDialog from '../../../components/FormDialog';
import FormTextField from '../../../components/FormTextField';

const formSchema = z.object({
  offerIds: z.array(z.string()).min(1, 'Choose the credits to reverse'),
  reason: correctionReasonSchema,
});

interface ReversalDialogProps {
  /** The credited offers. */
  offers: ReviewOffer[];
  isSubmitting: boolean;
  onReverse(check: SampleCheck): void;
  onClose(): void;
}

export default function ReversalDialog({
  offers,
  isSubmitting,
  onReverse,
  onClose,
}: ReversalDialogProps): ReactElement {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      offerIds: offers.map(({id}) => id),
      reason: OFFER_REFUSAL_PRESETS[0],
    },
  });
  const {field, fieldState} = useController({control, name: 'offerIds'});
  const amountCents = sumBy(offers, ({id, claim}) =>
    field.value.includes(id) ? claim!.amountCents : 0,
  );
  return (
    <FormDialog
      title="Reverse cash back"
      submitLabel={`Reverse ${formatCents(amountCents)}`}
      isDirty={formState.isDirty}
      isDestructive
      isSubmitting={isSubmitting}
      onSubmit={handleSubmit(({offerIds, reason}) =>
        onReverse({reversals: offerIds.map(offerId => ({offerId, reason}))}),
      )}
      onClose={onClose}>
      <FormGroup>
        {offers.map(({id, title, claim}) => (
          <FormControlLabel
            key={id}
            label={`${title}, ${formatCents(claim!.amountCents)}`}
            control={
              <Checkbox
                checked={field.value.includes(id)}
                onChange={() => field.onChange(xor(field.value, [id]))}
              />
            }
          />
        ))}
        {fieldState.error && (
          <FormHelperText error>{fieldState.error.message}</FormHelperText>
        )}
      </FormGroup>
      <FormTextField
        control={control}
        name="reason"
        label="Reason for the shopper"
        autoComplete="off"
      />
      <Typography variant="body2" color="textSecondary">
        The shopper is told at once, and their later receipts go to a reviewer.
        This can't be undone.
      </Typography>
    </FormDialog>
  );
}
