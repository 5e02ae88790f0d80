import { HEADING_CONE } from './markerSizes';

/** Returns SVG path data of a sector that points up from the centre of a square twice its length. */
export function createHeadingConePath(): string {
  const { length, halfAngleDeg } = HEADING_CONE;
  const halfAngleRad = (halfAngleDeg * Math.PI) / 180;
  const halfWidth = length * Math.sin(halfAngleRad);
  const top = length - length * Math.cos(halfAngleRad);
  const arc = `A${length} ${length} 0 0 1 ${length + halfWidth} ${top}`;
  return `M${length} ${length}L${length - halfWidth} ${top}${arc}Z`;
}
