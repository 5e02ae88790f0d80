import { createStoreContext } from '../../../shared/store/createStoreContext';
import type { Settings } from '../services/settingsSchema';
import type { SettingsState } from '../store/createSettingsStore';

export const { Context: SettingsContext, useSelector: useSettingsStore } =
  createStoreContext<SettingsState>('SettingsContext');

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.settings[key]);
}

export function useUpdateSettings(): SettingsState['update'] {
  return useSettingsStore((state) => state.update);
}
