import {
  dayChartColors,
  nightChartColors,
  type ChartColors,
} from '../../../shared/design/chartColors';
import { useTheme } from '../../../shared/design/theme';

// Up to five bans overlap. An opaque fill keeps them one even colour.
const dayZoneColors = { ...dayChartColors, sportBanFill: '#D9D0F2' };
const nightZoneColors = { ...nightChartColors, sportBanFill: '#2A2A50' };

export function useZoneColors(): ChartColors {
  return useTheme().isNight ? nightZoneColors : dayZoneColors;
}
