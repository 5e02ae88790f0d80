import { G, Path } from 'react-native-svg';
import { Stroke } from './primitives';

// Side views for a Scene, bow to the right, which shows the starboard side. Every mast is at MAST_X.

export const MAST_X = 84;

interface VesselProps {
  color: string;
  /** The y of the mast's top. Without it there is no mast. */
  mastTopY?: number;
}

function Mast({ color, mastTopY }: VesselProps) {
  return mastTopY === undefined ? null : <Stroke d={`M${MAST_X} 80V${mastTopY}`} color={color} />;
}

export function Motorboat({ color, mastTopY }: VesselProps) {
  return (
    <G>
      <Mast color={color} mastTopY={mastTopY} />
      <Path
        d="M28 76H56L60 60H94L108 74L136 71Q130 86 118 92H31ZM66 64L64 72H78V64ZM82 64V72H99L92 64Z"
        fill={color}
        fillRule="evenodd"
      />
    </G>
  );
}

export function OpenBoat({ color, mastTopY }: VesselProps) {
  return (
    <G>
      <Mast color={color} mastTopY={mastTopY} />
      <Path d="M40 78Q84 82 124 74Q119 87 110 92H44Z" fill={color} />
    </G>
  );
}

export function Yacht({ color, hasSails = true }: { color: string; hasSails?: boolean }) {
  return (
    <G>
      <Mast color={color} mastTopY={14} />
      {hasSails && <Path d="M81 20V71H44ZM87 26V73H124Z" fill={color} opacity={0.5} />}
      <Path d="M32 79H62L65 74H96L102 78L132 76Q124 88 114 92H38Z" fill={color} />
    </G>
  );
}

export function PassengerShip({ color, mastTopY }: VesselProps) {
  const windows = [34, 48, 62, 76, 90, 104].map((x) => `M${x} 68h9v6h-9Z`).join('');
  return (
    <G>
      <Mast color={color} mastTopY={mastTopY} />
      <Path d="M44 64V54H56L54 45H64L66 54H100L106 64Z" fill={color} />
      <Path
        d={`M12 79H26V63H116L124 78L150 75Q144 87 134 92H17Z${windows}`}
        fill={color}
        fillRule="evenodd"
      />
    </G>
  );
}
