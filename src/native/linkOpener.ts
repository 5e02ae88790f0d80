import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { LinkOpener } from '../shared/services/deviceServices';

export const linkOpener: LinkOpener = {
  // `canOpenURL` is not asked: it answers false for schemes that the manifest does not list.
  dialNumber: (phoneNumber) =>
    Linking.openURL(`tel:${phoneNumber}`).then(
      () => true,
      () => false,
    ),
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
