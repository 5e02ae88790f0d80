import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationProvider } from '../shared/services/location';
import { toFix } from './toFix';

/** With any other accuracy or distance, a boat that lies still gets no fixes. */
export const FIX_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
} satisfies Location.LocationOptions;

async function resolveAccess(
  permissionRequest: Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  try {
    const { granted, status, canAskAgain } = await permissionRequest;
    if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
    // iOS reports "denied" while location services are off, so they are checked first.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  } catch {
    return 'denied';
  }
}

export const locationProvider: LocationProvider = {
  getAccess: () => resolveAccess(Location.getForegroundPermissionsAsync()),
  requestAccess: () => resolveAccess(Location.requestForegroundPermissionsAsync()),

  // iOS has no public link to the system-wide switch; the app's own page is the nearest.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      // The dialog would ask for Google's network location, which a GPS fix does not need.
      { ...FIX_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener([toFix(location)]),
    );
    return () => subscription.remove();
  },
};
