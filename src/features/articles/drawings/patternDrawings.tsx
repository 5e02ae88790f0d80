import { Path, Rect } from 'react-native-svg';
import { BLUE, LIGHT_COLORS, NIGHT_HULL, NIGHT_SKY, RED, WHITE } from './drawingColors';
import { Canvas, Lamp, Lettering, Stroke } from './primitives';

const SHORT = 10;
const LONG = 40;
const VERY_SHORT = 5;
const PAUSE = 7;
const PATTERN_HEIGHT = 10;
const MAX_PATTERN_WIDTH = 136;

interface PatternProps {
  /** The length of each blast in canvas units. */
  lengths: readonly number[];
  color?: string;
  /** Adds an ellipsis. */
  isRepeating?: boolean;
}

/** Blasts as dots and dashes, centred. A long pattern widens the canvas and so shrinks. */
function Pattern({ lengths, color = BLUE, isRepeating = false }: PatternProps) {
  const getStartX = (blastIndex: number) =>
    lengths.slice(0, blastIndex).reduce((sum, length) => sum + length + PAUSE, 0);
  const endX = getStartX(lengths.length);
  const patternWidth = isRepeating ? endX + 14 : endX - PAUSE;
  const scale = Math.max(1, patternWidth / MAX_PATTERN_WIDTH);
  const marginX = (160 * scale - patternWidth) / 2;
  const middleY = 28 * scale;
  return (
    <Canvas width={160 * scale} height={56 * scale}>
      {lengths.map((length, blastIndex) => (
        <Rect
          key={blastIndex}
          x={marginX + getStartX(blastIndex)}
          y={middleY - PATTERN_HEIGHT / 2}
          width={length}
          height={PATTERN_HEIGHT}
          rx={Math.min(length, PATTERN_HEIGHT) / 2}
          fill={color}
        />
      ))}
      {isRepeating && (
        <Lettering x={marginX + endX + 7} y={middleY + 5} size={18} color={color}>
          …
        </Lettering>
      )}
    </Canvas>
  );
}

const TIMELINE_DURATION_S = 6;
const TIMELINE_WIDTH = 126;

/** The lamp above the flashes that it gives in six seconds. */
function StormLight({ flashesPerMinute }: { flashesPerMinute: number }) {
  const flashCount = (flashesPerMinute * TIMELINE_DURATION_S) / 60;
  const flashXs = Array.from(
    { length: flashCount },
    (_, flashIndex) => 17 + ((flashIndex + 0.5) * TIMELINE_WIDTH) / flashCount,
  );
  return (
    <Canvas background={NIGHT_SKY}>
      <Path d="M77 44H83V62H90V65H70V62H77Z" fill={NIGHT_HULL} />
      <Lamp x={80} y={32} radius={11} color="orange" />
      {flashXs.map((x) => (
        <Stroke key={x} d={`M${x} 76V84`} color={LIGHT_COLORS.orange} width={5} />
      ))}
      <Stroke d="M17 93V97H66M94 97H143V93" color={NIGHT_HULL} width={1.5} />
      <Lettering x={80} y={101} size={12} color={WHITE}>
        {`${TIMELINE_DURATION_S} s`}
      </Lettering>
    </Canvas>
  );
}

export const PATTERN_DRAWINGS = {
  'sound-1-long': <Pattern lengths={[LONG]} />,
  'sound-2-long': <Pattern lengths={[LONG, LONG]} />,
  'sound-3-long': <Pattern lengths={[LONG, LONG, LONG]} />,
  'sound-1-short': <Pattern lengths={[SHORT]} />,
  'sound-2-short': <Pattern lengths={[SHORT, SHORT]} />,
  'sound-3-short': <Pattern lengths={[SHORT, SHORT, SHORT]} />,
  'sound-4-short': <Pattern lengths={[SHORT, SHORT, SHORT, SHORT]} />,
  'sound-short-series': (
    <Pattern lengths={Array.from({ length: 8 }, () => VERY_SHORT)} color={RED} isRepeating />
  ),
  'sound-long-series': <Pattern lengths={[LONG, LONG, LONG, LONG]} color={RED} isRepeating />,
  'distress-sos': (
    <Pattern lengths={[SHORT, SHORT, SHORT, LONG, LONG, LONG, SHORT, SHORT, SHORT]} color={RED} />
  ),
  'storm-strong-wind': <StormLight flashesPerMinute={40} />,
  'storm-storm': <StormLight flashesPerMinute={90} />,
};
