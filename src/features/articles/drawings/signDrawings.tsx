import type { ComponentType, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { BLACK, BLUE, GREEN, RED, WHITE, YELLOW } from './drawingColors';
import * as pictograms from './pictograms';
import { Canvas, Lamp, Lettering } from './primitives';

interface SignProps {
  Pictogram: ComponentType<pictograms.PictogramProps>;
}

/** Puts the origin in the middle of the canvas. */
function Sign({ children }: { children: ReactNode }) {
  return (
    <Canvas>
      <G transform="translate(80 55)">{children}</G>
    </Canvas>
  );
}

/** A white board with a red border. The white area is 68 units high. */
function BorderedSign({ width = 84, children }: { width?: number; children: ReactNode }) {
  return (
    <Sign>
      <Rect x={-width / 2} y={-42} width={width} height={84} rx={4} fill={RED} />
      <Rect x={8 - width / 2} y={-34} width={width - 16} height={68} fill={WHITE} />
      {children}
    </Sign>
  );
}

function ProhibitionSign({ Pictogram }: SignProps) {
  return (
    <BorderedSign>
      <pictograms.DiagonalStripe color={RED} />
      <Pictogram color={BLACK} />
    </BorderedSign>
  );
}

function InformationSign({ Pictogram }: SignProps) {
  return (
    <Sign>
      <Rect x={-42} y={-42} width={84} height={84} rx={4} fill={BLUE} />
      <Pictogram color={WHITE} />
    </Sign>
  );
}

interface RestrictionSignProps {
  /** The black triangles. */
  d: string;
  y: number;
  size: number;
  value: string;
}

function RestrictionSign({ d, y, size, value }: RestrictionSignProps) {
  return (
    <BorderedSign>
      <Path d={d} fill={BLACK} />
      <Lettering x={0} y={y} size={size}>
        {value}
      </Lettering>
    </BorderedSign>
  );
}

function Diamond({ x, left, right }: { x: number; left: string; right: string }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d="M0 -28L28 0L0 28L-28 0Z" fill={left} />
      <Path d="M0 -28L28 0L0 28Z" fill={right} />
      <Path d="M0 -28L28 0L0 28L-28 0Z" fill="none" stroke={BLACK} strokeWidth={1} />
    </G>
  );
}

export const SIGN_DRAWINGS = {
  'sign-no-entry': (
    <Sign>
      <Rect x={-56} y={-39} width={112} height={78} rx={4} fill={RED} />
      <Rect x={-56} y={-13} width={112} height={26} fill={WHITE} />
    </Sign>
  ),
  'sign-no-entry-lights': (
    <Sign>
      <Rect x={-24} y={-42} width={48} height={84} rx={10} fill={BLACK} />
      <Lamp x={0} y={-19} radius={9.5} color="red" />
      <Lamp x={0} y={19} radius={9.5} color="red" />
    </Sign>
  ),
  'sign-no-motor': <ProhibitionSign Pictogram={pictograms.Propeller} />,
  'sign-no-water-skiing': <ProhibitionSign Pictogram={pictograms.WaterSkier} />,
  'sign-no-sailing': <ProhibitionSign Pictogram={pictograms.SailingBoat} />,
  'sign-no-windsurfing': <ProhibitionSign Pictogram={pictograms.Windsurfer} />,
  'sign-no-overtaking': <ProhibitionSign Pictogram={pictograms.ParallelArrows} />,
  'sign-no-meeting': <ProhibitionSign Pictogram={pictograms.OpposingArrows} />,
  'sign-no-berthing': <ProhibitionSign Pictogram={pictograms.LetterP} />,
  'sign-no-anchoring': <ProhibitionSign Pictogram={pictograms.InvertedAnchor} />,
  'sign-no-mooring': <ProhibitionSign Pictogram={pictograms.Bollard} />,
  'sign-no-turning': <ProhibitionSign Pictogram={pictograms.TurningArrow} />,
  'sign-no-wash': <ProhibitionSign Pictogram={pictograms.Waves} />,
  'sign-no-swimming': <ProhibitionSign Pictogram={pictograms.Swimmer} />,
  'sign-stay-between': (
    <Sign>
      <Diamond x={-42} left={RED} right={WHITE} />
      <Diamond x={42} left={WHITE} right={RED} />
    </Sign>
  ),
  'sign-follow-arrow': (
    <BorderedSign width={116}>
      <G transform="scale(1.4)">
        <pictograms.RightArrow color={BLACK} />
      </G>
    </BorderedSign>
  ),
  'sign-stop': (
    <BorderedSign>
      <Rect x={-25} y={-6} width={50} height={12} fill={BLACK} />
    </BorderedSign>
  ),
  'sign-speed-limit': (
    <BorderedSign>
      <Lettering x={0} y={16} size={44}>
        10
      </Lettering>
    </BorderedSign>
  ),
  'sign-sound': (
    <BorderedSign>
      <Circle r={17} fill={BLACK} />
    </BorderedSign>
  ),
  'sign-caution': (
    <BorderedSign>
      <Rect x={-6} y={-25} width={12} height={50} fill={BLACK} />
    </BorderedSign>
  ),
  'sign-headroom': <RestrictionSign d="M-20 -34H20L0 -12Z" y={22} size={30} value="7.5" />,
  'sign-width': (
    <RestrictionSign d="M-34 -17L-19 0L-34 17ZM34 -17L19 0L34 17Z" y={9} size={25} value="12" />
  ),
  'sign-depth': <RestrictionSign d="M-20 34H20L0 12Z" y={0} size={30} value="2.2" />,
  'sign-bank-distance': (
    <BorderedSign>
      <Path d="M34 -22H-12L-32 0L-12 22H34Z" fill={BLACK} />
      <Lettering x={8} y={11} size={30} color={WHITE}>
        40
      </Lettering>
    </BorderedSign>
  ),
  'sign-span-two-way': (
    <Sign>
      <Diamond x={0} left={YELLOW} right={YELLOW} />
    </Sign>
  ),
  'sign-span-one-way': (
    <Sign>
      <Diamond x={-31} left={YELLOW} right={YELLOW} />
      <Diamond x={31} left={YELLOW} right={YELLOW} />
    </Sign>
  ),
  'sign-green-side': (
    <Sign>
      <Diamond x={-42} left={WHITE} right={GREEN} />
      <Diamond x={42} left={GREEN} right={WHITE} />
    </Sign>
  ),
  'sign-passage': (
    <Sign>
      <Rect x={-54} y={-39} width={108} height={78} rx={4} fill={GREEN} />
      <Rect x={-18} y={-39} width={36} height={78} fill={WHITE} />
    </Sign>
  ),
  'sign-berthing': <InformationSign Pictogram={pictograms.LetterP} />,
  'sign-anchoring': <InformationSign Pictogram={pictograms.Anchor} />,
  'sign-mooring': <InformationSign Pictogram={pictograms.Bollard} />,
  'sign-water-skiing': <InformationSign Pictogram={pictograms.WaterSkier} />,
  'sign-windsurfing': <InformationSign Pictogram={pictograms.Windsurfer} />,
  'sign-kitesurfing': <InformationSign Pictogram={pictograms.Kitesurfer} />,
  'sign-direction': <InformationSign Pictogram={pictograms.RightArrow} />,
  'sign-cable-ferry': <InformationSign Pictogram={pictograms.CableFerry} />,
  'sign-weir': <InformationSign Pictogram={pictograms.Weir} />,
  'sign-end': <InformationSign Pictogram={pictograms.DiagonalStripe} />,
  'sign-power-line': <InformationSign Pictogram={pictograms.LightningBolt} />,
};
