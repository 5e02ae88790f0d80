import type { FakeClock } from './fakeClock';

export function createFakeGuideServices(_clock: FakeClock) {
  return {};
}
