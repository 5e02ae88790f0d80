import type { IconName } from '../../../shared/components/Icon';
import type { WatchStatus } from '../services/watchStatus';

export const STATUS_ICONS: Record<WatchStatus, IconName> = {
  off: 'shield-off-outline',
  watching: 'shield-check',
  limited: 'shield-alert',
  noGps: 'crosshairs-question',
  silenced: 'volume-off',
  alarming: 'alarm-light',
};
