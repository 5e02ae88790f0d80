import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

const ABSENT = Platform.OS === 'ios' ? -1 : 0;

async function deliverLocation(coords) {
  const listener = jest.fn();
  await locationProvider.watchFixes(listener);
  const [, callback] = Location.watchPositionAsync.mock.lastCall;
  callback({
    timestamp: 1000,
    coords: { latitude: 47.2, longitude: 8.7, accuracy: 5, speed: 3, heading: 90, ...coords },
  });
  return listener.mock.lastCall[0][0];
}

it('converts a location to a fix', async () => {
  expect(await deliverLocation({})).toEqual({
    lat: 47.2,
    lon: 8.7,
    timestampMs: 1000,
    accuracyM: 5,
    speedMps: 3,
    courseDeg: 90,
  });
});

it('treats a speed of -1 as absent', async () => {
  expect((await deliverLocation({ speed: -1 })).speedMps).toBeNull();
});

it('leaves a speed of 0 to the position rules', async () => {
  expect((await deliverLocation({ speed: 0 })).speedMps).toBe(0);
});

it("treats the platform's placeholder course as absent", async () => {
  expect((await deliverLocation({ heading: ABSENT })).courseDeg).toBeNull();
});

it('asks for fixes that keep coming while the boat lies still', async () => {
  await locationProvider.watchFixes(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
  });
});

it.each([
  ['granted', { status: 'granted', granted: true }, true],
  ['servicesOff', { status: 'granted', granted: true }, false],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }, true],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }, true],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }, true],
])('reports the access "%s"', async (expected, permission, areServicesEnabled) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);

  expect(await locationProvider.getAccess()).toBe(expected);
});

it('reports a rejected permission request as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error('No activity'));

  expect(await locationProvider.requestAccess()).toBe('denied');
});
