import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../shared/design/theme';

const TICK_COUNT = 36;
const TICK_LENGTH = 5;
const CARDINAL_TICK_LENGTH = 10;

interface CompassDialProps {
  /** The x and y of the dial's centre. */
  centerOffset: number;
  radius: number;
}

/** A ring with a tick every 10°, for use inside an Svg. North is left free for its letter. */
export function CompassDial({ centerOffset, radius }: CompassDialProps) {
  const { colors } = useTheme();
  const ticks: string[] = [];
  for (let tickIndex = 1; tickIndex < TICK_COUNT; tickIndex++) {
    const angleRad = (2 * Math.PI * tickIndex) / TICK_COUNT;
    const [directionX, directionY] = [Math.sin(angleRad), -Math.cos(angleRad)];
    const length = tickIndex % (TICK_COUNT / 4) === 0 ? CARDINAL_TICK_LENGTH : TICK_LENGTH;
    const start = `${centerOffset + directionX * radius} ${centerOffset + directionY * radius}`;
    ticks.push(`M${start}l${directionX * length} ${directionY * length}`);
  }
  return (
    <>
      <Circle cx={centerOffset} cy={centerOffset} r={radius} fill="none" stroke={colors.border} />
      <Path d={ticks.join('')} stroke={colors.outline} strokeOpacity={0.7} />
    </>
  );
}
