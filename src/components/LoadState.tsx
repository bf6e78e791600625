import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../context/theme';
import {describeErrorCode} from '../utils/errorMessages';
import SignInPrompt from './SignInPrompt';
import StateView from './StateView';

interface LoadStateProps {
  /** Completes "Couldn't load …". */
  subject: string;
  errorCode: string | null;
  onRetry(): void;
}

function NotFoundView({subject}: {subject: string}): ReactElement {
  return (
    <StateView
      icon="search-off"
      title={`Couldn't find ${subject}`}
      message="It was removed, or it belongs to another account."
      action={{label: 'Go back', onPress: useNavigation().goBack}}
    />
  );
}

/** The placeholder of content that has not loaded: a spinner, or the failure and what to do next. */
export default function LoadState({
  subject,
  errorCode,
  onRetry,
}: LoadStateProps): ReactElement {
  const palette = usePalette();
  if (errorCode === null) {
    return (
      <ActivityIndicator
        size="large"
        color={palette.link}
        aria-label={`Loading ${subject}`}
        style={styles.spinner}
      />
    );
  }
  if (errorCode === 'not_found') {
    return <NotFoundView subject={subject} />;
  }
  if (errorCode === 'unauthenticated') {
    return <SignInPrompt subject={subject} />;
  }
  return (
    <StateView
      icon={errorCode === 'network_error' ? 'cloud-off' : 'error-outline'}
      iconColor="error"
      title={`Couldn't load ${subject}`}
      message={describeErrorCode(errorCode)}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 30}});
