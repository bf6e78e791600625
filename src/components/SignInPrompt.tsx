import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import StateView from './StateView';

interface SignInPromptProps {
  /** Completes "Sign in to see …". */
  subject: string;
}

/** Stands in for an account's content that a link opened without a session. */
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
