import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { join } from 'node:path';
import {
  dayChartColors,
  nightChartColors,
  type ChartColors,
} from '../../src/shared/design/chartColors';
import { dayColors, nightColors, type Colors } from '../../src/shared/design/colors';
import {
  HEADING_CONE,
  MARKER_BORDER_WIDTH,
  MARKER_SIZES,
  VESSEL_BORDER_WIDTH,
} from '../../src/shared/map/markers/markerSizes';
import { MARKER_STYLES } from '../../src/shared/map/markerStyles';
import { runCommand } from '../shared/runCommand';
import { writeFileAtomically } from '../shared/writeFileAtomically';
import { DISC_MARGIN, drawDisc, drawHeadingCone, type Disc } from './drawMarkers';

const OUTPUT_DIRECTORY = 'assets/images/markers';
const PIXEL_RATIOS = [1, 2, 3];

/** Writes a square of `size` points in every pixel ratio. `draw` has its origin at the centre. */
function writeImage(name: string, size: number, draw: (context: SKRSContext2D) => void) {
  for (const pixelRatio of PIXEL_RATIOS) {
    const canvas = createCanvas(size * pixelRatio, size * pixelRatio);
    const context = canvas.getContext('2d');
    context.scale(pixelRatio, pixelRatio);
    context.translate(size / 2, size / 2);
    draw(context);
    const fileName = pixelRatio === 1 ? `${name}.png` : `${name}@${pixelRatio}x.png`;
    writeFileAtomically(join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer('image/png'));
  }
}

function writeTheme(themeName: string, colors: Colors, chartColors: ChartColors) {
  function writeDisc(name: string, disc: Disc) {
    const size = disc.diameter + 2 * DISC_MARGIN;
    writeImage(`${themeName}/${name}`, size, (context) => drawDisc(context, disc));
  }

  for (const [kind, { icon, tone }] of Object.entries(MARKER_STYLES)) {
    const marker = {
      color: colors[tone],
      borderWidth: MARKER_BORDER_WIDTH,
      borderColor: colors.surface,
      icon: { name: icon, color: colors.onAccent },
    };
    writeDisc(kind, { ...marker, diameter: MARKER_SIZES.normal });
    writeDisc(`${kind}Selected`, { ...marker, diameter: MARKER_SIZES.selected });
  }

  const dot = {
    diameter: MARKER_SIZES.vessel,
    borderWidth: VESSEL_BORDER_WIDTH,
    borderColor: chartColors.vesselBorder,
  };
  writeDisc('vessel', { ...dot, color: chartColors.vessel });
  writeDisc('staleVessel', { ...dot, color: chartColors.staleVessel });
  writeDisc('anchor', {
    diameter: MARKER_SIZES.anchor,
    color: colors.surface,
    borderWidth: 0,
    borderColor: colors.surface,
    icon: { name: 'anchor', color: colors.text },
  });
  writeImage(`${themeName}/headingCone`, HEADING_CONE.length, (context) =>
    drawHeadingCone(context, chartColors.vessel),
  );
}

void runCommand(() => {
  writeTheme('day', dayColors, dayChartColors);
  writeTheme('night', nightColors, nightChartColors);
  console.log(`Wrote the marker images to ${OUTPUT_DIRECTORY}.`);
});
