import { useEffect, useMemo } from 'react';
import {
  cancelAnimation,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { EASED_TRANSITION, selectTransition, type Transition } from '../camera/transition';
import { OVERSCAN } from '../camera/viewport';
import {
  clampCamera,
  getPaddingOffset,
  getScreenDistance,
  interpolateCamera,
  panCamera,
  toMapCamera,
  toWorldCamera,
  type WorldCamera,
} from '../camera/worldCamera';
import type { MapCamera, MapPadding } from '../mapTypes';
import { useStableCallback } from '../useStableCallback';
import { toTimingConfig } from './timing';

/** A little over one level, so that a zoom by one level redraws only at its end. */
const MAX_ZOOM_DRIFT = 1.05;
const MIN_DRIFT_INTERVAL_MS = 300;

interface AnimatedCameraOptions {
  initialCamera: MapCamera;
  padding: MapPadding;
  onRest: (camera: MapCamera) => void;
  /** Called during a long move, when the view has left what was drawn for the last report. */
  onDrift: (camera: MapCamera) => void;
}

export type AnimatedCamera = ReturnType<typeof useAnimatedCamera>;

/** The camera of OutlineMap. It lives on the UI thread, and every returned function is a worklet. */
export function useAnimatedCamera(options: AnimatedCameraOptions) {
  const startCamera = toWorldCamera(options.initialCamera);
  const { x: paddingX, y: paddingY } = getPaddingOffset(options.padding);
  const move = useSharedValue({ from: startCamera, to: startCamera });
  const progress = useSharedValue(1);
  const lastReport = useSharedValue({ camera: startCamera, timeMs: 0 });
  const offsetX = useSharedValue(paddingX);
  const offsetY = useSharedValue(paddingY);
  const reportRest = useStableCallback((camera: WorldCamera) =>
    options.onRest(toMapCamera(camera)),
  );
  const reportDrift = useStableCallback((camera: WorldCamera) =>
    options.onDrift(toMapCamera(camera)),
  );

  useEffect(() => {
    offsetX.set(withTiming(paddingX, toTimingConfig(EASED_TRANSITION)));
    offsetY.set(withTiming(paddingY, toTimingConfig(EASED_TRANSITION)));
  }, [offsetX, offsetY, paddingX, paddingY]);

  const camera = useDerivedValue(() =>
    interpolateCamera(move.get().from, move.get().to, progress.get()),
  );
  const viewCamera = useDerivedValue(() =>
    panCamera(camera.get(), { x: offsetX.get(), y: offsetY.get() }),
  );
  const zoom = useDerivedValue(() => camera.get().zoom);

  useAnimatedReaction(
    () => camera.get(),
    (currentCamera) => {
      const report = lastReport.get();
      const hasDrifted =
        getScreenDistance(currentCamera, report.camera) > OVERSCAN ||
        Math.abs(currentCamera.zoom - report.camera.zoom) > MAX_ZOOM_DRIFT;
      if (!hasDrifted || performance.now() - report.timeMs < MIN_DRIFT_INTERVAL_MS) return;
      lastReport.set({ camera: currentCamera, timeMs: performance.now() });
      scheduleOnRN(reportDrift, currentCamera);
    },
  );

  return useMemo(() => {
    const getCamera = () => {
      'worklet';
      return interpolateCamera(move.get().from, move.get().to, progress.get());
    };

    /** Stops any animation and shows `target` without reporting a rest. */
    const setCamera = (target: WorldCamera) => {
      'worklet';
      const clampedTarget = clampCamera(target);
      cancelAnimation(progress);
      move.set({ from: clampedTarget, to: clampedTarget });
    };

    const finishMove = () => {
      'worklet';
      const restingCamera = move.get().to;
      lastReport.set({ camera: restingCamera, timeMs: 0 });
      scheduleOnRN(reportRest, restingCamera);
    };

    /** Animates to `changes`. An omitted field keeps the target of the move in progress. */
    const animateCamera = (changes: Partial<WorldCamera>, transition?: Transition) => {
      'worklet';
      const from = getCamera();
      const to = clampCamera({ ...move.get().to, ...changes });
      const timingConfig = toTimingConfig(transition ?? selectTransition(from, to));
      move.set({ from, to });
      progress.set(0);
      progress.set(
        withTiming(1, timingConfig, (isFinished) => {
          'worklet';
          if (isFinished) finishMove();
        }),
      );
    };

    return { viewCamera, zoom, offsetX, offsetY, getCamera, setCamera, animateCamera };
  }, [lastReport, move, offsetX, offsetY, progress, reportRest, viewCamera, zoom]);
}
