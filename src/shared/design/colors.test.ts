import { hex as getContrastRatio } from 'wcag-contrast';
import { dayChartColors, nightChartColors } from './chartColors';
import { dayColors, nightColors, TONES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const textPairs = TONES.flatMap((tone) => [
  [tone, 'surface'],
  [tone, 'background'],
  [tone, `${tone}Tint`],
  ['onAccent', tone],
  ['text', `${tone}Tint`],
  ['textSecondary', `${tone}Tint`],
]);

describe.each([
  ['day', { ...dayColors, ...dayChartColors }],
  ['night', { ...nightColors, ...nightChartColors }],
])('%s theme', (_name, colors) => {
  it.each([
    ...textPairs,
    ['text', 'background'],
    ['textSecondary', 'background'],
    ['textSecondary', 'surface'],
    ['placeLabel', 'land'],
    ['waterLabel', 'water'],
  ])('has readable %s on %s', (foreground, background) => {
    const contrastRatio = getContrastRatio(colors[foreground], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
