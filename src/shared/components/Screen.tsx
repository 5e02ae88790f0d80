import { useDeferredValue, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook } from '../design/theme';
import { sizes, spacing } from '../design/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Uses the whole width of a tablet, for a SplitView. Otherwise the width stays readable. */
  isFullWidth?: boolean;
  /** Stays at the bottom, above the keyboard: the place for the primary action. */
  footer?: ReactNode;
  /** A ScrollContent, a list or a SplitView. */
  children: ReactNode;
}

export function Screen({ isFullWidth = false, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  // The header shows at once. React then renders the body in slices that do not block a fix or a tap.
  const isBodyShown = useDeferredValue(true, false);
  return (
    <SafeAreaView
      edges={headerProps.isTab ? ['top', 'left', 'right'] : undefined}
      style={styles.screen}
    >
      {/* Android draws edge to edge and does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, !isFullWidth && styles.readableColumn]}
      >
        <ScreenHeader {...headerProps} />
        {isBodyShown && children}
        {isBodyShown && footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readableColumn: { maxWidth: sizes.readableWidth },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
