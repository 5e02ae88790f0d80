import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../shared/services/deviceServices';

export const keepAwake: KeepAwake = {
  setEnabled(tag, isEnabled) {
    const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
    // Android rejects both calls without an activity, when there is no screen to keep on.
    request.catch(() => {});
  },
};
