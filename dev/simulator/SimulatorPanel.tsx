import type { Simulator } from './createSimulator';

export function SimulatorPanel(_props: { simulator: Simulator }) {
  return null;
}
