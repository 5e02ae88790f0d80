import type { Canvas } from '@napi-rs/canvas';
import { encode } from 'fast-png';
import { dayChartColors as colors } from '../../src/shared/design/chartColors';

type Rgba = [red: number, green: number, blue: number, alpha: number];

const OPAQUE = 255;
const TRANSPARENT_INDEX = 0;
const BLEND_STEP_COUNT = 12;
/** The default of fast-png, 3, makes the pack a third larger. */
const ZLIB_LEVEL = 6;

const SURFACE_COLORS = [colors.land, colors.water];
const INK_COLORS = [
  colors.shoreline,
  colors.cantonBorder,
  colors.ferryLane,
  colors.placeLabel,
  colors.waterLabel,
];

function parseHexColor(hexColor: string): Rgba {
  const bytes = Buffer.from(hexColor.slice(1), 'hex');
  return [bytes.readUInt8(0), bytes.readUInt8(1), bytes.readUInt8(2), OPAQUE];
}

/** Returns the colours that anti-aliasing yields between two colours, both included. */
function listBlends(fromColor: string, toColor: string): Rgba[] {
  const from = parseHexColor(fromColor);
  const to = parseHexColor(toColor);
  return Array.from({ length: BLEND_STEP_COUNT + 1 }, (_, step) => {
    const blend = (channel: 0 | 1 | 2) =>
      Math.round(from[channel] + ((to[channel] - from[channel]) * step) / BLEND_STEP_COUNT);
    return [blend(0), blend(1), blend(2), OPAQUE];
  });
}

/**
 * One palette for all tiles keeps the chart colours exact, so no seam shows between neighbours.
 * fast-png writes a correct tRNS chunk only when the transparent entry comes first.
 */
const PALETTE: Rgba[] = [
  [0, 0, 0, 0],
  ...listBlends(colors.land, colors.water),
  ...SURFACE_COLORS.flatMap((surface) => INK_COLORS.flatMap((ink) => listBlends(surface, ink))),
];

const paletteIndexByPixel = new Map<number, number>();

/** `pixel` is RGBA, read as one big-endian integer. */
function findPaletteIndex(pixel: number): number {
  if ((pixel & 0xff) < OPAQUE / 2) return TRANSPARENT_INDEX;
  const [red, green, blue] = [pixel >>> 24, (pixel >>> 16) & 0xff, (pixel >>> 8) & 0xff];
  const distances = PALETTE.map((color) =>
    Math.hypot(color[0] - red, color[1] - green, color[2] - blue, color[3] - OPAQUE),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Encodes `canvas` as an indexed PNG, less than half the size of the canvas's own RGBA PNG. */
export function encodeTile(canvas: Canvas): Uint8Array {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const pixels = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const indices = new Uint8Array(width * height);
  let previousPixel = NaN;
  let paletteIndex = TRANSPARENT_INDEX;
  for (let pixelIndex = 0; pixelIndex < indices.length; pixelIndex++) {
    const pixel = pixels.getUint32(pixelIndex * 4);
    if (pixel !== previousPixel) {
      paletteIndex = paletteIndexByPixel.get(pixel) ?? findPaletteIndex(pixel);
      paletteIndexByPixel.set(pixel, paletteIndex);
      previousPixel = pixel;
    }
    indices[pixelIndex] = paletteIndex;
  }
  return encode(
    { width, height, channels: 1, data: indices, palette: PALETTE },
    { zlib: { level: ZLIB_LEVEL } },
  );
}
