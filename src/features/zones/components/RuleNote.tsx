import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/design/tokens';

interface RuleNoteProps {
  icon: IconName;
  text: string;
}

/** One line of small print with its icon. */
export function RuleNote({ icon, text }: RuleNoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color="textSecondary" />
      <AppText variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
