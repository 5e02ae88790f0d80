import type { FakeClock } from './fakeClock';

export function createFakePointServices(_clock: FakeClock) {
  return {};
}
