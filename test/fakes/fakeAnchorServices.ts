import type { FakeClock } from './fakeClock';

export function createFakeAnchorServices(_clock: FakeClock) {
  return {};
}
