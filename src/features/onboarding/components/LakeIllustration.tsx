import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../shared/design/theme';

interface LakeIllustrationProps {
  /** Adds sky above the scene, for a frame that is higher than wide. */
  isTall?: boolean;
  style: ViewStyle;
}

/** A sailing boat on a lake before mountains, cropped to the size that `style` gives it. */
export function LakeIllustration({ isTall = false, style }: LakeIllustrationProps) {
  const { colors, chartColors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={isTall ? '0 -200 800 520' : '0 0 800 260'}
        preserveAspectRatio="xMidYMax slice"
      >
        <Rect y={-200} width={800} height={460} fill={colors.primaryTint} />
        <Circle cx={520} cy={92} r={24} fill={chartColors.speedZoneEdge} opacity={0.75} />
        <Path
          d="M0 150 70 96l50 30 80-62 62 58 44-34 58 52 52-30 60 36 70-40 46 22 72-64 64 58 72-30v110H0z"
          fill={colors.primary}
          opacity={0.16}
        />
        <Path
          d="M0 164c90-30 150-26 230-8s130 26 200 24 120-34 200-38 120 10 170 18v42H0z"
          fill={colors.primary}
          opacity={0.26}
        />
        <Rect y={196} width={800} height={124} fill={chartColors.water} />
        <G stroke={colors.primary} strokeWidth={3} strokeLinecap="round" opacity={0.3}>
          <Path d="M70 222h60M170 242h44M250 214h40M330 240h110M496 216h50M512 230h22M610 240h70M700 216h40" />
        </G>
        <Path d="M384 92v108h-62c18-44 38-80 62-108z" fill={colors.surface} />
        <Path d="M392 108c26 28 42 58 48 92h-48z" fill={colors.primary} />
        <Path d="M316 206h134l-18 22h-100z" fill={colors.text} />
        <Path d="M472 232l5-20h6l5 20z" fill={chartColors.speedZoneEdge} />
      </Svg>
    </View>
  );
}
