import type { FakeClock } from './fakeClock';

export function createFakeOfflineServices(_clock: FakeClock) {
  return {};
}
