import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import type { Tone } from '../../../shared/design/colors';
import { useTheme } from '../../../shared/design/theme';
import { radii, shadows, sizes, spacing } from '../../../shared/design/tokens';

/** Several banners must leave room for the map, also at 200 % font scale. */
const MAX_FONT_SCALE = 1.4;

export interface ZoneBannerProps {
  tone: Tone;
  symbol: ReactNode;
  title: string;
  message: string;
  onDismiss?: () => void;
}

export function ZoneBanner({ tone, symbol, title, message, onDismiss }: ZoneBannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[tone] }]}>
      {symbol}
      <View accessible role="alert" style={styles.texts}>
        <AppText variant="heading" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="detail" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </AppText>
      </View>
      {onDismiss && (
        <Touchable aria-label={t('zones.banner.dismiss')} onPress={onDismiss} style={styles.close}>
          <Icon name="close" color="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
  close: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    borderRadius: radii.full,
  },
});
