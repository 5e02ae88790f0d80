import { useTheme } from '../../shared/design/theme';
import { DAY_MARKER_IMAGES } from './dayMarkerImages';
import { NIGHT_MARKER_IMAGES } from './nightMarkerImages';

/** Returns the asset ids of the images that `npm run markers:build` draws. */
export function useMarkerImages(): typeof DAY_MARKER_IMAGES {
  return useTheme().isNight ? NIGHT_MARKER_IMAGES : DAY_MARKER_IMAGES;
}
