import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/useIsOnline';
import { Badge } from './Badge';

/** Renders nothing while the device is online. */
export function OfflineBadge() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Badge icon="cloud-off-outline" label={t('common.offline')} />;
}
