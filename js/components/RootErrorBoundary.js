import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Screen} from './Screen';
import {EmptyState} from './states';

export function FailureScreen({message, onRetry}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.failureTitle')}
        message={message ?? t('common.failureMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces the app with a retry screen after a rendering error. React offers this only to class components. */
export class RootErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen onRetry={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
