import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { ChartColors } from '../../../shared/design/chartColors';
import { useTheme } from '../../../shared/design/theme';
import { radii } from '../../../shared/design/tokens';
import type { Zone } from '../../content/core';

const SIZE = 36;
const FRAME = { x: 1, y: 1, width: SIZE - 2, height: SIZE - 2, rx: radii.sm - 1, strokeWidth: 2 };
const HATCH_PATH = 'M0 14L14 0M0 25L25 0M0 36L36 0M11 36L36 11M22 36L36 22';

function renderSample(type: Zone['type'], colors: ChartColors) {
  switch (type) {
    case 'speedShore':
      return (
        <>
          <Rect width={SIZE} height={SIZE / 2} fill={colors.speedZoneInnerFill} />
          <Rect y={SIZE / 2} width={SIZE} height={SIZE / 2} fill={colors.speedZoneOuterFill} />
          <Rect {...FRAME} fill="none" stroke={colors.speedZoneEdge} />
        </>
      );
    case 'exclusion':
      return (
        <>
          <Rect {...FRAME} fill={colors.exclusionFill} stroke={colors.exclusionEdge} />
          <Path d={HATCH_PATH} stroke={colors.exclusionEdge} strokeWidth={1.5} />
        </>
      );
    case 'sportBan':
      return (
        <Rect
          {...FRAME}
          fill={colors.sportBanFill}
          stroke={colors.sportBanEdge}
          strokeDasharray="5 3.25"
        />
      );
  }
}

interface ZoneSwatchProps {
  type: Zone['type'];
}

/** A decorative sample of how the chart draws zones of `type`. */
export function ZoneSwatch({ type }: ZoneSwatchProps) {
  const colors = useTheme().chartColors;
  return (
    <View aria-hidden style={styles.swatch}>
      <Svg width={SIZE} height={SIZE}>
        {renderSample(type, colors)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SIZE, height: SIZE, borderRadius: radii.sm, overflow: 'hidden' },
});
