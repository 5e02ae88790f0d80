import { GlobalFonts } from '@napi-rs/canvas';
import { dayChartColors } from '../../src/shared/design/chartColors';
import type { Shoreline } from '../../src/shared/map/shorelineSchema';

export type Label = Shoreline['labels'][number];

interface LabelStyle {
  /** The name of a file in assets/fonts. */
  fontName: string;
  sizePt: number;
  color: string;
}

export const LABEL_STYLES: Record<Label['kind'], LabelStyle> = {
  water: { fontName: 'Inter-Italic', sizePt: 14, color: dayChartColors.waterLabel },
  town: { fontName: 'Inter-SemiBold', sizePt: 13, color: dayChartColors.placeLabel },
  village: { fontName: 'Inter-Medium', sizePt: 12, color: dayChartColors.placeLabel },
  island: { fontName: 'Inter-Italic', sizePt: 12, color: dayChartColors.placeLabel },
};

export function getLabelFont(kind: Label['kind']): string {
  const { sizePt, fontName } = LABEL_STYLES[kind];
  return `${sizePt}px "${fontName}"`;
}

/** Throws for a missing file, since the canvas would silently use a system font. */
export function registerLabelFonts(): void {
  for (const { fontName } of Object.values(LABEL_STYLES)) {
    const fontPath = `assets/fonts/${fontName}.ttf`;
    if (!GlobalFonts.has(fontName) && !GlobalFonts.registerFromPath(fontPath, fontName)) {
      throw new Error(`Cannot load the font ${fontPath}.`);
    }
  }
}
