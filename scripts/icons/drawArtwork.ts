import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** All paths use the coordinates of a square of this size. */
export const ARTWORK_SIZE = 1024;

const CENTER = ARTWORK_SIZE / 2;
const SAIL_CORNER_WIDTH = 30;
const WAVE_WIDTH = 42;
const CONTOUR_RADII = [630, 520, 410];

const LEFT_SAIL = new Path2D('M582 196L262 606L490 550Z');
const RIGHT_SAIL = new Path2D('M642 204C712 340 742 500 716 652L550 562Z');
const UPPER_WAVE = new Path2D('M242 750c76 0 104-42 180-42s104 42 180 42s104-42 180-42');
const LOWER_WAVE = new Path2D('M340 814c24-8 48-14 82-14c76 0 104 42 180 42c34 0 58-6 82-14');

export interface MarkColors {
  leftSail: string;
  rightSail: string;
  upperWave: string;
  lowerWave: string;
}

/** White beside red is the signal flag H, "pilot on board". */
export const BRAND_COLORS: MarkColors = {
  leftSail: '#FFFFFF',
  rightSail: '#FF5A4D',
  upperWave: '#BFE0F2',
  lowerWave: '#6DB6E4',
};

export const SILHOUETTE_COLORS: MarkColors = {
  leftSail: '#FFFFFF',
  rightSail: '#FFFFFF',
  upperWave: '#FFFFFF',
  lowerWave: '#FFFFFF',
};

/** Fills the square with water that gets lighter towards the mark, like depth bands on a chart. */
export function drawBackground(context: SKRSContext2D): void {
  const gradient = context.createLinearGradient(0, 0, 0, ARTWORK_SIZE);
  gradient.addColorStop(0, '#0D679E');
  gradient.addColorStop(1, '#06345A');
  context.fillStyle = gradient;
  context.fillRect(0, 0, ARTWORK_SIZE, ARTWORK_SIZE);

  context.fillStyle = 'rgba(124, 196, 240, 0.055)';
  for (const radius of CONTOUR_RADII) {
    context.beginPath();
    context.arc(CENTER, CENTER, radius, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Draws a heading arrow, whose halves are also a heeling boat's sails, above two waves, scaled about the centre. */
export function drawMark(context: SKRSContext2D, colors: MarkColors, scale: number): void {
  context.save();
  context.translate(CENTER, CENTER);
  context.scale(scale, scale);
  context.translate(-CENTER, -CENTER);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  drawSail(context, LEFT_SAIL, colors.leftSail);
  drawSail(context, RIGHT_SAIL, colors.rightSail);
  strokePath(context, UPPER_WAVE, colors.upperWave, WAVE_WIDTH);
  strokePath(context, LOWER_WAVE, colors.lowerWave, WAVE_WIDTH);
  context.restore();
}

function drawSail(context: SKRSContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
  strokePath(context, path, color, SAIL_CORNER_WIDTH);
}

function strokePath(context: SKRSContext2D, path: Path2D, color: string, width: number): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}
