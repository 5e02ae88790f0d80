import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's screen has a large title and no back button. */
  isTab?: boolean;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, isTab = false, headerAction }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      )}
      <AppText
        role="heading"
        variant={isTab ? 'largeTitle' : 'title'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  tabHeader: { minHeight: 64, paddingLeft: spacing.lg, paddingTop: spacing.sm },
  title: { flex: 1 },
});
