import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from './libraryThemes';
import { dayTheme, nightTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  isNight: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isNight, children }: ThemeProviderProps) {
  const theme = isNight ? nightTheme : dayTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
