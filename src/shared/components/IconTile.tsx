import { StyleSheet, View } from 'react-native';
import type { Tone } from '../design/colors';
import { useTheme } from '../design/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isFilled?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 44, isFilled = false }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Tint`];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={isFilled ? 'onAccent' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
