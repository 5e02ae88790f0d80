import type { GuideServices } from '../../src/shared/services/guideServices';
import type { Simulator } from '../simulator/createSimulator';

export function createDevGuideServices(_simulator: Simulator): GuideServices {
  return {};
}
