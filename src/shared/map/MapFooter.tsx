import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { createStyleHook } from '../design/theme';
import { radii, spacing } from '../design/tokens';
import type { MapCamera, MapPadding } from './mapTypes';
import { getScaleBar } from './scaleBar';

/** Google draws its logo in the bottom left corner of the padded area. It must stay visible. */
const PROVIDER_LOGO_HEIGHT = 32;
/** Keeps the attribution clear of a column of controls at the right edge. */
const CONTROL_COLUMN_WIDTH = 72;
const MAX_FONT_SCALE = 1.2;

interface MapFooterProps {
  camera: MapCamera;
  padding: MapPadding;
  attribution: string | null;
  hasProviderLogo: boolean;
}

/** The scale bar and the attribution. */
export function MapFooter({ camera, padding, attribution, hasProviderLogo }: MapFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, label } = getScaleBar(camera);
  const insets = {
    left: padding.left + spacing.md,
    right: padding.right + CONTROL_COLUMN_WIDTH,
    bottom: padding.bottom + spacing.sm + (hasProviderLogo ? PROVIDER_LOGO_HEIGHT : 0),
  };
  return (
    <View style={[styles.footer, insets]}>
      <View
        accessible
        role="img"
        aria-label={t('chart.scale', { distance: label })}
        style={[styles.backing, styles.scale]}
      >
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        <View style={[styles.bar, { width }]} />
      </View>
      {attribution && (
        <View style={styles.backing}>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {attribution}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: 2,
    pointerEvents: 'none',
  },
  backing: {
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  scale: { flexDirection: 'row-reverse', alignItems: 'center', gap: 6 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
