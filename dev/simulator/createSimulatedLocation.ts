import type { LocationProvider } from '../../src/shared/services/location';
import type { Simulator } from './createSimulator';

/** The simulated user agrees to every prompt and finds the switch for location services. */
export function createSimulatedLocation(simulator: Simulator): LocationProvider {
  return {
    getAccess: async () => simulator.getState().access,
    async requestAccess() {
      simulator.setState({ access: 'granted' });
      return 'granted';
    },
    openLocationSettings: async () => simulator.setState({ access: 'granted' }),
    watchFixes: async (listener) => simulator.getState().subscribeToFixes(listener),
  };
}
