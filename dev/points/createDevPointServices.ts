import { Platform } from 'react-native';
import { createNativePointServices } from '../../src/native/points/createNativePointServices';
import type { PointServices } from '../../src/shared/services/pointServices';
import type { Simulator } from '../simulator/createSimulator';
import { createBrowserGpxExchange } from './createBrowserGpxExchange';

/** A development build on a phone keeps the real share sheet and document picker. */
export function createDevPointServices(simulator: Simulator): PointServices {
  const nativeServices = createNativePointServices();
  if (Platform.OS !== 'web') return nativeServices;
  return { ...nativeServices, gpxExchange: createBrowserGpxExchange(simulator) };
}
