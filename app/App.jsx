// The root: providers, start-up, and the screens or the database error.
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost';
import { lightColors } from '@/constants/colors';
import { fontAssets } from '@/constants/typography';
import { ItemsStoreProvider } from '@/context/ItemsStoreContext';
import { LocaleProvider } from '@/context/LocaleContext';
import { OverlayProvider } from '@/context/OverlayContext';
import { ServicesContext, useServices } from '@/context/ServicesContext';
import { RestartContext, SettingsContext, StorageContext } from '@/context/StorageContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useStorageSession } from '@/hooks/useStorageSession';

import { CrashScreen, DatabaseErrorScreen } from './ErrorScreens';
import { TabHost } from './TabHost';

function SessionScreens({ session }) {
  return (
    <StorageContext value={session.storage}>
      <SettingsContext value={session.settings}>
        <ItemsStoreProvider>
          <OverlayProvider>
            {session.error ? <DatabaseErrorScreen error={session.error} /> : <TabHost />}
          </OverlayProvider>
        </ItemsStoreProvider>
      </SettingsContext>
    </StorageContext>
  );
}

function AppContent() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { session, restartSession } = useStorageSession(services);
  const isReady = session !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) services.appWindow.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  const { theme = 'system', language = 'system' } = session.settings ?? {};
  return (
    <ThemeProvider themeSetting={theme}>
      <LocaleProvider languageSetting={language}>
        <RestartContext value={restartSession}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <SessionScreens key={session.key} session={session} />
          </ErrorBoundary>
        </RestartContext>
        <ToastHost />
      </LocaleProvider>
    </ThemeProvider>
  );
}

export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ServicesContext value={services}>
            <AppContent />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // This continues the splash screen until the first screen renders.
  root: { flex: 1, backgroundColor: lightColors.header },
});
