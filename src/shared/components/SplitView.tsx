import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../design/tokens';
import { useIsWideLayout } from '../design/useIsWideLayout';

interface SplitViewProps {
  list: ReactNode;
  /** Shown beside the list in the wide layout only. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps) {
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.row}>
      <View style={isWideLayout ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isWideLayout && <View style={styles.flexiblePane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  listPane: { width: sizes.sidePanelWidth },
  flexiblePane: { flex: 1 },
});
