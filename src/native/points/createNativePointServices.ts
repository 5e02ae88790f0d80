import type { PointServices } from '../../shared/services/pointServices';

export function createNativePointServices(): PointServices {
  return {};
}
