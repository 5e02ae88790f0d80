import { randomUUID } from 'expo-crypto';
import type { PointServices } from '../../shared/services/pointServices';
import { gpxExchange } from './gpxExchange';

export function createNativePointServices(): PointServices {
  return {
    createUuid: randomUUID,
    gpxExchange,
  };
}
