import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { LIGHT_COLORS, NIGHT_HULL, NIGHT_SKY, WHITE, type LightColor } from './drawingColors';
import { Canvas, Lamp, Lettering, Scene, Stroke } from './primitives';
import { MAST_X, Motorboat, OpenBoat, PassengerShip, Yacht } from './vessels';

const LAMP_SPACING = 15;

/** Returns the path of a sector around the origin. Angles run clockwise from straight up. */
function getSectorPath(radius: number, fromDeg: number, toDeg: number): string {
  const [start, end] = [fromDeg, toDeg].map((angleDeg) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    return `${radius * Math.sin(angleRad)} ${-radius * Math.cos(angleRad)}`;
  });
  const largeArcFlag = toDeg - fromDeg > 180 ? 1 : 0;
  return `M0 0L${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}Z`;
}

/** The sectors of the two sidelights and the stern light, seen from above. */
function RunningSectors({ radius }: { radius: number }) {
  return (
    <G>
      <Path d={getSectorPath(radius, 0, 112.5)} fill={LIGHT_COLORS.green} />
      <Path d={getSectorPath(radius, -112.5, 0)} fill={LIGHT_COLORS.red} />
      <Path d={getSectorPath(radius, 112.5, 247.5)} fill={LIGHT_COLORS.white} />
    </G>
  );
}

interface NightViewProps {
  vessel: ReactNode;
  /** From the top down. */
  mastLamps?: readonly LightColor[];
  mastTopY?: number;
  hasSidelight?: boolean;
  /** The x of the stern light, if one is shown. */
  sternX?: number;
  children?: ReactNode;
}

function NightView({
  vessel,
  mastLamps = [],
  mastTopY = 36,
  hasSidelight = false,
  sternX,
  children,
}: NightViewProps) {
  return (
    <Scene isNight>
      {vessel}
      {mastLamps.map((color, lampIndex) => (
        <Lamp key={lampIndex} x={MAST_X} y={mastTopY + lampIndex * LAMP_SPACING} color={color} />
      ))}
      {hasSidelight && <Lamp x={116} y={75} color="green" />}
      {sternX !== undefined && <Lamp x={sternX} y={75} color="white" />}
      {children}
    </Scene>
  );
}

const MOTORBOAT = <Motorboat color={NIGHT_HULL} mastTopY={36} />;
const OPEN_BOAT = <OpenBoat color={NIGHT_HULL} mastTopY={36} />;
const YACHT = <Yacht color={NIGHT_HULL} />;

export const LIGHT_DRAWINGS = {
  'light-arcs': (
    <Canvas width={320} height={190} background={NIGHT_SKY}>
      <G transform="translate(160 108)">
        <Path d={getSectorPath(98, -112.5, 112.5)} fill={WHITE} opacity={0.22} />
        <RunningSectors radius={72} />
        <Path d="M0 -30Q14 -12 11 24H-11Q-14 -12 0 -30Z" fill={NIGHT_SKY} />
        <Lettering x={0} y={-80} size={13} color={WHITE}>
          225°
        </Lettering>
        <Lettering x={-40} y={-14} size={13}>
          112.5°
        </Lettering>
        <Lettering x={40} y={-14} size={13}>
          112.5°
        </Lettering>
        <Lettering x={0} y={52} size={13}>
          135°
        </Lettering>
      </G>
    </Canvas>
  ),
  'light-motor': <NightView vessel={MOTORBOAT} mastLamps={['white']} hasSidelight sternX={29} />,
  'light-motor-all-round': <NightView vessel={MOTORBOAT} mastLamps={['white']} hasSidelight />,
  'light-sail': <NightView vessel={YACHT} hasSidelight sternX={33} />,
  'light-sail-tricolour': (
    <NightView vessel={YACHT} mastLamps={['green']} mastTopY={14}>
      <Stroke d="M94 15L117 22" color={NIGHT_HULL} width={1.2} isDashed />
      <G transform="translate(133 26) rotate(90)">
        <RunningSectors radius={13} />
      </G>
    </NightView>
  ),
  'light-sail-red-green': (
    <NightView vessel={YACHT} mastLamps={['red', 'green']} mastTopY={14} hasSidelight sternX={33} />
  ),
  'light-small-boat': <NightView vessel={OPEN_BOAT} mastLamps={['white']} />,
  'light-anchor': (
    <NightView
      vessel={<Yacht color={NIGHT_HULL} hasSails={false} />}
      mastLamps={['white']}
      mastTopY={14}
    >
      <Stroke d="M130 77L150 92" color={NIGHT_HULL} width={1.5} />
    </NightView>
  ),
  'light-priority': (
    <NightView
      vessel={<PassengerShip color={NIGHT_HULL} mastTopY={22} />}
      mastLamps={['green', 'white']}
      mastTopY={22}
      hasSidelight
      sternX={14}
    />
  ),
  'light-fisher': <NightView vessel={OPEN_BOAT} mastLamps={['yellow']} />,
  'light-no-wash': <NightView vessel={MOTORBOAT} mastLamps={['red', 'white']} mastTopY={34} />,
  'light-anchor-hazard': (
    <NightView vessel={MOTORBOAT} mastLamps={['white', 'white']} mastTopY={34} />
  ),
  'light-police': (
    <NightView vessel={MOTORBOAT} mastLamps={['blue']}>
      <Stroke d="M84 24V17M93 27L98 22M75 27L70 22M96 36H103M72 36H65" color={LIGHT_COLORS.blue} />
    </NightView>
  ),
};
