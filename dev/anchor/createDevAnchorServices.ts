import type { AnchorServices } from '../../src/shared/services/anchorServices';
import type { Simulator } from '../simulator/createSimulator';

export function createDevAnchorServices(_simulator: Simulator): AnchorServices {
  return {};
}
