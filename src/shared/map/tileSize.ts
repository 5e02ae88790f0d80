/** The width of the pack's images. Twice a tile's 256 points, so that they stay sharp on a phone. */
export const TILE_SIZE_PX = 512;
