import type { TileOverlay } from './mapTypes';

/** `tiles` is the provider's view with the offline pack in place of the provider's own map. */
export type Renderer = 'outline' | 'provider' | 'tiles';

export interface RendererConditions {
  /** The provider's view is mounted and has drawn its first map. */
  isProviderLoaded: boolean;
  isOnline: boolean;
  isNight: boolean;
  tileOverlay: TileOverlay | null;
  zoom: number;
}

export function selectRenderer(conditions: RendererConditions): Renderer {
  const { isProviderLoaded, isOnline, isNight, tileOverlay, zoom } = conditions;
  if (!isProviderLoaded) return 'outline';
  if (isOnline) return 'provider';
  // The pack has day colours only.
  if (!tileOverlay || isNight) return 'outline';
  return zoom >= tileOverlay.minZoom && zoom <= tileOverlay.maxZoom ? 'tiles' : 'outline';
}
