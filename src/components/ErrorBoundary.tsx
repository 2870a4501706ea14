import {Component, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../device';
import {spacing} from '../theme';
import {reportError} from '../utils/reportError';
import {EmergencyBanner} from './Emergency';
import {EmptyState} from './EmptyState';
import {HeaderPanel} from './Header';
import {Logo} from './Logo';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  const {hideSplash} = useDevice();

  // The first render can be the one that fails.
  useEffect(() => {
    void hideSplash();
  }, [hideSplash]);

  return (
    <Screen
      header={
        <HeaderPanel style={styles.header}>
          <Logo />
        </HeaderPanel>
      }>
      <EmergencyBanner />
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('common.states.crashTitle')}
          hint={t('common.states.crashHint')}
          action={{label: t('common.actions.retry'), onPress: onRetry}}
        />
      </ScrollContent>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  /** Runs before the children mount again. */
  onReset(): void;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering, and keeps the emergency call reachable. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: unknown) {
    reportError('render', error);
  }

  reset = () => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={this.reset} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({header: {padding: spacing.margin}});
