import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../../assets/images/logo.png';
import { AppText } from '../../../shared/components/AppText';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { spacing } from '../../../shared/design/tokens';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useServices } from '../../../shared/services/ServicesContext';
import { formatDate } from '../../../shared/time/formatDate';
import { getSwissDate } from '../../../shared/time/swissTime';
import { useContentStore } from '../../content';

const LOGO_SIZE = 88;

const SOURCES = [
  { id: 'shoreline', icon: 'map-outline' },
  { id: 'placeNames', icon: 'map-marker-outline' },
  { id: 'law', icon: 'scale-balance' },
  { id: 'ports', icon: 'sail-boat' },
  { id: 'ships', icon: 'ferry' },
  { id: 'gauges', icon: 'waves' },
  { id: 'artwork', icon: 'format-font' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { appHost } = useServices();
  const publishedAt = useContentStore((state) => state.bundle.publishedAt);
  const { attribution, accuracyM } = useContentStore((state) => state.shoreline);
  const contentDate = formatDate(getSwissDate(Date.parse(publishedAt)), 'long', language);

  return (
    <Screen title={t('menu.entries.About.title')}>
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <AppText variant="largeTitle">Seelotse</AppText>
          <AppText variant="detail" color="textSecondary" isCentered>
            {t('menu.about.version', { version: appHost.appVersion, contentDate })}
          </AppText>
        </View>
        <Notice tone="warning" message={t('onboarding.disclaimer.summary')} />
        <ListGroup title={t('menu.about.sourcesTitle')}>
          {SOURCES.map(({ id, icon }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`menu.about.sources.${id}.title`)}
              description={t(`menu.about.sources.${id}.description`, { attribution, accuracyM })}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, marginBottom: spacing.sm },
});
