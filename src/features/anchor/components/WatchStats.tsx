import { useTranslation } from 'react-i18next';
import { StatRow } from '../../../shared/components/StatRow';
import { MAX_FIX_GAP_MS, MAX_RELIABLE_ACCURACY_M } from '../../position/core';
import { useAnchorStore } from '../hooks/useAnchorStore';
import { useLatestFix } from '../hooks/useLatestFix';
import { isBoatOutside } from '../services/anchorWatch';
import { splitDuration } from '../services/duration';

const NO_VALUE = { value: '–', color: 'textSecondary' } as const;

export function WatchStats() {
  const { t } = useTranslation();
  const watch = useAnchorStore((state) => (state.isWatching ? state.watch : null));
  const { accuracyM, ageMs } = useLatestFix();
  return (
    <StatRow
      stats={[
        {
          label: t('anchor.stats.distance'),
          ...(watch === null
            ? NO_VALUE
            : {
                value: watch.lastDistanceM.toFixed(0),
                unit: 'm',
                color: isBoatOutside(watch) ? 'danger' : 'text',
              }),
        },
        {
          label: t('anchor.stats.accuracy'),
          ...(accuracyM === null
            ? NO_VALUE
            : {
                value: `±${Math.ceil(accuracyM)}`,
                unit: 'm',
                color: accuracyM > MAX_RELIABLE_ACCURACY_M ? 'warning' : 'text',
              }),
        },
        {
          label: t('anchor.stats.fixAge'),
          ...(ageMs === null
            ? NO_VALUE
            : { ...splitDuration(ageMs), color: ageMs >= MAX_FIX_GAP_MS ? 'warning' : 'text' }),
        },
      ]}
    />
  );
}
