import * as mdi from '@mdi/js';
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { createHeadingConePath } from '../../src/shared/map/markers/headingCone';
import { HEADING_CONE, MARKER_ICON_RATIO } from '../../src/shared/map/markers/markerSizes';

/** Material Design icons are drawn on a square of this size. */
const ICON_GRID_SIZE = 24;
const ICON_PATHS = new Map(Object.entries(mdi));
const SHADOW = { color: 'rgba(10, 20, 28, 0.25)', blur: 4, offsetY: 1 };

/** Space around a disc for its shadow. It also enlarges the touch target. */
export const DISC_MARGIN = 9;

export interface Disc {
  diameter: number;
  color: string;
  borderWidth: number;
  borderColor: string;
  icon?: { name: string; color: string };
}

/** Returns the SVG path data of an icon such as "sail-boat". */
function getIconPath(iconName: string): string {
  const exportName = `mdi-${iconName}`.replace(/-(.)/g, (_, letter: string) =>
    letter.toUpperCase(),
  );
  const path = ICON_PATHS.get(exportName);
  if (!path) throw new Error(`@mdi/js has no export ${exportName} for the icon "${iconName}".`);
  return path;
}

function fillCircle(context: SKRSContext2D, radius: number, color: string) {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** Draws `disc` around the origin. */
export function drawDisc(context: SKRSContext2D, disc: Disc): void {
  // A canvas measures shadows in pixels, whatever its transform.
  const pixelRatio = context.getTransform().a;
  context.save();
  context.shadowColor = SHADOW.color;
  context.shadowBlur = SHADOW.blur * pixelRatio;
  context.shadowOffsetY = SHADOW.offsetY * pixelRatio;
  fillCircle(context, disc.diameter / 2, disc.borderColor);
  context.restore();
  fillCircle(context, disc.diameter / 2 - disc.borderWidth, disc.color);
  if (!disc.icon) return;

  const iconScale = (disc.diameter * MARKER_ICON_RATIO) / ICON_GRID_SIZE;
  context.scale(iconScale, iconScale);
  context.translate(-ICON_GRID_SIZE / 2, -ICON_GRID_SIZE / 2);
  context.fillStyle = disc.icon.color;
  context.fill(new Path2D(getIconPath(disc.icon.name)));
}

/** Draws the heading cone in a square around the origin. `color` has the form "#RRGGBB". */
export function drawHeadingCone(context: SKRSContext2D, color: string): void {
  const { length, opacity } = HEADING_CONE;
  context.translate(-length / 2, -length / 2);
  const gradient = context.createRadialGradient(length / 2, length, 0, length / 2, length, length);
  gradient.addColorStop(0, color);
  gradient.addColorStop(1, `${color}00`);
  context.globalAlpha = opacity;
  context.fillStyle = gradient;
  context.fill(new Path2D(createHeadingConePath()));
}
