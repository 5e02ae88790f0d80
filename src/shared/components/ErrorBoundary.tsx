import type { ReactNode } from 'react';
import { ErrorBoundary as LibraryErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../design/theme';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Catches render errors and offers to render again. The stores live outside React and run on. */
export function ErrorBoundary({ children }: ErrorBoundaryProps) {
  return <LibraryErrorBoundary FallbackComponent={CrashScreen}>{children}</LibraryErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="lifebuoy"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
