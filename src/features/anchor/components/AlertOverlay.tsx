import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface AlertOverlayProps {
  label: string;
  /** Called for Android's back button. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers every screen, dialog and system sheet of the app, and hides them from screen readers. */
export function AlertOverlay({ label, onBack, children }: AlertOverlayProps) {
  // The keyboard has a window of its own, above any overlay.
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      role="alertdialog"
      aria-modal
      aria-label={label}
      testID="anchor-alert"
      style={styles.fill}
    >
      {children}
    </View>
  );
  // iOS refuses to present a Modal while a share sheet, a picker or the in-app browser is open.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onBack}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
