import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '../../shared/services/services';
import { GoogleMap } from './GoogleMap';

/** Returns null without an API key: Android would crash, and iOS has no Google provider. */
export function getProviderMap(): Services['ProviderMap'] {
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
  return hasApiKey ? GoogleMap : null;
}
