import { StyleSheet } from 'react-native';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
