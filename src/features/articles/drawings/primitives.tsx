import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies } from '../../../shared/design/tokens';
import {
  BLACK,
  DAY_SKY,
  DAY_WATER,
  LIGHT_COLORS,
  NIGHT_SKY,
  NIGHT_WATER,
  PANEL,
  type LightColor,
} from './drawingColors';

/** The y of the water's surface in a Scene. */
export const WATERLINE_Y = 90;

interface CanvasProps {
  width?: number;
  height?: number;
  background?: string;
  children: ReactNode;
}

/** Scales a drawing of `width` by `height` units to the width of its parent. */
export function Canvas({ width = 160, height = 110, background = PANEL, children }: CanvasProps) {
  return (
    <View style={{ aspectRatio: width / height, backgroundColor: background }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** A side view. The water covers whatever `children` draw below WATERLINE_Y. */
export function Scene({ isNight = false, children }: { isNight?: boolean; children: ReactNode }) {
  return (
    <Canvas background={isNight ? NIGHT_SKY : DAY_SKY}>
      {children}
      <Rect y={WATERLINE_Y} width={160} height={20} fill={isNight ? NIGHT_WATER : DAY_WATER} />
    </Canvas>
  );
}

interface StrokeProps {
  d: string;
  color?: string;
  width?: number;
  isDashed?: boolean;
}

export function Stroke({ d, color = BLACK, width = 2, isDashed = false }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDashed ? [width, width * 2.5] : undefined}
    />
  );
}

interface LampProps {
  x: number;
  y: number;
  color: LightColor;
  radius?: number;
}

export function Lamp({ x, y, color, radius = 3.6 }: LampProps) {
  return (
    <G fill={LIGHT_COLORS[color]}>
      <Circle cx={x} cy={y} r={radius * 2.3} opacity={0.14} />
      <Circle cx={x} cy={y} r={radius * 1.55} opacity={0.28} />
      <Circle cx={x} cy={y} r={radius} />
    </G>
  );
}

interface LetteringProps {
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  color?: string;
  children: string;
}

/** Centred text. Drawings carry only numbers and units, which need no translation. */
export function Lettering({ x, y, size, color = BLACK, children }: LetteringProps) {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      fontSize={size}
      fontFamily={fontFamilies.bold}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}

interface ArrowheadProps {
  x: number;
  y: number;
  /** Clockwise from straight up. */
  headingDeg: number;
  color?: string;
}

export function Arrowhead({ x, y, headingDeg, color = BLACK }: ArrowheadProps) {
  return (
    <Path d="M0 -6L5 3H-5Z" fill={color} transform={`translate(${x} ${y}) rotate(${headingDeg})`} />
  );
}
