import { z } from 'zod/v3';
import { LANGUAGES, type Language } from '../../../shared/i18n/language';
import type { RecordFormat } from '../../../shared/storage/storedRecord';

export const SPEED_UNITS = ['kmh', 'kn'] as const;
export const SPORT_PROFILES = ['none', 'windsurf', 'kite', 'wakeboard'] as const;
export const THEME_CHOICES = ['system', 'day', 'night'] as const;

const MAP_LAYERS = ['speedShore', 'exclusion', 'sportBan', 'ports', 'stations', 'points'] as const;

const settingsSchema = z.object({
  speedUnit: z.enum(SPEED_UNITS),
  sport: z.enum(SPORT_PROFILES),
  speedWarning: z.boolean(),
  language: z.enum(LANGUAGES),
  offlinePackVersion: z.string().nullable(),
  offlinePackAt: z.string().nullable(),
  theme: z.enum(THEME_CHOICES),
  baseMap: z.enum(['google', 'outline']),
  hiddenLayers: z.array(z.enum(MAP_LAYERS)),
  hasAcceptedDisclaimer: z.boolean(),
  hasSeenPackOffer: z.boolean(),
  hasSeenAnchorChecklist: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SportProfile = Settings['sport'];
export type MapLayer = (typeof MAP_LAYERS)[number];

export const SETTINGS_KEY = 'settings';
export const SETTINGS_FORMAT: RecordFormat<Settings> = { version: 1, schema: settingsSchema };

export function createDefaultSettings(language: Language): Settings {
  return {
    speedUnit: 'kmh',
    sport: 'none',
    speedWarning: true,
    language,
    offlinePackVersion: null,
    offlinePackAt: null,
    theme: 'system',
    baseMap: 'google',
    hiddenLayers: [],
    hasAcceptedDisclaimer: false,
    hasSeenPackOffer: false,
    hasSeenAnchorChecklist: false,
  };
}
