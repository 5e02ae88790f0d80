import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { BLACK, GREEN, HULL, LAND, NIGHT_HULL, RED, WHITE, YELLOW } from './drawingColors';
import { Lamp, Scene, Stroke, WATERLINE_Y } from './primitives';

type ConeDirection = 'up' | 'down';

/** Puts the origin on the water's surface at `x`. */
function Afloat({ x, scale = 1, children }: { x: number; scale?: number; children: ReactNode }) {
  return <G transform={`translate(${x} ${WATERLINE_Y}) scale(${scale})`}>{children}</G>;
}

function BallBuoy({ x, scale, topColor }: { x: number; scale?: number; topColor?: string }) {
  return (
    <Afloat x={x} scale={scale}>
      <Circle cy={-7} r={10} fill={YELLOW} />
      {topColor && <Path d="M-9.5 -10A10 10 0 0 1 9.5 -10Z" fill={topColor} />}
      <Circle cy={-7} r={10} fill="none" stroke={BLACK} strokeWidth={0.5} />
    </Afloat>
  );
}

/** A cone that is 22 units high, with its top at `y`. */
function Cone({ y, direction, color }: { y: number; direction: ConeDirection; color: string }) {
  const outline = direction === 'up' ? `M0 ${y}l13 22h-26Z` : `M-13 ${y}h26l-13 22Z`;
  return <Path d={outline} fill={color} />;
}

function Pole({ x, children }: { x: number; children: ReactNode }) {
  return (
    <Afloat x={x}>
      <Stroke d="M0 0V-54" color={HULL} width={2.5} />
      {children}
    </Afloat>
  );
}

function CardinalMark({ upper, lower }: { upper: ConeDirection; lower: ConeDirection }) {
  return (
    <Scene>
      <Pole x={80}>
        <Cone y={-76} direction={upper} color={BLACK} />
        <Cone y={-51} direction={lower} color={BLACK} />
      </Pole>
    </Scene>
  );
}

/** A white float, 36 units square, with `redPart` painted on it. */
function NetFloat({ x, redPart }: { x: number; redPart: string }) {
  return (
    <Afloat x={x}>
      <Rect x={-18} y={-36} width={36} height={36} fill={WHITE} />
      <Path d={redPart} fill={RED} />
      <Rect x={-18} y={-36} width={36} height={36} fill="none" stroke={BLACK} strokeWidth={1} />
    </Afloat>
  );
}

export const BUOY_DRAWINGS = {
  'buoy-closed-area': (
    <Scene>
      <BallBuoy x={30} scale={1.7} />
      <BallBuoy x={80} scale={1.7} />
      <BallBuoy x={130} scale={1.7} />
    </Scene>
  ),
  'buoy-ski-lane': (
    <Scene>
      <BallBuoy x={64} />
      <BallBuoy x={96} />
      <BallBuoy x={28} scale={2} topColor={RED} />
      <BallBuoy x={132} scale={2} topColor={GREEN} />
    </Scene>
  ),
  'buoy-fairway': (
    <Scene>
      <Rect x={26} y={46} width={32} height={46} rx={2} fill={RED} />
      <Path d="M118 42L139 92H97Z" fill={GREEN} />
    </Scene>
  ),
  'buoy-harbour-lights': (
    <Scene isNight>
      <Path d="M0 74H50L58 92H0ZM160 74H110L102 92H160Z" fill={NIGHT_HULL} />
      <Stroke d="M42 74V42M118 74V42" color={NIGHT_HULL} width={3} />
      <Lamp x={42} y={38} radius={6} color="red" />
      <Lamp x={118} y={38} radius={6} color="green" />
    </Scene>
  ),
  'buoy-obstacle': (
    <Scene>
      <Pole x={80}>
        <Cone y={-70} direction="down" color={RED} />
      </Pole>
    </Scene>
  ),
  'buoy-shoal': (
    <Scene>
      <Path d="M116 92Q134 66 160 58V92Z" fill={LAND} />
      <Pole x={36}>
        <Rect x={-10} y={-70} width={20} height={24} fill={RED} />
      </Pole>
      <Pole x={96}>
        <Cone y={-70} direction="up" color={GREEN} />
      </Pole>
    </Scene>
  ),
  'buoy-north': <CardinalMark upper="up" lower="up" />,
  'buoy-east': <CardinalMark upper="up" lower="down" />,
  'buoy-south': <CardinalMark upper="down" lower="down" />,
  'buoy-west': <CardinalMark upper="down" lower="up" />,
  'buoy-bottom-net': (
    <Scene>
      <NetFloat x={50} redPart="M-18 -36h36v18h-36Z" />
      <NetFloat x={110} redPart="M-18 -36h18v36h-18Z" />
    </Scene>
  ),
  'buoy-floating-net': (
    <Scene>
      <NetFloat x={80} redPart="M-18 -36h36l-36 36Z" />
    </Scene>
  ),
};
