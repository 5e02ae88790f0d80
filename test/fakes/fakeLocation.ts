import type { Fix, FixListener, LocationAccess } from '../../src/shared/services/location';

export function createFakeLocation() {
  const listeners = new Set<FixListener>();
  const location = {
    access: 'granted' as LocationAccess,
    /** What the user answers to the system's prompt. */
    promptResult: 'granted' as LocationAccess,
    openedSettingsCount: 0,
    getAccess: async () => location.access,
    requestAccess: async () => (location.access = location.promptResult),
    openLocationSettings: async () => void location.openedSettingsCount++,
    async watchFixes(listener: FixListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getWatcherCount: () => listeners.size,
    emitFixes: (fixes: readonly Fix[]) => listeners.forEach((listener) => listener(fixes)),
  };
  return location;
}
