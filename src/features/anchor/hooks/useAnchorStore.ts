import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { AnchorState } from '../store/anchorState';

export const {
  Context: AnchorContext,
  useSelector: useAnchorStore,
  useStoreApi: useAnchorStoreApi,
} = createStoreContext<AnchorState>('AnchorContext');
