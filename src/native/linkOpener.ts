import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import type { LinkOpener } from '../shared/services/deviceServices';

export const linkOpener: LinkOpener = {
  async dialNumber(phoneNumber) {
    const url = `tel:${phoneNumber}`;
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its call prompt.
      return Platform.OS === 'ios' && Linking.canOpenURL(url).catch(() => false);
    }
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
