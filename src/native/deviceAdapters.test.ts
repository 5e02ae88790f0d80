import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import { Linking, Vibration } from 'react-native';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(),
}));

describe('network monitor', () => {
  it("turns off NetInfo's reachability requests", () => {
    createNetworkMonitor();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: null }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
  ])('maps %j to isOnline %s', (state, expected) => {
    const monitor = createNetworkMonitor();

    NetInfo.addEventListener.mock.lastCall[0](state);

    expect(monitor.isOnline()).toBe(expected);
  });
});

it('vibrates for a warning when the haptic engine rejects', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  ExpoHaptics.notificationAsync.mockRejectedValue(new Error('Not available'));

  haptics.playWarning();
  await jest.advanceTimersByTimeAsync(0);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('reports that a device without a phone app cannot dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL: tel:118'));

  expect(await linkOpener.dialNumber('118')).toBe(false);
});
