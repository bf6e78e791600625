import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
} from 'react-hook-form';
import type {z} from 'zod';
import {useExclusiveAction} from '../hooks/useAction';
import {describeError} from '../utils/errorMessages';
import AppDialog from './AppDialog';
import Notice from './Notice';

/** The props that connect a FormField to its dialog. */
export interface DialogFieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  enterKeyHint: 'done';
  onSubmitEditing(): void;
}

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  submitLabel?: string;
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onSubmit(values: Output): Promise<unknown>;
  onClose(): void;
  children(fieldProps: DialogFieldProps<Values, Output>): ReactNode;
}

/** A dialog that validates and submits one form. It shows while it is mounted. */
export default function FormDialog<Values extends FieldValues, Output>({
  title,
  submitLabel = 'Save',
  schema,
  defaultValues,
  onSubmit,
  onClose,
  children: renderFields,
}: FormDialogProps<Values, Output>): ReactElement {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {errors, isDirty} = form.formState;
  const [handleSubmit, isSubmitting] = useExclusiveAction(() =>
    form.handleSubmit(async values => {
      try {
        await onSubmit(values);
        onClose();
      } catch (error) {
        form.setError('root', {message: describeError(error)});
      }
    })(),
  );

  return (
    <AppDialog
      title={title}
      confirmAction={{
        label: submitLabel,
        isLoading: isSubmitting,
        onPress: handleSubmit,
      }}
      isDirty={isDirty}
      onCancel={onClose}>
      {renderFields({
        control: form.control,
        enterKeyHint: 'done',
        onSubmitEditing: handleSubmit,
      })}
      {errors.root?.message !== undefined && (
        <Notice tone="error" message={errors.root.message} />
      )}
    </AppDialog>
  );
}
