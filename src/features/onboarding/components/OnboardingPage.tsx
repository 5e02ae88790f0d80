import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { createStyleHook } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { LakeIllustration } from './LakeIllustration';

const COLUMN_WIDTH = 520;
const TALL_WINDOW_HEIGHT = 760;

interface OnboardingPageProps {
  title: string;
  subtitle: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The illustration stands above the text, or beside it in landscape. */
export function OnboardingPage({ title, subtitle, actions, children }: OnboardingPageProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const illustrationHeight = height * (height < TALL_WINDOW_HEIGHT ? 0.16 : 0.3);
  return (
    <View style={styles.screen}>
      {isLandscape && <LakeIllustration isTall style={styles.sideIllustration} />}
      <SafeAreaView
        edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
        style={styles.pane}
      >
        <ScrollView bounces={false} contentContainerStyle={isLandscape && styles.centeredContent}>
          {!isLandscape && <LakeIllustration style={{ height: illustrationHeight }} />}
          <View style={styles.column}>
            <AppText role="heading" variant="largeTitle">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.subtitle}>
              {subtitle}
            </AppText>
            {children}
          </View>
        </ScrollView>
        <View style={styles.column}>{actions}</View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  sideIllustration: { flex: 2 },
  pane: { flex: 3 },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  subtitle: { marginBottom: spacing.xs },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
