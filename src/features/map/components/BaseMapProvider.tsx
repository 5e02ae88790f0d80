import { useMemo, type ReactNode } from 'react';
import { BaseMapContext } from '../../../shared/map/BaseMapContext';
import { useContentStore } from '../../content';
import { useOfflineStore } from '../../offline';
import { useSetting } from '../../settings';

interface BaseMapProviderProps {
  children: ReactNode;
}

export function BaseMapProvider({ children }: BaseMapProviderProps) {
  const shoreline = useContentStore((state) => state.shoreline);
  const tileOverlay = useOfflineStore((state) => state.tileOverlay);
  const isOutlinePreferred = useSetting('baseMap') === 'outline';
  const baseMap = useMemo(
    () => ({ shoreline, tileOverlay, isOutlinePreferred }),
    [shoreline, tileOverlay, isOutlinePreferred],
  );
  return <BaseMapContext value={baseMap}>{children}</BaseMapContext>;
}
