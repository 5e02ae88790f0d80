/** Signals have prescribed colours, so these do not follow the theme. */
export const RED = '#D9261C';
export const GREEN = '#12934F';
export const BLUE = '#1559B0';
export const YELLOW = '#FFCC00';
export const ORANGE = '#F57C00';
export const WHITE = '#FFFFFF';
export const BLACK = '#15202A';

export const LIGHT_COLORS = {
  white: '#FFFFFF',
  red: '#FF4B40',
  green: '#2FE07E',
  yellow: '#FFDD33',
  blue: '#4D9BFF',
  orange: '#FF9F2E',
} as const;

export type LightColor = keyof typeof LIGHT_COLORS;

export const PANEL = '#DFE7EE';
export const DAY_SKY = '#D9EAF5';
export const DAY_WATER = '#8FC3E3';
export const LAND = '#C5D1B4';
export const HULL = '#3F5561';
export const NIGHT_SKY = '#0C1A2B';
export const NIGHT_WATER = '#15304A';
export const NIGHT_HULL = '#4A6378';
