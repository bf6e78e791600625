import {emailSchema} from '@cartpenny/domain';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import AppButton from '../../../components/AppButton';
import FormField from '../../../components/FormField';
import StateView from '../../../components/StateView';
import {useAppStore} from '../../../context/RuntimeContext';
import {describeError} from '../../../utils/errorMessages';

const formSchema = z.object({email: emailSchema});

interface EmailFormProps {
  purpose: string;
  initialEmail: string;
  onCodeSent(email: string): void;
}

export default function EmailForm({
  purpose,
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const requestCode = useAppStore('session', state => state.requestCode);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {email: initialEmail},
  });

  const handleSubmit = form.handleSubmit(async ({email}) => {
    try {
      await requestCode(email);
      onCodeSent(email);
    } catch (error) {
      form.setError('email', {message: describeError(error)});
    }
  });

  return (
    <>
      <StateView
        isInCard
        icon="savings"
        iconColor="link"
        title={`Sign in to ${purpose}`}
        message="We'll e-mail you a code, so there's no password. New here? This creates your free account."
      />
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        placeholder="you@email.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => handleSubmit()}
      />
      <AppButton
        title="Send code"
        isLoading={form.formState.isSubmitting}
        onPress={handleSubmit}
      />
    </>
  );
}
