import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { spacing } from '../../../shared/design/tokens';
import { useServices } from '../../../shared/services/ServicesContext';
import { useSetting, useUpdateSettings } from '../../settings';
import { UserDataSection } from '../components/UserDataSection';

const HOSTS = [
  { id: 'content', icon: 'cloud-download-outline' },
  { id: 'gauges', icon: 'waves' },
  { id: 'google', icon: 'map-outline' },
] as const;

const LOCAL_DATA = [
  { id: 'position', icon: 'crosshairs-gps' },
  { id: 'records', icon: 'cellphone-lock' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const hasGoogleMap = useServices().ProviderMap !== null;
  const baseMap = useSetting('baseMap');
  const updateSettings = useUpdateSettings();
  return (
    <Screen title={t('menu.entries.Privacy.title')}>
      <ScrollContent>
        <Card style={styles.summary}>
          <IconTile icon="shield-lock-outline" tone="safe" size={56} />
          <AppText role="heading" variant="title" isCentered>
            {t('privacy.summary.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('privacy.summary.message')}
          </AppText>
        </Card>
        <ListGroup title={t('privacy.hosts.title')}>
          {HOSTS.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`privacy.hosts.${id}.title`)}
              description={t(`privacy.hosts.${id}.description`)}
            />
          ))}
          {hasGoogleMap && (
            <SwitchRow
              title={t('privacy.builtInChart.title')}
              description={t('privacy.builtInChart.description')}
              isOn={baseMap === 'outline'}
              onChange={(isOn) => void updateSettings({ baseMap: isOn ? 'outline' : 'google' })}
            />
          )}
        </ListGroup>
        <Notice tone="safe" icon="check-circle-outline" message={t('privacy.hosts.nothingElse')} />
        <ListGroup title={t('privacy.local.title')}>
          {LOCAL_DATA.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              tone="safe"
              title={t(`privacy.local.${id}.title`)}
              description={t(`privacy.local.${id}.description`)}
            />
          ))}
        </ListGroup>
        <UserDataSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xl },
});
