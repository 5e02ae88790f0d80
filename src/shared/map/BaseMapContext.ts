import { createContext } from 'react';
import { useRequiredContext } from '../store/useRequiredContext';
import type { TileOverlay } from './mapTypes';
import type { Shoreline } from './shorelineSchema';

/** What every MapView draws beneath its own layers. */
export interface BaseMap {
  shoreline: Shoreline;
  /** The installed offline pack, or null. */
  tileOverlay: TileOverlay | null;
  /** True when the user chose the built-in chart, which never contacts Google. */
  isOutlinePreferred: boolean;
}

export const BaseMapContext = createContext<BaseMap | null>(null);

export function useBaseMap(): BaseMap {
  return useRequiredContext(BaseMapContext, 'BaseMapContext');
}
