import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDistanceM } from '../../src/shared/geo/measure';
import { toMps } from '../../src/shared/geo/units';
import type { Unsubscribe } from '../../src/shared/services/deviceServices';
import type { FixListener, LocationAccess } from '../../src/shared/services/location';
import { advanceBoat, createBoat, type Boat } from './boat';
import { ROUTES, type Route } from './routes';

const FIX_INTERVAL_MS = 1000;
const MAX_EVENT_COUNT = 50;

/** The conditions that the panel sets. */
export interface Conditions {
  speedKmh: number;
  accuracyM: number;
  hasGps: boolean;
  isDragging: boolean;
  isOnline: boolean;
  access: LocationAccess;
  hasBackgroundAccess: boolean;
  canDial: boolean;
  gaugeMode: 'normal' | 'stale' | 'slow' | 'failing';
  isPanelHidden: boolean;
}

interface SimulatorState extends Conditions {
  route: Route;
  boat: Boat;
  /** What the stand-ins were asked to do, newest last. */
  events: string[];
  selectRoute: (route: Route) => void;
  logEvent: (description: string) => void;
  /** The boat moves only while it has a listener, so it waits for the first-launch screens. */
  subscribeToFixes: (listener: FixListener) => Unsubscribe;
}

export type Simulator = StoreApi<SimulatorState>;

declare global {
  /** Set by a browser test before the page loads. */
  var initialSimulatorState: (Partial<Conditions> & { route?: Route }) | undefined;
}

export function createSimulator(): Simulator {
  const fixListeners = new Set<FixListener>();
  const initialRoute = globalThis.initialSimulatorState?.route ?? ROUTES.crossing;

  const simulator = createStore<SimulatorState>((set, get) => ({
    route: initialRoute,
    boat: createBoat(initialRoute),
    speedKmh: initialRoute.speedKmh,
    accuracyM: 4,
    hasGps: true,
    isDragging: false,
    isOnline: true,
    access: 'granted',
    hasBackgroundAccess: true,
    canDial: true,
    gaugeMode: 'normal',
    isPanelHidden: false,
    events: [],
    ...globalThis.initialSimulatorState,

    selectRoute: (route) =>
      set({ route, boat: createBoat(route), speedKmh: route.speedKmh, isDragging: false }),
    logEvent: (description) =>
      set({ events: [...get().events, description].slice(-MAX_EVENT_COUNT) }),
    subscribeToFixes(listener) {
      fixListeners.add(listener);
      return () => fixListeners.delete(listener);
    },
  }));

  function emitFix() {
    const { boat, speedKmh, accuracyM, hasGps, isDragging, access } = simulator.getState();
    if (fixListeners.size === 0) return;
    const nextBoat = advanceBoat(boat, toMps(speedKmh), isDragging);
    simulator.setState({ boat: nextBoat });
    if (!hasGps || access !== 'granted') return;

    const { position, courseDeg, swingCenter } = nextBoat;
    const speedMps = swingCenter ? getDistanceM(boat.position, position) / 2 : toMps(speedKmh);
    const fix = { ...position, timestampMs: Date.now(), accuracyM, speedMps, courseDeg };
    for (const listener of fixListeners) listener([fix]);
  }

  setInterval(emitFix, FIX_INTERVAL_MS);
  return simulator;
}
