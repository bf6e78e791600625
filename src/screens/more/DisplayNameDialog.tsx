import {displayNameSchema} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import AppDialog from '../../components/AppDialog';
import FormField from '../../components/FormField';
import {useAppStore} from '../../context/RuntimeContext';
import {describeError} from '../../utils/errorMessages';

const formSchema = z.object({displayName: displayNameSchema});

interface DisplayNameDialogProps {
  initialName: string;
  onClose(): void;
}

export default function DisplayNameDialog({
  initialName,
  onClose,
}: DisplayNameDialogProps): ReactElement {
  const changeDisplayName = useAppStore(
    'session',
    state => state.changeDisplayName,
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: initialName},
  });

  const handleSubmit = form.handleSubmit(async ({displayName}) => {
    try {
      await changeDisplayName(displayName);
      onClose();
    } catch (error) {
      form.setError('displayName', {message: describeError(error)});
    }
  });

  return (
    <AppDialog
      title="Change your name"
      confirmAction={{
        label: 'Save',
        isLoading: form.formState.isSubmitting,
        onPress: handleSubmit,
      }}
      isDirty={form.formState.isDirty}
      onCancel={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        icon="person-outline"
        hint="People on your shared lists see this."
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => handleSubmit()}
      />
    </AppDialog>
  );
}
