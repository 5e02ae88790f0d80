import { Platform, Vibration } from 'react-native';
import type { AlarmVibration } from '../../shared/services/anchorServices';

/** Android alternates pause and pulse; iOS takes pauses between pulses of fixed length. */
const ALARM_PATTERN_MS = Platform.OS === 'android' ? [0, 700, 300] : [0, 700];

export const alarmVibration: AlarmVibration = {
  start: () => Vibration.vibrate(ALARM_PATTERN_MS, true),
  stop: () => Vibration.cancel(),
};
