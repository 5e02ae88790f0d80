import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDefaultLanguage } from '../../../shared/i18n/language';
import type { Services } from '../../../shared/services/services';
import { readRecord, serializeRecord } from '../../../shared/storage/storedRecord';
import {
  createDefaultSettings,
  SETTINGS_FORMAT,
  SETTINGS_KEY,
  type Settings,
} from '../services/settingsSchema';

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  storageError: 'unreadable' | 'writeFailed' | null;
  /** Reads the stored settings once; later calls return the same promise. Never rejects. */
  load: () => Promise<void>;
  /** Applies `changes` at once and stores them. A failed write sets `storageError`. */
  update: (changes: Partial<Settings>) => Promise<void>;
  /** Restores the defaults, except the fields that describe the installed pack. Can reject. */
  reset: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({
  appHost,
  storage,
}: Pick<Services, 'appHost' | 'storage'>): SettingsStore {
  const defaultSettings = createDefaultSettings(getDefaultLanguage(appHost.languageCodes));
  let loadPromise: Promise<void> | null = null;

  function writeSettings(settings: Settings): Promise<void> {
    return storage.setItem(SETTINGS_KEY, serializeRecord(SETTINGS_FORMAT, settings));
  }

  return createStore<SettingsState>((set, get) => {
    async function readSettings() {
      const result = await readRecord(storage, SETTINGS_KEY, SETTINGS_FORMAT);
      set({
        settings: result.status === 'found' ? result.data : defaultSettings,
        storageError: result.status === 'unreadable' ? 'unreadable' : null,
        isLoaded: true,
      });
    }

    return {
      settings: defaultSettings,
      isLoaded: false,
      storageError: null,

      load: () => (loadPromise ??= readSettings()),

      async update(changes) {
        if (!get().isLoaded) await get().load();
        set({ settings: { ...get().settings, ...changes } });
        try {
          await writeSettings(get().settings);
          if (get().storageError === 'writeFailed') set({ storageError: null });
        } catch {
          set({ storageError: 'writeFailed' });
        }
      },

      async reset() {
        const { offlinePackVersion, offlinePackAt } = get().settings;
        const settings = { ...defaultSettings, offlinePackVersion, offlinePackAt };
        if (offlinePackVersion === null) await storage.removeItems([SETTINGS_KEY]);
        else await writeSettings(settings);
        set({ settings, storageError: null });
      },
    };
  });
}
