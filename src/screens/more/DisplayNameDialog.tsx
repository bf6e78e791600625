import {displayNameSchema} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {z} from 'zod';
import FormDialog from '../../components/FormDialog';
import FormField from '../../components/FormField';
import {useAppStore} from '../../context/RuntimeContext';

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
  return (
    <FormDialog
      title="Change your name"
      schema={formSchema}
      defaultValues={{displayName: initialName}}
      onSubmit={({displayName}) => changeDisplayName(displayName)}
      onClose={onClose}>
      {fieldProps => (
        <FormField
          {...fieldProps}
          name="displayName"
          label="Name"
          icon="person-outline"
          hint="People on your shared lists see this."
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
        />
      )}
    </FormDialog>
  );
}
