import { Easing, type WithTimingConfig } from 'react-native-reanimated';
import type { Transition } from '../camera/transition';

export function toTimingConfig({ durationMs, isLinear }: Transition): WithTimingConfig {
  'worklet';
  return { duration: durationMs, easing: isLinear ? Easing.linear : Easing.out(Easing.cubic) };
}
