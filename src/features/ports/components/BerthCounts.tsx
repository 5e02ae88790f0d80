import { useTranslation } from 'react-i18next';
import { StatRow, type Stat } from '../../../shared/components/StatRow';
import type { Port } from '../../content/core';

interface BerthCountsProps {
  port: Port;
}

export function BerthCounts({ port }: BerthCountsProps) {
  const { t } = useTranslation();

  function createStat(label: string, count: number | null, isConfirmed = false): Stat {
    if (count !== null) return { label, value: String(count) };
    if (isConfirmed) {
      return {
        label: t('ports.countUnknown', { label }),
        value: t('ports.confirmed'),
        color: 'safe',
      };
    }
    return { label, value: t('common.notKnown'), isText: true, color: 'textSecondary' };
  }

  return (
    <StatRow
      stats={[
        createStat(t('ports.moorings'), port.moorings),
        createStat(
          t(`ports.guestAccess.${port.guestAccess ?? 'public'}`),
          port.guestBerths,
          port.guestAccess !== undefined,
        ),
      ]}
    />
  );
}
