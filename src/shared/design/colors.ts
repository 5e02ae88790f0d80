/** Every accent reads as text on `surface`, `background` and its own tint; `onAccent` reads on it. */
export const dayColors = {
  background: '#F3F6F9',
  surface: '#FFFFFF',
  border: '#DDE4EA',
  outline: '#73838F',
  text: '#10212E',
  textSecondary: '#52616D',
  onAccent: '#FFFFFF',
  scrim: 'rgba(10, 20, 28, 0.5)',
  neutral: '#52616D',
  neutralTint: '#E9EEF3',
  primary: '#0B5C8E',
  primaryTint: '#E3F0F8',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  warning: '#8F4B00',
  warningTint: '#FFF0D6',
  safe: '#1B7A55',
  safeTint: '#E5F5ED',
  ship: '#00796B',
  shipTint: '#E0F4F1',
  point: '#C2185B',
  pointTint: '#FCE8F0',
  sport: '#7B3FB8',
  sportTint: '#F1E9FA',
};

export type Colors = typeof dayColors;

export const nightColors: Colors = {
  background: '#0A141C',
  surface: '#142330',
  border: '#243847',
  outline: '#6B8091',
  text: '#DCE6EE',
  textSecondary: '#93A5B4',
  onAccent: '#0A141C',
  scrim: 'rgba(0, 0, 0, 0.65)',
  neutral: '#93A5B4',
  neutralTint: '#1D2F3E',
  primary: '#7CC4F0',
  primaryTint: '#16303F',
  danger: '#FF8A80',
  dangerTint: '#3A1D20',
  warning: '#FFC270',
  warningTint: '#382A14',
  safe: '#6FD6A8',
  safeTint: '#133529',
  ship: '#62D0C1',
  shipTint: '#113532',
  point: '#F58FB7',
  pointTint: '#3A1B2B',
  sport: '#C5A3F0',
  sportTint: '#2B2142',
};

export const TONES = [
  'neutral',
  'primary',
  'danger',
  'warning',
  'safe',
  'ship',
  'point',
  'sport',
] as const;

/** The name of an accent colour that has a matching `<tone>Tint`. */
export type Tone = (typeof TONES)[number];
