import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { BLACK, BLUE, GREEN, HULL, LIGHT_COLORS, RED, WHITE, YELLOW } from './drawingColors';
import { Arrowhead, Scene, Stroke } from './primitives';
import { MAST_X, Motorboat, OpenBoat, PassengerShip } from './vessels';

const MAST_TOP_Y = 14;

function Ball({ color }: { color: string }) {
  return <Circle cx={MAST_X} cy={24} r={11} fill={color} stroke={BLACK} strokeWidth={0.8} />;
}

/** Puts the origin at the top of the mast, where a flag is hoisted. */
function Hoist({ vessel, children }: { vessel: ReactNode; children: ReactNode }) {
  return (
    <Scene>
      {vessel}
      <G transform={`translate(${MAST_X + 1} ${MAST_TOP_Y})`} stroke={BLACK} strokeWidth={0.6}>
        {children}
      </G>
    </Scene>
  );
}

/** A person who stands in an OpenBoat. `arms` is a path that starts at the shoulders, (76, 52). */
function Crew({ arms, children }: { arms: string; children: ReactNode }) {
  return (
    <Scene>
      <OpenBoat color={HULL} />
      <Circle cx={76} cy={41} r={5.5} fill={BLACK} />
      <Stroke d="M76 52V66L71 79M76 66L81 79" width={5.5} />
      <Stroke d={arms} width={4} />
      {children}
    </Scene>
  );
}

const MOTORBOAT = <Motorboat color={HULL} mastTopY={MAST_TOP_Y} />;
const OPEN_BOAT = <OpenBoat color={HULL} mastTopY={MAST_TOP_Y} />;
const RAISED_ARM = 'M76 52L93 41M76 52L66 64';
const HAND_FLAG = (
  <G>
    <Path d="M97 16h22v16h-24Z" fill={RED} />
    <Stroke d="M93 44L97 16" width={1.6} />
  </G>
);

export const DAY_SHAPE_DRAWINGS = {
  'shape-priority': (
    <Scene>
      <PassengerShip color={HULL} mastTopY={MAST_TOP_Y + 4} />
      <Ball color={GREEN} />
    </Scene>
  ),
  'shape-fisher': (
    <Scene>
      <OpenBoat color={HULL} mastTopY={MAST_TOP_Y + 4} />
      <Ball color={YELLOW} />
    </Scene>
  ),
  'shape-trolling': (
    <Scene>
      <OpenBoat color={HULL} mastTopY={MAST_TOP_Y + 4} />
      <Stroke d="M54 80L34 56L6 90" color={HULL} width={1} />
      <Ball color={WHITE} />
    </Scene>
  ),
  'shape-diving': (
    <Hoist vessel={OPEN_BOAT}>
      <Rect width={19} height={30} fill={WHITE} />
      <Path d="M19 0H40L30 15L40 30H19Z" fill={BLUE} />
    </Hoist>
  ),
  'shape-no-wash': (
    <Hoist vessel={MOTORBOAT}>
      <Rect width={34} height={15} fill={RED} />
      <Rect y={15} width={34} height={15} fill={WHITE} />
    </Hoist>
  ),
  'shape-anchor-hazard': (
    <Hoist vessel={MOTORBOAT}>
      <Rect width={22} height={18} fill={WHITE} />
      <Rect y={22} width={22} height={18} fill={WHITE} />
    </Hoist>
  ),
  'shape-contact': (
    <Hoist vessel={MOTORBOAT}>
      <Rect width={18} height={30} fill={YELLOW} />
      <Rect x={18} width={18} height={30} fill={BLUE} />
    </Hoist>
  ),
  'shape-disabled': (
    <Crew arms={RAISED_ARM}>
      {HAND_FLAG}
      <Stroke d="M126 14Q138 26 134 44" color={HULL} width={1.6} />
      <Arrowhead x={126} y={14} headingDeg={-45} color={HULL} />
      <Arrowhead x={134} y={44} headingDeg={195} color={HULL} />
    </Crew>
  ),
  'distress-flag': (
    <Crew arms={RAISED_ARM}>
      {HAND_FLAG}
      <Stroke d="M86 20A24 24 0 1 1 108 55" color={HULL} width={1.6} />
      <Arrowhead x={106} y={55} headingDeg={270} color={HULL} />
    </Crew>
  ),
  'distress-arms': (
    <Crew arms="M52 52H100">
      <G opacity={0.3}>
        <Stroke d="M56 37L76 52L96 37M56 67L76 52L96 67" width={4} />
      </G>
      <Stroke d="M42 38Q36 52 42 66M110 38Q116 52 110 66" color={HULL} width={1.6} />
      <Arrowhead x={42} y={38} headingDeg={25} color={HULL} />
      <Arrowhead x={42} y={66} headingDeg={155} color={HULL} />
      <Arrowhead x={110} y={38} headingDeg={-25} color={HULL} />
      <Arrowhead x={110} y={66} headingDeg={205} color={HULL} />
    </Crew>
  ),
  'distress-flare': (
    <Crew arms={RAISED_ARM}>
      <Stroke d="M96 38Q104 24 116 21" color={HULL} width={1.5} isDashed />
      <Circle cx={128} cy={20} r={5} fill={RED} />
      <Stroke
        d="M128 11V6M128 29V34M137 20H142M135 13L138 10M135 27L138 30M121 13L118 10M121 27L118 30"
        color={LIGHT_COLORS.red}
      />
    </Crew>
  ),
};
