import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { join } from 'node:path';
import { runCommand } from '../shared/runCommand';
import { writeFileAtomically } from '../shared/writeFileAtomically';
import {
  ARTWORK_SIZE,
  BRAND_COLORS,
  drawBackground,
  drawMark,
  SILHOUETTE_COLORS,
} from './drawArtwork';

const OUTPUT_DIRECTORY = 'assets/images';
const LOGO_CORNER_RADIUS = 230;

/** Android shows the central 72 of an adaptive icon's 108 dp and guarantees a circle of 66 dp. */
const ADAPTIVE_SCALE = 0.66;

function writeImage(fileName: string, sizePx: number, draw: (context: SKRSContext2D) => void) {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  context.scale(sizePx / ARTWORK_SIZE, sizePx / ARTWORK_SIZE);
  draw(context);
  writeFileAtomically(join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer('image/png'));
}

function drawIcon(context: SKRSContext2D) {
  drawBackground(context);
  drawMark(context, BRAND_COLORS, 1);
}

function drawLogo(context: SKRSContext2D) {
  context.beginPath();
  context.roundRect(0, 0, ARTWORK_SIZE, ARTWORK_SIZE, LOGO_CORNER_RADIUS);
  context.clip();
  drawIcon(context);
}

void runCommand(() => {
  writeImage('icon.png', 1024, drawIcon);
  writeImage('logo.png', 384, drawLogo);
  writeImage('adaptive-background.png', 432, drawBackground);
  writeImage('adaptive-foreground.png', 432, (context) =>
    drawMark(context, BRAND_COLORS, ADAPTIVE_SCALE),
  );
  writeImage('adaptive-monochrome.png', 432, (context) =>
    drawMark(context, SILHOUETTE_COLORS, ADAPTIVE_SCALE),
  );
  writeImage('splash.png', 1024, (context) => drawMark(context, BRAND_COLORS, 1));
  console.log(`Wrote the icons to ${OUTPUT_DIRECTORY}.`);
});
