import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import StateView from './StateView';

interface SignInPromptProps {
  /** Completes "Sign in to see …". */
  subject: string;
}

/** Replaces an account's content when a link opens it without a session. */
export default function SignInPrompt({
  subject,
}: SignInPromptProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StateView
      icon="lock-outline"
      iconColor="link"
      title={`Sign in to see ${subject}`}
      message="Use the e-mail address of your Cartpenny account."
      action={{
        label: 'Sign in',
        onPress: () =>
          navigation.navigate('SignIn', {purpose: `see ${subject}`}),
      }}
    />
  );
}
