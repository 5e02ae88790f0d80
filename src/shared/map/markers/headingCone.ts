import { HEADING_CONE } from './markerSizes';

/** Returns SVG path data of a sector that points up from the bottom centre of its square. */
export function createHeadingConePath(): string {
  const { length, halfAngleDeg } = HEADING_CONE;
  const halfAngleRad = (halfAngleDeg * Math.PI) / 180;
  const halfWidth = length * Math.sin(halfAngleRad);
  const top = length - length * Math.cos(halfAngleRad);
  const arc = `A${length} ${length} 0 0 1 ${length / 2 + halfWidth} ${top}`;
  return `M${length / 2} ${length}L${length / 2 - halfWidth} ${top}${arc}Z`;
}
