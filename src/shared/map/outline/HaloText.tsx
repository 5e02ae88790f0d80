import { G, Text } from 'react-native-svg';
import type { LabelFont } from './rectangles';

const HALO_WIDTH = 3;
/** Half of Inter's cap height, in em: the distance from a label's centre to its baseline. */
const BASELINE_SHIFT_EM = 0.36;

interface HaloTextProps {
  text: string;
  x: number;
  y: number;
  font: LabelFont;
  color: string;
  haloColor: string;
}

/** SVG text centred on (`x`, `y`), with an outline that sets it off from the chart. */
export function HaloText({ text, x, y, font, color, haloColor }: HaloTextProps) {
  const textProps = { ...font, x, y: y + font.fontSize * BASELINE_SHIFT_EM };
  return (
    <G>
      <Text
        {...textProps}
        textAnchor="middle"
        fill="none"
        stroke={haloColor}
        strokeWidth={HALO_WIDTH}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} textAnchor="middle" fill={color}>
        {text}
      </Text>
    </G>
  );
}
