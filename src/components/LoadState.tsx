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

/** Stands in for content that has not loaded: a spinner, a way to sign in, or the failure with Retry. */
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
