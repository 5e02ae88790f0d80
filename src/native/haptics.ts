import * as ExpoHaptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Haptics } from '../shared/services/deviceServices';

/** Two pulses. Android alternates pause and pulse; iOS takes pauses between pulses of fixed length. */
const WARNING_PATTERN_MS = Platform.OS === 'android' ? [0, 400, 200, 400] : [0, 600];

/** A device without a vibration motor is no reason to fail a warning. */
function ignoreMissingMotor() {}

export const haptics: Haptics = {
  playWarning() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning)
      .catch(ignoreMissingMotor)
      // On Android a later vibration replaces a running one, so the long pattern comes second.
      .finally(() => Vibration.vibrate(WARNING_PATTERN_MS));
  },
  playTap() {
    ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium).catch(ignoreMissingMotor);
  },
};
