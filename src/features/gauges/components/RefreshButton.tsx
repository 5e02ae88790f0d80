import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { useTheme } from '../../../shared/design/theme';
import { sizes } from '../../../shared/design/tokens';
import { useGaugesStore } from '../hooks/useGaugesStore';

/** The alternative to the pull gesture, and the sign that a refresh is running. */
export function RefreshButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLoading = useGaugesStore((state) => state.isLoading);
  const refresh = useGaugesStore((state) => state.refresh);
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('gauges.refreshing')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="refresh"
      tone="primary"
      label={t('gauges.refresh')}
      onPress={() => void refresh()}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
