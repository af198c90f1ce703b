import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { startConnectivityTracking } from './api/connectivity';
import { httpClient } from './api/httpClient';
import { restoreSession } from './auth/session';
import { useSessionStore, useStoredAccountStore } from './auth/sessionStore';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { OverlayHost } from './components/common/OverlayHost';
import { useSettingsStore } from './config/settings';
import { i18n, selectInterfaceLanguage } from './i18n';
import { AuthNavigator } from './navigation/AuthNavigator';
import { startLinkTracking } from './navigation/deepLinks';
import { SignedInApp } from './navigation/SignedInApp';
import { PlatformContext, type PlatformAdapters } from './platform';
import { deviceStorage } from './storage/persistedStore';
import { ThemeContext, themes } from './styles';

function applyLanguage({ deviceInfo }: PlatformAdapters): void {
  const language =
    useSettingsStore.getState().language ??
    selectInterfaceLanguage(deviceInfo.languageTags);
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

async function loadStoredState(adapters: PlatformAdapters): Promise<void> {
  httpClient.defaults.baseURL = adapters.config.apiUrl;
  await deviceStorage.open(adapters.keyValueStore, 'device/');
  await restoreSession(adapters);
}

function RootNavigator(): ReactElement {
  const token = useSessionStore(session => session.token);
  const account = useStoredAccountStore(state => state.account);
  return token && account ? (
    <SignedInApp key={account.id} account={account} />
  ) : (
    <AuthNavigator hasSession={token !== null} />
  );
}

export function App({
  adapters,
}: {
  adapters: PlatformAdapters;
}): ReactElement {
  const [isReady, setIsReady] = useState(false);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = useSettingsStore(settings => settings.theme);
  const theme =
    themes[themePreference === 'system' ? systemScheme : themePreference];
  const rootStyle = useMemo(
    () => [styles.root, { backgroundColor: theme.colors.surface }],
    [theme],
  );

  useEffect(() => {
    applyLanguage(adapters);
    const subscriptions = [
      useSettingsStore.subscribe(() => applyLanguage(adapters)),
      startConnectivityTracking(adapters.networkMonitor),
      startLinkTracking(adapters.links),
    ];
    void loadStoredState(adapters).finally(() => setIsReady(true));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [adapters]);

  return (
    <PlatformContext value={adapters}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={rootStyle}>
          <SafeAreaProvider>
            <StatusBar
              barStyle={
                theme.scheme === 'dark' ? 'light-content' : 'dark-content'
              }
            />
            <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
            <OverlayHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
