import { VolumeManager } from 'react-native-volume-manager';
import type { SystemVolume } from '../../shared/services/anchorServices';

/** Android truncates `level * stepCount`, so a level read as a float could come back a step lower. */
const ROUNDING_MARGIN = 0.001;

export const systemVolume: SystemVolume = {
  getLevel: async () => (await VolumeManager.getVolume()).volume,
  setLevel: (level) =>
    VolumeManager.setVolume(Math.min(1, level + ROUNDING_MARGIN), { type: 'music' }),
};
