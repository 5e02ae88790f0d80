import type { GuideServices } from '../../shared/services/guideServices';

export function createNativeGuideServices(): GuideServices {
  return {};
}
