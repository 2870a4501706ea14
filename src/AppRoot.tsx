import type {InitialState} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ApiUrlContext} from './api/ApiUrlContext';
import {ErrorBoundary, ToastHost} from './components';
import {DeviceProvider} from './device';
import {LiveProvider} from './live';
import {RootNavigator} from './navigation/RootNavigator';
import type {AppRuntime} from './startApp';
import {historyCleared} from './store/actions';
import {useTheme} from './theme';
import {createPaperTheme} from './theme/libraryThemes';

/** Every context that screens and components read. */
export function AppProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceProvider device={runtime.device}>
            <ApiUrlContext value={runtime.apiUrl}>
              <StoreProvider store={runtime.store}>
                <I18nextProvider i18n={runtime.i18n}>
                  <ThemeProvider theme={paperTheme}>
                    <LiveProvider openSocket={runtime.openSocket}>
                      {children}
                    </LiveProvider>
                    <ToastHost />
                  </ThemeProvider>
                </I18nextProvider>
              </StoreProvider>
            </ApiUrlContext>
          </DeviceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppRootProps {
  runtime: AppRuntime;
  initialState?: InitialState;
}

export function AppRoot({runtime, initialState}: AppRootProps) {
  return (
    <AppProviders runtime={runtime}>
      <StatusBar barStyle="light-content" />
      {/* Clearing the history keeps a stored screen or result from failing again. */}
      <ErrorBoundary onReset={() => runtime.store.dispatch(historyCleared())}>
        <RootNavigator initialState={initialState} />
      </ErrorBoundary>
    </AppProviders>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
