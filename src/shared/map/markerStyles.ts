import type { IconName } from '../components/Icon';
import type { Tone } from '../design/colors';
import type { MarkerKind } from './mapTypes';

/** The symbol and colour of each kind of place, on the map and in lists. */
export const MARKER_STYLES: Record<MarkerKind, { icon: IconName; tone: Tone }> = {
  port: { icon: 'sail-boat', tone: 'primary' },
  station: { icon: 'ferry', tone: 'ship' },
  shoal: { icon: 'alert', tone: 'warning' },
  anchorage: { icon: 'anchor', tone: 'point' },
  swimSpot: { icon: 'swim', tone: 'point' },
  hazard: { icon: 'alert', tone: 'point' },
  restaurant: { icon: 'silverware-fork-knife', tone: 'point' },
  other: { icon: 'star', tone: 'point' },
  spot: { icon: 'crosshairs', tone: 'neutral' },
};
