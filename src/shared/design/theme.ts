import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { dayChartColors, nightChartColors, type ChartColors } from './chartColors';
import { dayColors, nightColors, type Colors } from './colors';

export interface Theme {
  isNight: boolean;
  colors: Colors;
  chartColors: ChartColors;
}

export const dayTheme: Theme = { isNight: false, colors: dayColors, chartColors: dayChartColors };

export const nightTheme: Theme = {
  isNight: true,
  colors: nightColors,
  chartColors: nightChartColors,
};

export const ThemeContext = createContext(dayTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a component's style sheet once per theme and returns the hook that selects it. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const dayStyles = StyleSheet.create(createStyles(dayColors));
  const nightStyles = StyleSheet.create(createStyles(nightColors));
  return function useStyles() {
    return useTheme().isNight ? nightStyles : dayStyles;
  };
}
