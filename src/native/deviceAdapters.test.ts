import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import * as ExpoKeepAwake from 'expo-keep-awake';
import { Linking, Platform, Vibration } from 'react-native';
import { haptics } from './haptics';
import { createKeepAwake } from './keepAwake';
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
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('keep awake', () => {
  /** Models the Android library, which changes the window only for its first and its last tag. */
  function mockWindow() {
    const tags = new Set<string | undefined>();
    const window = { isKeptOn: false };
    jest.mocked(ExpoKeepAwake.activateKeepAwakeAsync).mockImplementation(async (tag) => {
      if (tags.size === 0) window.isKeptOn = true;
      tags.add(tag);
    });
    jest.mocked(ExpoKeepAwake.deactivateKeepAwake).mockImplementation(async (tag) => {
      if (tags.delete(tag) && tags.size === 0) window.isKeptOn = false;
    });
    return window;
  }

  it('holds the screen of a recreated activity', async () => {
    const window = mockWindow();
    const keepAwake = createKeepAwake();
    keepAwake.setEnabled('anchor', true);
    await jest.advanceTimersByTimeAsync(0);
    window.isKeptOn = false;

    keepAwake.setEnabled('anchor', true);
    await jest.advanceTimersByTimeAsync(0);

    expect(window.isKeptOn).toBe(true);
  });

  it.each([
    { disabledTags: ['map'], isKeptOn: true },
    { disabledTags: ['map', 'anchor'], isKeptOn: false },
  ])('has isKeptOn $isKeptOn without $disabledTags', async ({ disabledTags, isKeptOn }) => {
    const window = mockWindow();
    const keepAwake = createKeepAwake();
    keepAwake.setEnabled('anchor', true);
    keepAwake.setEnabled('map', true);
    await jest.advanceTimersByTimeAsync(0);

    for (const tag of disabledTags) keepAwake.setEnabled(tag, false);
    await jest.advanceTimersByTimeAsync(0);

    expect(window.isKeptOn).toBe(isKeptOn);
  });
});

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
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);

  expect(await linkOpener.dialNumber('118')).toBe(false);
});

it('takes a rejection on an iPhone that can dial for a cancelled call prompt', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL: tel:118'));
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);

  expect(await linkOpener.dialNumber('118')).toBe(Platform.OS === 'ios');
});
