import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchPlot } from './WatchPlot';

const MIN_PLOT_SIZE = 140;

/** Fills the height that the alert's texts and buttons leave, and stays empty where it is too little. */
export function AlertPlot() {
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size >= MIN_PLOT_SIZE && (
        <View style={[StyleSheet.absoluteFill, styles.plot]}>
          <WatchPlot size={size} tone="danger" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  plot: { justifyContent: 'center' },
});
