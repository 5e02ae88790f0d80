import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';

/** All paths use the coordinates of a square of this size. */
export const ARTWORK_SIZE = 1024;

const CENTER = ARTWORK_SIZE / 2;
const SAIL_CORNER_WIDTH = 30;
const WAVE_WIDTH = 46;
const CONTOUR_RADII = [620, 500, 380];

const LEFT_SAIL = new Path2D('M482 186C440 350 372 508 276 636C344 598 414 574 482 564Z');
const RIGHT_SAIL = new Path2D('M542 186C584 350 652 508 748 636C680 598 610 574 542 564Z');
const UPPER_WAVE = new Path2D('M272 746C352 746 412 688 512 688S672 746 752 746');
const LOWER_WAVE = new Path2D('M372 832C422 824 452 796 512 796S602 824 652 832');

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

/** Draws two sails that form a heading arrow above two waves, scaled about the centre. */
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
