import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import type { MapPadding } from '../../../shared/map/mapTypes';

const SPEED_BAR_HEIGHT = 74;
const ACTION_ROW_HEIGHT = sizes.touchTarget + spacing.md;

/** Returns the parts of the map that cards cover. `sheetHeight` is that of an open bottom sheet. */
export function useMapPadding(isSheetOpen: boolean, sheetHeight: number): MapPadding {
  const { top, left, right } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return useMemo(
    () => ({
      top: top + SPEED_BAR_HEIGHT,
      left,
      right: right + (isSheetOpen && isWideLayout ? sizes.sidePanelWidth + spacing.md : 0),
      bottom: isSheetOpen && !isWideLayout ? sheetHeight : ACTION_ROW_HEIGHT,
    }),
    [isSheetOpen, isWideLayout, left, right, sheetHeight, top],
  );
}
