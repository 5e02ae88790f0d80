import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { AppHost } from '../shared/services/deviceServices';

/** Also holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createAppHost(): AppHost {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
