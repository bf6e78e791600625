import {parseInviteToken} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {z} from 'zod';
import FormDialog from '../../components/FormDialog';
import FormField from '../../components/FormField';

const formSchema = z.object({
  token: z
    .string()
    .transform(parseInviteToken)
    .pipe(z.string('Paste the whole invite link that you were sent.')),
});

export default function JoinDialog({onClose}: {onClose(): void}): ReactElement {
  const navigation = useNavigation();
  return (
    <FormDialog
      title="Join a list"
      submitLabel="Continue"
      schema={formSchema}
      defaultValues={{token: ''}}
      onSubmit={async ({token}) => navigation.navigate('JoinList', {token})}
      onClose={onClose}>
      {fieldProps => (
        <FormField
          {...fieldProps}
          name="token"
          label="Paste an invite link"
          icon="link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      )}
    </FormDialog>
  );
}
