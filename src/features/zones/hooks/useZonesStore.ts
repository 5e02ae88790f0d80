import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { ZonesState } from '../store/createZonesStore';

export const { Context: ZonesContext, useSelector: useZonesStore } =
  createStoreContext<ZonesState>('ZonesContext');
