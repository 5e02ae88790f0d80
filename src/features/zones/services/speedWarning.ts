import { isOverLimit, type SpeedLimit } from './speedLimit';

const SPEED_WARNING_DELAY_MS = 5000;

export interface SpeedWarning {
  isOn: boolean;
  /** The timestamp since which the speed has contradicted `isOn`, or null while it agrees. */
  pendingSinceMs: number | null;
}

export const NO_SPEED_WARNING: SpeedWarning = { isOn: false, pendingSinceMs: null };

interface SpeedSample {
  timestampMs: number;
  speedMps: number | null;
  limit: SpeedLimit | null;
}

/** Turns on after 5 s over the limit; turns off after 5 s within it, or at once without a limit. */
export function updateSpeedWarning(
  warning: SpeedWarning,
  { timestampMs, speedMps, limit }: SpeedSample,
): SpeedWarning {
  if (!limit) return NO_SPEED_WARNING;
  const isOver = isOverLimit(speedMps, limit);
  const pendingSinceMs = warning.pendingSinceMs ?? timestampMs;
  if (isOver === warning.isOn || timestampMs - pendingSinceMs >= SPEED_WARNING_DELAY_MS) {
    return { isOn: isOver, pendingSinceMs: null };
  }
  return { isOn: warning.isOn, pendingSinceMs };
}
