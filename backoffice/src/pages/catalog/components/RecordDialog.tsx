import {zodResolver} from '@hookform/resolvers/zod';
import type {DialogProps} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type {z} from 'zod';
import FormDialog from '../../../components/FormDialog';
import {useCatalogMutation} from '../catalogQueries';

export interface EditorProps<Row> {
  /** Null for a new record. */
  row: Row | null;
  onClose(): void;
}

interface RecordDialogProps<
  Values extends FieldValues,
  Input,
> extends EditorProps<{id: string}> {
  recordType: 'Offer' | 'Retailer' | 'Store' | 'Deal';
  schema: z.ZodType<Input, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  maxWidth?: DialogProps['maxWidth'];
  /** True while a save must wait for another request. */
  isBusy?: boolean;
  createRecord(request: {body: NoInfer<Input>}): Promise<unknown>;
  updateRecord(request: {
    params: {id: string};
    body: NoInfer<Input>;
  }): Promise<unknown>;
  children(control: Control<Values, unknown, Input>): ReactNode;
}

/** A form that validates and saves one record of the catalog. */
export default function RecordDialog<Values extends FieldValues, Input>({
  row,
  recordType,
  schema,
  defaultValues,
  maxWidth,
  isBusy = false,
  createRecord,
  updateRecord,
  onClose,
  children,
}: RecordDialogProps<Values, Input>): ReactElement {
  const {control, formState, handleSubmit, setError} = useForm<
    Values,
    unknown,
    Input
  >({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const mutation = useCatalogMutation({
    sendChange: (body: Input) =>
      row ? updateRecord({params: {id: row.id}, body}) : createRecord({body}),
    successMessage: `${recordType} saved`,
    setError,
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={`${row ? 'Edit' : 'New'} ${recordType.toLowerCase()}`}
      submitLabel="Save"
      maxWidth={maxWidth}
      isDirty={formState.isDirty}
      isSubmitting={mutation.isPending || isBusy}
      onSubmit={handleSubmit(input => mutation.mutate(input))}
      onClose={onClose}>
      {children(control)}
    </FormDialog>
  );
}
