import { Circle, G, Path } from 'react-native-svg';
import { Lettering, Stroke } from './primitives';

// The symbols on waterway signs. Each fills 60 by 60 units around the origin.

export interface PictogramProps {
  color: string;
}

const PROPELLER_BLADE = 'M0 0C-13 -8 -13 -27 0 -27C13 -27 9 -10 0 0Z';

export function Propeller({ color }: PictogramProps) {
  return (
    <G fill={color} transform="translate(0 3)">
      {[0, 120, 240].map((angleDeg) => (
        <Path key={angleDeg} d={PROPELLER_BLADE} transform={`rotate(${angleDeg})`} />
      ))}
      <Circle r={6} />
    </G>
  );
}

export function WaterSkier({ color }: PictogramProps) {
  return (
    <G>
      <Circle cx={17} cy={-21} r={5} fill={color} />
      <Stroke d="M14 -11L11 5L0 8L-4 20" color={color} width={6} />
      <Stroke d="M13 -10L-6 -6" color={color} width={4} />
      <Stroke d="M-6 -6L-28 -2" color={color} width={1.8} />
      <Stroke d="M20 26L-18 22Q-23 21 -25 16" color={color} width={3.5} />
    </G>
  );
}

export function SailingBoat({ color }: PictogramProps) {
  return (
    <Path d="M2 -28V12H22ZM-2 -22V12H-23ZM-27 16H27Q23 26 15 26H-15Q-23 26 -27 16Z" fill={color} />
  );
}

export function Windsurfer({ color }: PictogramProps) {
  return (
    <G>
      <Path d="M-6 21L2 -29Q-20 -16 -26 9Z" fill={color} />
      <Circle cx={21} cy={-14} r={4.5} fill={color} />
      <Stroke d="M18 -5L14 8L7 13L5 22" color={color} width={5} />
      <Stroke d="M18 -5L-2 -4" color={color} width={3.2} />
      <Stroke d="M22 26H-16Q-22 26 -25 22" color={color} width={3.5} />
    </G>
  );
}

export function Kitesurfer({ color }: PictogramProps) {
  return (
    <G>
      <Path d="M-27 -6Q-29 -30 -3 -28Q-18 -21 -27 -6Z" fill={color} />
      <Stroke d="M-27 -6L4 2L-3 -28" color={color} width={1.2} />
      <Circle cx={23} cy={-6} r={4.5} fill={color} />
      <Stroke d="M19 2L14 13L6 15L2 23" color={color} width={5} />
      <Stroke d="M19 2H5" color={color} width={3.2} />
      <Stroke d="M17 28L-12 23" color={color} width={3.5} />
    </G>
  );
}

export function Swimmer({ color }: PictogramProps) {
  return (
    <G>
      <Circle cx={17} cy={-7} r={6} fill={color} />
      <Stroke d="M-21 5L5 0L-5 -14L9 -20" color={color} width={6} />
      <Stroke d="M-27 15q4.5 -5 9 0t9 0t9 0t9 0t9 0t9 0" color={color} width={3.5} />
    </G>
  );
}

export function LetterP({ color }: PictogramProps) {
  return (
    <Lettering x={1} y={23} size={64} color={color}>
      P
    </Lettering>
  );
}

export function Anchor({ color }: PictogramProps) {
  return (
    <G>
      <Circle cy={-21} r={4.5} fill="none" stroke={color} strokeWidth={3.5} />
      <Stroke d="M0 -15V24M-10 -9H10M-20 11Q-16 24 0 24Q16 24 20 11" color={color} width={5} />
      <Path d="M-23 2L-26 17L-13 12ZM23 2L26 17L13 12Z" fill={color} />
    </G>
  );
}

export function InvertedAnchor({ color }: PictogramProps) {
  return (
    <G transform="rotate(180)">
      <Anchor color={color} />
    </G>
  );
}

export function Bollard({ color }: PictogramProps) {
  return (
    <G>
      <Path d="M-21 -14Q-21 -23 -6 -23T9 -14L4 -10V18H18V25H-28V18H-16V-10Z" fill={color} />
      <Stroke d="M-19 0H7L27 -9M-19 7H7L16 -4" color={color} width={3} />
    </G>
  );
}

export function TurningArrow({ color }: PictogramProps) {
  return (
    <G>
      <Stroke d="M15 14A20 20 0 1 1 18 -8" color={color} width={6} />
      <Path d="M8 -7L29 -13L23 6Z" fill={color} />
    </G>
  );
}

export function Waves({ color }: PictogramProps) {
  return (
    <Stroke
      d="M-26 -9q6.5 -9 13 0t13 0t13 0t13 0M-26 10q6.5 -9 13 0t13 0t13 0t13 0"
      color={color}
      width={5.5}
    />
  );
}

const UP_ARROW = 'M0 -22L11 -5H4V22H-4V-5H-11Z';

export function ParallelArrows({ color }: PictogramProps) {
  return (
    <G fill={color}>
      <Path d={UP_ARROW} transform="translate(-14 5)" />
      <Path d={UP_ARROW} transform="translate(14 -5)" />
    </G>
  );
}

export function OpposingArrows({ color }: PictogramProps) {
  return (
    <G fill={color}>
      <Path d={UP_ARROW} transform="translate(-14 0) rotate(180)" />
      <Path d={UP_ARROW} transform="translate(14 0)" />
    </G>
  );
}

export function RightArrow({ color }: PictogramProps) {
  return <Path d="M-28 -6H8V-16L29 0L8 16V6H-28Z" fill={color} />;
}

export function CableFerry({ color }: PictogramProps) {
  return <Path d="M-28 -2H-11V-14H11V-2H28L20 9H-20ZM-30 15H30V20H-30Z" fill={color} />;
}

export function Weir({ color }: PictogramProps) {
  return <Path d="M-28 -13H28V15H21V-4H11.7V15H4.7V-4H-4.7V15H-11.7V-4H-21V15H-28Z" fill={color} />;
}

export function DiagonalStripe({ color }: PictogramProps) {
  return <Path d="M-35 -35H-27L35 27V35H27L-35 -27Z" fill={color} />;
}

export function LightningBolt({ color }: PictogramProps) {
  return <Path d="M9 -29L-16 5H-2L-9 29L17 -7H2Z" fill={color} />;
}
