import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { GaugesState } from '../store/createGaugesStore';

export const { Context: GaugesContext, useSelector: useGaugesStore } =
  createStoreContext<GaugesState>('GaugesContext');
