import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useAppStore} from '../context/RuntimeContext';
import {useAction} from './useAction';

/**
 * Returns a stable callback that asks a guest to sign in and then runs `action`.
 * Call this in a component that stays mounted while the account changes, such as the screen.
 *
 * @param purpose Completes the sentence "Sign in to …".
 */
export function useSignedInAction<Arguments extends unknown[]>(
  purpose: string,
  action: (...actionArguments: Arguments) => unknown,
): (...actionArguments: Arguments) => Promise<void> {
  const navigation = useNavigation();
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  const deferredArgumentsRef = useRef<Arguments | null>(null);

  const resumeAction = useAction(() => {
    const deferredArguments = deferredArgumentsRef.current;
    deferredArgumentsRef.current = null;
    return deferredArguments && isSignedIn && action(...deferredArguments);
  });
  useFocusEffect(
    useCallback(() => {
      void resumeAction();
    }, [resumeAction]),
  );

  return useAction((...actionArguments: Arguments) => {
    if (isSignedIn) {
      return action(...actionArguments);
    }
    deferredArgumentsRef.current = actionArguments;
    navigation.navigate('SignIn', {purpose});
  });
}
