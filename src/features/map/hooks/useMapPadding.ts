import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useIsWideLayout } from '../../../shared/design/useIsWideLayout';
import type { MapPadding } from '../../../shared/map/mapTypes';
import { CONTROL_CLEARANCE, SPEED_BAR_CLEARANCE } from '../services/layout';

const SIDE_PANEL_CLEARANCE = CONTROL_CLEARANCE + spacing.md + sizes.sidePanelWidth;

/** Returns the parts of the map that cards cover. `sheetHeight` is that of an open bottom sheet. */
export function useMapPadding(isSheetOpen: boolean, sheetHeight: number): MapPadding {
  const { top, left, right } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return useMemo(
    () => ({
      top: top + SPEED_BAR_CLEARANCE,
      left,
      right: right + (isSheetOpen && isWideLayout ? SIDE_PANEL_CLEARANCE : 0),
      bottom: isSheetOpen && !isWideLayout ? sheetHeight : CONTROL_CLEARANCE,
    }),
    [isSheetOpen, isWideLayout, left, right, sheetHeight, top],
  );
}
