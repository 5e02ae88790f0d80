import { usePositionStore } from '../../position';
import { useAnchorStore } from './useAnchorStore';
import { useTickingTimeMs } from './useWatchStatus';

/**
 * Returns the accuracy of the newest fix and the age of the newest usable one. They differ while
 * the receiver delivers fixes that the watch ignores.
 */
export function useLatestFix(): { accuracyM: number | null; ageMs: number | null } {
  const nowMs = useTickingTimeMs();
  const positionAccuracyM = usePositionStore(({ motion }) => motion?.fix.accuracyM ?? null);
  const positionReceivedAtMs = usePositionStore((state) => state.receivedAtMs);
  const watch = useAnchorStore((state) => (state.isWatching ? state.watch : null));

  const isPositionNewer = (positionReceivedAtMs ?? -Infinity) > (watch?.lastReceivedAtMs ?? 0);
  const receivedAtMs = watch?.lastReceivedAtMs ?? positionReceivedAtMs;
  return {
    accuracyM: watch && !isPositionNewer ? watch.lastFix.accuracyM : positionAccuracyM,
    ageMs: receivedAtMs === null ? null : nowMs - receivedAtMs,
  };
}
