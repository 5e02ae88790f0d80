import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { startStores, type Stores } from './createStores';
import { AnchorAlert } from './features/anchor';
import { BaseMapProvider } from './features/map';
import { OnboardingScreen } from './features/onboarding';
import { useSetting, useSettingsStore } from './features/settings';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './shared/components/ErrorBoundary';
import { ThemeProvider } from './shared/design/ThemeProvider';
import { useBundledFonts } from './shared/design/useBundledFonts';
import type { Services } from './shared/services/services';
import { ServicesContext, useServices } from './shared/services/ServicesContext';
import { StoresProvider } from './StoresProvider';

interface AppProps {
  services: Services;
  stores: Stores;
}

export function App({ services, stores }: AppProps) {
  useEffect(() => void startStores(stores), [stores]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider stores={stores}>
            <ThemedApp />
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const { appHost } = useServices();
  const areFontsLoaded = useBundledFonts();
  const isReady = useSettingsStore((state) => state.isLoaded) && areFontsLoaded;
  const hasAcceptedDisclaimer = useSetting('hasAcceptedDisclaimer');
  const themeChoice = useSetting('theme');
  const isSystemDark = useColorScheme() === 'dark';

  useEffect(() => {
    if (isReady) appHost.hideSplashScreen();
  }, [appHost, isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider isNight={themeChoice === 'system' ? isSystemDark : themeChoice === 'night'}>
      {/* Dialogs open in this host and crashes end at this boundary, both beneath the alert. */}
      <ErrorBoundary>
        <BaseMapProvider>
          <Portal.Host>
            {hasAcceptedDisclaimer ? <RootNavigator /> : <OnboardingScreen />}
          </Portal.Host>
        </BaseMapProvider>
      </ErrorBoundary>
      <AnchorAlert />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
