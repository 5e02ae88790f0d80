import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../shared/services/deviceServices';

const LIBRARY_TAG = 'seelotse';

/**
 * On Android the library sets the window's flag only for its first tag, and its tags outlive the
 * activity. A new activity would never get the flag, so one tag is released and taken again.
 */
export function createKeepAwake(): KeepAwake {
  const enabledTags = new Set<string>();

  async function applyTags() {
    await deactivateKeepAwake(LIBRARY_TAG);
    if (enabledTags.size > 0) await activateKeepAwakeAsync(LIBRARY_TAG);
  }

  return {
    setEnabled(tag, isEnabled) {
      if (isEnabled) enabledTags.add(tag);
      else enabledTags.delete(tag);
      // Android rejects both calls without an activity, when there is no screen to keep on.
      applyTags().catch(() => {});
    },
  };
}
