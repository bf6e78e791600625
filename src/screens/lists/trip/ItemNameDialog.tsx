import {itemFieldsSchema} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import AppDialog from '../../../components/AppDialog';
import FormField from '../../../components/FormField';
import {useAppStore} from '../../../context/RuntimeContext';
import {describeError} from '../../../utils/errorMessages';

const formSchema = itemFieldsSchema.pick({text: true});

interface ItemNameDialogProps {
  scanId: string;
  onClose(): void;
}

export default function ItemNameDialog({
  scanId,
  onClose,
}: ItemNameDialogProps): ReactElement {
  const nameScan = useAppStore('trip', state => state.nameScan);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {text: ''},
  });
  const handleSubmit = form.handleSubmit(({text}) =>
    nameScan(scanId, text).then(onClose, (error: unknown) =>
      form.setError('text', {message: describeError(error)}),
    ),
  );
  return (
    <AppDialog
      isDirty={form.formState.isDirty}
      title="What is this item?"
      confirmAction={{label: 'Save', onPress: handleSubmit}}
      onCancel={onClose}>
      <FormField
        control={form.control}
        name="text"
        label="Item name"
        hint="This list will recognize the barcode next time."
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => handleSubmit()}
      />
    </AppDialog>
  );
}
