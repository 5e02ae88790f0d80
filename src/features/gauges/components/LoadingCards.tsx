import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { createStyleHook } from '../../../shared/design/theme';
import { radii, spacing } from '../../../shared/design/tokens';
import { GAUGE_STATIONS } from '../../../shared/services/gaugeStations';

/** The outline of the cards, until the first values arrive. */
export function LoadingCards() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {GAUGE_STATIONS.map(({ id }) => (
        <Card key={id}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.value]} />
          <View style={[styles.block, styles.chart]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radii.sm, backgroundColor: colors.neutralTint },
  title: { width: '55%', height: 20 },
  value: { width: '35%', height: 34 },
  chart: { height: 64 },
}));
