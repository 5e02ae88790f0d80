import './seedPropertyTests';
import { setWindowSize } from './setWindowSize';

// The real sheet needs native view handles, which the test renderer does not have.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Libraries animate on timers. Fake ones keep those updates inside `act` and cost no waiting.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

// The presets' default window is wide enough to get the tablet layout.
beforeEach(() => setWindowSize(390, 844));
