import type { PointServices } from '../../src/shared/services/pointServices';
import type { Simulator } from '../simulator/createSimulator';

export function createDevPointServices(_simulator: Simulator): PointServices {
  return {};
}
