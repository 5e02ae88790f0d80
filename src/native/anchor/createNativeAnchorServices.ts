import type { AnchorServices } from '../../shared/services/anchorServices';

export function createNativeAnchorServices(): AnchorServices {
  return {};
}
