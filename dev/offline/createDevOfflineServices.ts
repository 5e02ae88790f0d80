import type { OfflineServices } from '../../src/shared/services/offlineServices';
import type { Simulator } from '../simulator/createSimulator';

export function createDevOfflineServices(_simulator: Simulator): OfflineServices {
  return {};
}
