import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radii, spacing } from '../design/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface ActionDialogProps {
  title: string;
  message?: string;
  /** The primary one comes first. They stay in view while the text above them scrolls. */
  actions: readonly ComponentProps<typeof Button>[];
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
  children?: ReactNode;
}

/** A modal dialog that shows while it is mounted. */
export function ActionDialog({ title, message, actions, onDismiss, children }: ActionDialogProps) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-label={title} testID="dialog" style={styles.frame}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
  },
  frame: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  actions: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  action: { flexGrow: 1, flexShrink: 1, minWidth: 160 },
});
