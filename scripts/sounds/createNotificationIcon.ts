import { mdiAnchor } from '@mdi/js';
import { createCanvas, Path2D } from '@napi-rs/canvas';

const ICON_SIZE_PX = 96;
const PATH_SIZE = 24;

/** Returns the PNG of Android's status bar icon, which must be white on transparent. */
export function createNotificationIcon(): Uint8Array {
  const canvas = createCanvas(ICON_SIZE_PX, ICON_SIZE_PX);
  const context = canvas.getContext('2d');
  context.scale(ICON_SIZE_PX / PATH_SIZE, ICON_SIZE_PX / PATH_SIZE);
  context.fillStyle = 'white';
  context.fill(new Path2D(mdiAnchor));
  return canvas.toBuffer('image/png');
}
