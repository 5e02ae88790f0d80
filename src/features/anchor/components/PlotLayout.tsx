import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../../shared/components/Card';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { sizes, spacing } from '../../../shared/design/tokens';
import { useHasSideColumn } from '../hooks/useHasSideColumn';

const HEADER_HEIGHT = 56;
const MAX_PLOT_SIZE = 640;
const MIN_STACKED_PLOT_SIZE = 200;
/** Header, figures, slider, secondary actions and footer, which share a phone's height with the plot. */
const STACKED_CONTROLS_HEIGHT = 470;

interface PlotLayoutProps {
  renderPlot: (size: number) => ReactNode;
  /** Stays visible below the scrolling controls. */
  footer: ReactNode;
  children: ReactNode;
}

/** Puts the plot above the controls in an upright window, and beside them in a wide one. */
export function PlotLayout({ renderPlot, footer, children }: PlotLayoutProps) {
  const hasSideColumn = useHasSideColumn();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right - 2 * spacing.lg;
  const height = window.height - insets.top - insets.bottom;
  const freeHeight = height - STACKED_CONTROLS_HEIGHT * Math.max(1, window.fontScale);
  const plotSize = hasSideColumn
    ? Math.min(width - sizes.sidePanelWidth, height - HEADER_HEIGHT - spacing.xxxl, MAX_PLOT_SIZE)
    : Math.min(width, Math.max(MIN_STACKED_PLOT_SIZE, freeHeight), MAX_PLOT_SIZE);

  return (
    <View style={styles.columns}>
      {hasSideColumn && <Card style={styles.plotColumn}>{renderPlot(plotSize)}</Card>}
      <View style={hasSideColumn ? styles.sideColumn : styles.onlyColumn}>
        <ScrollContent>
          {!hasSideColumn && renderPlot(plotSize)}
          {children}
        </ScrollContent>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  plotColumn: {
    flex: 1,
    justifyContent: 'center',
    padding: 0,
    marginLeft: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  sideColumn: { width: sizes.sidePanelWidth },
  onlyColumn: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
