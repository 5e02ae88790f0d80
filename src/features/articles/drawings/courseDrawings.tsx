import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { BLACK, BLUE, DAY_SKY, HULL, LAND, ORANGE, RED, WHITE } from './drawingColors';
import { Arrowhead, Canvas, Lettering, Stroke } from './primitives';

const INNER_ZONE_COLOR = '#FFC98A';
const OUTER_ZONE_COLOR = '#FFE6C4';

interface BoatProps {
  x: number;
  y: number;
  /** Clockwise from straight up. */
  headingDeg: number;
  color: string;
  /** The side on which the sail stands, which is away from the wind. A motorboat has none. */
  sailSide?: 'port' | 'starboard';
}

/** A boat seen from above. */
function Boat({ x, y, headingDeg, color, sailSide }: BoatProps) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${headingDeg})`}>
      <Path d="M0 -16Q9 -6 6.5 14H-6.5Q-9 -6 0 -16Z" fill={color} stroke={BLACK} strokeWidth={1} />
      {sailSide ? (
        <Stroke d={sailSide === 'port' ? 'M0 -6Q-13 0 -13 14' : 'M0 -6Q13 0 13 14'} width={2.5} />
      ) : (
        <Rect x={-4} y={-3} width={8} height={5} rx={1.5} fill={BLACK} />
      )}
    </G>
  );
}

/** A dashed track along the path `d`, with an arrowhead at its end (`x`, `y`). */
function Track({ d, x, y, headingDeg }: { d: string; x: number; y: number; headingDeg: number }) {
  return (
    <G>
      <Stroke d={d} color={HULL} width={1.6} isDashed />
      <Arrowhead x={x} y={y} headingDeg={headingDeg} color={HULL} />
    </G>
  );
}

/** Open water with the wind blowing from the top. */
function SailingArea({ children }: { children: ReactNode }) {
  return (
    <Canvas background={DAY_SKY}>
      {[66, 80, 94].map((x) => (
        <G key={x}>
          <Stroke d={`M${x} 6V17`} color={BLUE} />
          <Arrowhead x={x} y={18} headingDeg={180} color={BLUE} />
        </G>
      ))}
      {children}
    </Canvas>
  );
}

function SpeedLimit({ x }: { x: number }) {
  return (
    <G>
      <Rect x={x - 16} y={18} width={32} height={32} fill={WHITE} stroke={RED} strokeWidth={4} />
      <Lettering x={x} y={40} size={17}>
        10
      </Lettering>
    </G>
  );
}

export const COURSE_DRAWINGS = {
  'shore-zones': (
    <Canvas width={320} height={150} background={DAY_SKY}>
      <Rect width={250} height={150} fill={OUTER_ZONE_COLOR} />
      <Rect width={150} height={150} fill={INNER_ZONE_COLOR} />
      <Path d="M0 0H50Q44 38 50 75T50 150H0Z" fill={LAND} />
      <Stroke d="M150 0V126M250 0V126" color={ORANGE} width={1.5} />
      <Rect x={44} y={82} width={20} height={8} fill={HULL} />
      <SpeedLimit x={100} />
      <SpeedLimit x={200} />
      <Boat x={128} y={86} headingDeg={270} color={WHITE} />
      <Track d="M107 86H78" x={76} y={86} headingDeg={270} />
      <Boat x={200} y={106} headingDeg={0} color={WHITE} />
      <Track d="M200 85V68" x={200} y={66} headingDeg={0} />
      <Lettering x={150} y={142} size={13}>
        150 m
      </Lettering>
      <Lettering x={250} y={142} size={13}>
        300 m
      </Lettering>
    </Canvas>
  ),
  'way-crossing': (
    <Canvas background={DAY_SKY}>
      <Boat x={52} y={90} headingDeg={0} color={ORANGE} />
      <Track d="M53 70Q56 56 84 58T134 34" x={135} y={32} headingDeg={20} />
      <Boat x={100} y={28} headingDeg={270} color={WHITE} />
      <Track d="M79 28H26" x={24} y={28} headingDeg={270} />
    </Canvas>
  ),
  'way-head-on': (
    <Canvas background={DAY_SKY}>
      <Boat x={24} y={55} headingDeg={90} color={ORANGE} />
      <Track d="M45 55C62 55 62 82 84 82H112" x={114} y={82} headingDeg={90} />
      <Boat x={136} y={55} headingDeg={270} color={ORANGE} />
      <Track d="M115 55C98 55 98 28 76 28H48" x={46} y={28} headingDeg={270} />
    </Canvas>
  ),
  'way-opposite-tacks': (
    <SailingArea>
      <Boat x={30} y={78} headingDeg={55} color={ORANGE} sailSide="starboard" />
      <Track d="M47 67C66 58 76 94 118 95" x={120} y={95} headingDeg={90} />
      <Boat x={118} y={68} headingDeg={305} color={WHITE} sailSide="port" />
      <Track d="M101 56L76 39" x={74} y={38} headingDeg={305} />
    </SailingArea>
  ),
  'way-same-tack': (
    <SailingArea>
      <Boat x={28} y={36} headingDeg={110} color={ORANGE} sailSide="starboard" />
      <Track d="M48 43Q76 53 118 34" x={120} y={33} headingDeg={65} />
      <Boat x={46} y={85} headingDeg={70} color={WHITE} sailSide="starboard" />
      <Track d="M66 78L128 55" x={130} y={54} headingDeg={70} />
    </SailingArea>
  ),
};
