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

export function OnboardingPage({ title, subtitle, actions, children }: OnboardingPageProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const illustrationHeight = height * (height < TALL_WINDOW_HEIGHT ? 0.19 : 0.3);
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <ScrollView bounces={false}>
        <View aria-hidden style={{ height: illustrationHeight }}>
          <LakeIllustration />
        </View>
        <View style={styles.column}>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
          {children}
        </View>
      </ScrollView>
      <View style={styles.column}>{actions}</View>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
