import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/design/tokens';

interface ButtonRowProps {
  buttons: readonly ComponentProps<typeof Button>[];
}

/** Buttons side by side, which wrap onto rows of their own where the labels do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} variant="tinted" {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
});
