import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { AnchorState } from '../store/createAnchorStore';

export const { Context: AnchorContext, useSelector: useAnchorStore } =
  createStoreContext<AnchorState>('AnchorContext');
