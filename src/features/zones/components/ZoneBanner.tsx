import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Touchable } from '../../../shared/components/Touchable';
import type { Tone } from '../../../shared/design/colors';
import { useTheme } from '../../../shared/design/theme';
import { radii, shadows, sizes, spacing } from '../../../shared/design/tokens';
import { SpeedLimitSign } from './SpeedLimitSign';

/** Several banners must leave room for the map, also at 200 % font scale. */
const MAX_FONT_SCALE = 1.4;
const SYMBOL_SIZE = 44;
const COMPACT_SYMBOL_SIZE = 30;

export interface BannerContent {
  tone: Tone;
  /** An icon, or a speed limit in km/h for a sign. */
  symbol: IconName | number;
  title: string;
  message: string;
  onDismiss?: () => void;
}

interface ZoneBannerProps extends BannerContent {
  /** Shows the title only. Screen readers still get the message. */
  isCompact: boolean;
}

export function ZoneBanner({
  tone,
  symbol,
  title,
  message,
  onDismiss,
  isCompact,
}: ZoneBannerProps) {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  // At night the accents are light, and a banner filled with one would dazzle.
  const backgroundColor = isNight ? colors[`${tone}Tint`] : colors[tone];
  const titleColor = isNight ? tone : 'onAccent';
  const messageColor = isNight ? 'text' : 'onAccent';
  const symbolSize = isCompact ? COMPACT_SYMBOL_SIZE : SYMBOL_SIZE;

  return (
    <View
      style={[
        styles.banner,
        isCompact && styles.compactBanner,
        { backgroundColor, borderColor: colors[tone] },
      ]}
    >
      <View style={styles.symbol}>
        {typeof symbol === 'number' ? (
          <SpeedLimitSign limitKmh={symbol} size={symbolSize} />
        ) : (
          <IconTile icon={symbol} tone={tone} size={symbolSize} isFilled={isNight} />
        )}
      </View>
      <View accessible role="alert" aria-label={`${title}. ${message}`} style={styles.texts}>
        <AppText variant="heading" color={titleColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {!isCompact && (
          <AppText variant="detail" color={messageColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t('zones.banner.dismiss')} onPress={onDismiss} style={styles.close}>
          <Icon name="close" color={messageColor} />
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
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  compactBanner: { paddingVertical: spacing.xs },
  symbol: { minWidth: SYMBOL_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
  close: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    margin: -spacing.sm,
    borderRadius: radii.full,
  },
});
