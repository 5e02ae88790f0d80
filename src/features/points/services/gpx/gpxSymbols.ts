import { POINT_CATEGORIES, type PointCategory } from '../pointSchema';

/** Garmin's symbol names, which other plotters read too. */
export const GPX_SYMBOLS: Record<PointCategory, string> = {
  anchorage: 'Anchor',
  swimSpot: 'Swimming Area',
  hazard: 'Danger Area',
  restaurant: 'Restaurant',
  other: 'Waypoint',
};

/** "Anchor Prohibited" and its like must not become an anchorage, so that pattern is exact. */
const SYMBOL_PATTERNS: [PointCategory, RegExp][] = [
  ['anchorage', /^(symbol-)?anchor(age|\d)?$/i],
  ['swimSpot', /^(swimming area|beach)$/i],
  ['hazard', /danger|hazard|wreck|reef|^(skull|rock|stump)/i],
  ['restaurant', /restaurant|food/i],
];

/** Returns the category that a waypoint's `type` names, or else the one that its `sym` suggests. */
export function findCategory(type: string, symbol: string): PointCategory {
  return (
    POINT_CATEGORIES.find((category) => category === type) ??
    SYMBOL_PATTERNS.find(([, pattern]) => pattern.test(symbol))?.[0] ??
    'other'
  );
}
