import {makeStyles} from '@rneui/themed';
import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import StateView from './StateView';

interface ErrorBoundaryProps {
  /** Completes "Couldn't show …". */
  subject: string;
}

export function ErrorFallback({
  subject,
  onRetry,
}: ErrorBoundaryProps & {onRetry(): void}): ReactElement {
  return (
    <View style={useStyles().fallback}>
      <StateView
        icon="error-outline"
        iconColor="error"
        title={`Couldn't show ${subject}`}
        message="Nothing you saved is lost."
        action={{label: 'Retry', onPress: onRetry}}
      />
    </View>
  );
}

export default class ErrorBoundary extends Component<
  PropsWithChildren<ErrorBoundaryProps>,
  {hasFailed: boolean}
> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <ErrorFallback
        subject={this.props.subject}
        onRetry={() => this.setState({hasFailed: false})}
      />
    ) : (
      this.props.children
    );
  }
}

const useStyles = makeStyles(({colors}) => ({
  fallback: {flexGrow: 1, backgroundColor: colors.card},
}));
