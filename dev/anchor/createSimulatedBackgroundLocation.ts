import type {
  BackgroundFixHandler,
  BackgroundLocation,
} from '../../src/shared/services/anchorServices';
import type { Unsubscribe } from '../../src/shared/services/deviceServices';
import type { Simulator } from '../simulator/createSimulator';

/** As on a phone, the task repeats the foreground watcher's fixes and goes on in a hidden tab. */
export function createSimulatedBackgroundLocation(simulator: Simulator): BackgroundLocation {
  let handler: BackgroundFixHandler | null = null;
  let unsubscribe: Unsubscribe | null = null;

  return {
    defineTask(newHandler) {
      handler = newHandler;
    },
    hasAccess: async () => simulator.getState().hasBackgroundAccess,
    async requestAccess() {
      simulator.setState({ hasBackgroundAccess: true });
      return true;
    },
    async start() {
      unsubscribe ??= simulator.getState().subscribeToFixes((fixes) => void handler?.(fixes));
    },
    async stop() {
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
