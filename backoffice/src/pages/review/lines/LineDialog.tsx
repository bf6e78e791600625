import {
  formatDecimalAmount,
  receiptLineFormSchema,
  type ReceiptLine,
} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import FormDialog from '../../../components/FormDialog';
import FormTextField from '../../../components/FormTextField';

interface LineDialogProps {
  /** Undefined adds a line. */
  line: ReceiptLine | undefined;
  onSave(line: ReceiptLine): void;
  onClose(): void;
}

export default function LineDialog({
  line,
  onSave,
  onClose,
}: LineDialogProps): ReactElement {
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(receiptLineFormSchema),
    defaultValues: {
      description: line?.description ?? '',
      itemCode: line?.itemCode ?? '',
      quantity: String(line?.quantity ?? 1),
      amountCents: line ? formatDecimalAmount(line.amountCents) : '',
    },
  });
  return (
    <FormDialog
      title={line ? 'Edit line' : 'Add line'}
      submitLabel="Save"
      maxWidth="xs"
      isDirty={formState.isDirty}
      isSubmitting={false}
      onSubmit={handleSubmit(values =>
        onSave({region: null, ...line, ...values}),
      )}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="description"
        label="Description as printed"
        autoFocus
      />
      <Stack direction="row" spacing={1.5}>
        <FormTextField control={control} name="amountCents" label="Amount" />
        <FormTextField control={control} name="quantity" label="Quantity" />
      </Stack>
      <FormTextField
        control={control}
        name="itemCode"
        label="Barcode or item number (optional)"
      />
    </FormDialog>
  );
}
