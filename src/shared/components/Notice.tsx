import { StyleSheet, View } from 'react-native';
import type { Tone } from '../design/colors';
import { useTheme } from '../design/theme';
import { radii, sizes, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** An inline hint, warning or error. Screen readers announce the tone `danger`. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = 'information-outline',
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={20} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  texts: { flex: 1, gap: 2 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.md },
});
