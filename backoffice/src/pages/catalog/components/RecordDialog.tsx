import type {SaveOptions} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import {Typography, type DialogProps} from '@mui/material';
import {useIsMutating} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type {z} from 'zod';
import FormDialog from '../../../components/FormDialog';
import {useCatalogMutation} from '../catalogQueries';
import {IMAGE_MUTATION_KEY} from './ImageField';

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
  const isUploading = useIsMutating({mutationKey: IMAGE_MUTATION_KEY}) > 0;
  const [warning, setWarning] = useState<{message: string; input: Input}>();
  const mutation = useCatalogMutation({
    sendChange: (body: Input & SaveOptions) =>
      row ? updateRecord({params: {id: row.id}, body}) : createRecord({body}),
    successMessage: `${recordType} saved`,
    setError,
    onWarning: (message, input) => setWarning({message, input}),
    onSuccess: onClose,
  });
  return (
    <>
      <FormDialog
        title={`${row ? 'Edit' : 'New'} ${recordType.toLowerCase()}`}
        submitLabel="Save"
        maxWidth={maxWidth}
        isDirty={formState.isDirty}
        isSubmitting={mutation.isPending || isUploading}
        onSubmit={handleSubmit(input =>
          mutation.mutate({...input, shouldWarn: true}),
        )}
        onClose={onClose}>
        {children(control)}
      </FormDialog>
      {warning && (
        <FormDialog
          title={`Save this ${recordType.toLowerCase()}?`}
          cancelLabel="Keep editing"
          submitLabel="Save anyway"
          maxWidth="xs"
          isSubmitting={false}
          onSubmit={event => {
            event.preventDefault();
            setWarning(undefined);
            mutation.mutate({...warning.input, shouldWarn: false});
          }}
          onClose={() => setWarning(undefined)}>
          <Typography>{warning.message}</Typography>
        </FormDialog>
      )}
    </>
  );
}
