import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../shared/design/colors';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { getBoatOffset, getDropPoint } from '../services/anchorWatch';
import { SwingPlot } from './SwingPlot';

interface WatchPlotProps {
  size: number;
  tone: Tone;
  /** Previews a radius that the user has not confirmed. */
  radiusM?: number;
}

/** The running watch, zoomed out as far as it takes to show the boat. */
export function WatchPlot({ size, tone, radiusM: previewRadiusM }: WatchPlotProps) {
  const { t } = useTranslation();
  const watch = useAnchorStore((state) => state.watch);
  const track = useAnchorStore((state) => state.track);
  const radiusM = previewRadiusM ?? watch.radiusM;
  const { distanceM, compassPoint } = getBoatOffset(watch);
  return (
    <SwingPlot
      size={size}
      center={getDropPoint(watch)}
      rangeM={Math.max(radiusM, distanceM)}
      anchor={getDropPoint(watch)}
      radiusM={radiusM}
      boat={watch.lastFix}
      track={track}
      tone={tone}
      label={t('anchor.plot.description', {
        distance: distanceM,
        direction: t(`common.compass.${compassPoint}`),
        radius: radiusM,
      })}
    />
  );
}
