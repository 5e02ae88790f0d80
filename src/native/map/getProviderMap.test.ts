import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { getProviderMap } from './getProviderMap';
import { GoogleMap } from './GoogleMap';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('./GoogleMap', () => ({ GoogleMap: () => null }));

const isIos = Platform.OS === 'ios';

describe('getProviderMap', () => {
  it.each([
    [undefined, null],
    [{ ios: !isIos, android: isIos }, null],
    [{ [Platform.OS]: true }, GoogleMap],
  ])('needs the key of this platform: %j', (hasGoogleMapsKey, expectedMap) => {
    Constants.expoConfig!.extra = { hasGoogleMapsKey };

    expect(getProviderMap()).toBe(expectedMap);
  });
});
