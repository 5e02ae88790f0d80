import type { Fix } from '../../src/shared/services/location';
import type { FakeServices } from './fakeServices';

/** Open water between Wädenswil and Stäfa, outside every zone. */
export const OPEN_WATER = { lat: 47.228, lon: 8.705 };

export function createFix(overrides: Partial<Fix> = {}): Fix {
  return {
    ...OPEN_WATER,
    timestampMs: 0,
    accuracyM: 5,
    speedMps: null,
    courseDeg: null,
    ...overrides,
  };
}

/** Lets one second pass, then delivers a fix with the clock's time to the foreground watcher. */
export function emitFix({ clock, location }: FakeServices, overrides: Partial<Fix> = {}) {
  clock.advance(1000);
  location.emitFixes([createFix({ timestampMs: clock.getTimeMs(), ...overrides })]);
}
