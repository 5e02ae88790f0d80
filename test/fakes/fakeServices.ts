import type { LocationAccess } from '../../src/shared/services/location';
import { createFakeAnchorServices } from './fakeAnchorServices';
import { createFakeClock } from './fakeClock';
import { createFakeGuideServices } from './fakeGuideServices';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeOfflineServices } from './fakeOfflineServices';
import { createFakePointServices } from './fakePointServices';
import { createFakeStorage } from './fakeStorage';

function createObservableFlag() {
  const listeners = new Set<() => void>();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue: boolean) {
      value = newValue;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakeLinks() {
  const links = {
    canDial: true,
    dialledNumbers: [] as string[],
    openedUrls: [] as string[],
    openedSettingsCount: 0,
    async dialNumber(phoneNumber: string) {
      if (links.canDial) links.dialledNumbers.push(phoneNumber);
      return links.canDial;
    },
    openWebPage: async (url: string) => void links.openedUrls.push(url),
    openAppSettings: async () => void links.openedSettingsCount++,
  };
  return links;
}

/** Every service as an in-memory fake that records what it was asked to do. */
export function createFakeServices(startTime?: string) {
  const clock = createFakeClock(startTime);
  const map = createFakeMap();
  const foreground = createObservableFlag();
  const online = createObservableFlag();
  const playedHaptics: ('warning' | 'tap')[] = [];
  const keepAwakeTags = new Set<string>();

  return {
    appHost: { appVersion: '1.0.0', languageCodes: ['en'], hideSplashScreen: () => {} },
    appState: {
      isForeground: foreground.getValue,
      setForeground: foreground.setValue,
      subscribe: foreground.subscribe,
    },
    clock,
    haptics: {
      played: playedHaptics,
      playWarning: () => void playedHaptics.push('warning'),
      playTap: () => void playedHaptics.push('tap'),
    },
    keepAwake: {
      enabledTags: keepAwakeTags,
      setEnabled(tag: string, isEnabled: boolean) {
        if (isEnabled) keepAwakeTags.add(tag);
        else keepAwakeTags.delete(tag);
      },
    },
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: { isOnline: online.getValue, setOnline: online.setValue, subscribe: online.subscribe },
    storage: createFakeStorage(),
    yieldToEventLoop: async () => {},
    map,
    ProviderMap: map.ProviderMap,
    ...createFakeAnchorServices(clock),
    ...createFakeGuideServices(clock),
    ...createFakeOfflineServices(clock),
    ...createFakePointServices(clock),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createServicesWithAccess(access: LocationAccess): FakeServices {
  const services = createFakeServices();
  services.location.access = access;
  return services;
}
