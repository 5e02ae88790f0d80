import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { createPaperTheme } from './libraryThemes';
import { dayTheme, nightTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  isNight: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isNight, children }: ThemeProviderProps) {
  const theme = isNight ? nightTheme : dayTheme;
  // Above the provider this is Paper's default. Importing MD3LightTheme instead would bundle every
  // Paper component, because Paper's Babel plugin has no mapping for it.
  const baseTheme = usePaperTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme, baseTheme), [baseTheme, theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
