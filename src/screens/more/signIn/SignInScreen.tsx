import {Card} from '@rneui/themed';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import {useAppStore} from '../../../context/RuntimeContext';
import type {StackScreenProps} from '../../../navigation/types';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';
import LegalLinks from './LegalLinks';

export default function SignInScreen({
  navigation,
  route,
}: StackScreenProps<'SignIn'>): ReactElement {
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  const expiredUserEmail = useAppStore('session', state => state.user?.email);
  const [email, setEmail] = useState(expiredUserEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  const handleCodeSent = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <Screen>
      <ScrollContent>
        <Card wrapperStyle={styles.form}>
          {isCodeSent ? (
            <CodeForm
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailForm
              purpose={route.params?.purpose ?? 'Cartpenny'}
              initialEmail={email}
              onCodeSent={handleCodeSent}
            />
          )}
        </Card>
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({form: {gap: 16}});
