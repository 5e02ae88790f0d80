import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { contentStyles } from '../../../shared/components/ScrollContent';
import type { Tone } from '../../../shared/design/colors';
import { createStyleHook, useTheme } from '../../../shared/design/theme';
import { sizes, spacing } from '../../../shared/design/tokens';

/** Below this window height the header leaves out its icon. */
const MIN_ICON_WINDOW_HEIGHT = 700;

interface AlertLayoutProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** Never scrolls out of view. */
  footer: ReactNode;
  children: ReactNode;
}

export function AlertLayout({ tone, icon, title, message, footer, children }: AlertLayoutProps) {
  const styles = useStyles();
  const { colors, isNight } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const isLandscapePhone = width > height && height < MIN_ICON_WINDOW_HEIGHT;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const header = (
    <View
      style={[
        styles.header,
        isLandscapePhone && styles.landscapeHeader,
        { backgroundColor: colors[tone] },
      ]}
    >
      {height >= MIN_ICON_WINDOW_HEIGHT && <Icon name={icon} size={56} color="onAccent" />}
      <AppText role="heading" variant="readoutLarge" color="onAccent" isCentered>
        {title}
      </AppText>
      <AppText variant="heading" color="onAccent" isCentered maxFontSizeMultiplier={1.5}>
        {message}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <StatusBar style={isNight ? 'dark' : 'light'} />
      <View style={{ height: insets.top, backgroundColor: colors[tone] }} />
      {isLandscapePhone && header}
      <View style={[styles.body, isLandscapePhone && [styles.landscapeBody, sideInsets]]}>
        <ScrollView bounces={false} style={styles.body} contentContainerStyle={styles.scroll}>
          {!isLandscapePhone && header}
          <View
            style={[
              contentStyles.container,
              styles.details,
              isLandscapePhone && styles.landscapeDetails,
            ]}
          >
            {children}
          </View>
        </ScrollView>
        <View style={[styles.footer, isLandscapePhone && styles.landscapeFooter]}>{footer}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  landscapeBody: { flexDirection: 'row' },
  scroll: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  landscapeHeader: { gap: 0, paddingHorizontal: spacing.xxxl, paddingVertical: spacing.md },
  details: { justifyContent: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
  landscapeDetails: { paddingBottom: spacing.md },
  footer: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // At the bottom, the buttons stay in position when Silence adds one above them.
  landscapeFooter: { width: '40%', alignSelf: 'flex-end', paddingLeft: 0 },
}));
