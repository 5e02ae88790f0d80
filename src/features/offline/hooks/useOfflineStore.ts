import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { OfflineState } from '../store/createOfflineStore';

export const { Context: OfflineContext, useSelector: useOfflineStore } =
  createStoreContext<OfflineState>('OfflineContext');
