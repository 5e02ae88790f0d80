import type { OfflineServices } from '../../shared/services/offlineServices';

export function createNativeOfflineServices(): OfflineServices {
  return {};
}
