import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { unprojectPoint, type WorldPoint } from '../camera/mercator';
import { INSTANT_TRANSITION, type Transition } from '../camera/transition';
import type { Size } from '../camera/viewport';
import { panCamera, toWorldPoint, zoomCamera } from '../camera/worldCamera';
import type { RendererProps } from '../mapTypes';
import { useStableCallback } from '../useStableCallback';
import type { AnimatedCamera } from './useAnimatedCamera';

/** In points. Below a scroll view's threshold, so that a map inside a form gets the drag. */
const MIN_PAN_DISTANCE = 6;
const MAX_TAP_DISTANCE = 12;
const DOUBLE_TAP_DELAY_MS = 220;
/** In points per second. */
const MIN_FLING_SPEED = 150;
const FLING_TRANSITION: Transition = { durationMs: 650, isLinear: false };
/** A cubic ease-out starts at three times its mean speed, which then equals the finger's. */
const FLING_TRAVEL_S = FLING_TRANSITION.durationMs / 1000 / 3;

type GestureCallbacks = Pick<RendererProps, 'onPress' | 'onLongPress' | 'onPanStart'>;

/** Returns the gestures that move the camera, and the taps on the chart beneath the markers. */
export function useMapGestures(camera: AnimatedCamera, size: Size, callbacks: GestureCallbacks) {
  const { width, height } = size;
  const { onPanStart } = callbacks;
  const reportPress = useStableCallback((point: WorldPoint) =>
    callbacks.onPress(unprojectPoint(point)),
  );
  const reportLongPress = useStableCallback((point: WorldPoint) =>
    callbacks.onLongPress(unprojectPoint(point)),
  );

  return useMemo(() => {
    const { offsetX, offsetY, getCamera, setCamera, animateCamera } = camera;

    /** Converts view coordinates to an offset from the camera's centre. */
    const toCameraOffset = (x: number, y: number) => {
      'worklet';
      return { x: x - width / 2 - offsetX.get(), y: y - height / 2 - offsetY.get() };
    };

    const pan = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onStart(() => scheduleOnRN(onPanStart))
      .onChange(({ changeX, changeY }) => {
        setCamera(panCamera(getCamera(), { x: changeX, y: changeY }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < MIN_FLING_SPEED) {
          animateCamera({}, INSTANT_TRANSITION);
          return;
        }
        const travel = { x: velocityX * FLING_TRAVEL_S, y: velocityY * FLING_TRAVEL_S };
        animateCamera(panCamera(getCamera(), travel), FLING_TRANSITION);
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        setCamera(zoomCamera(getCamera(), Math.log2(scaleChange), toCameraOffset(focalX, focalY)));
      })
      .onEnd(() => animateCamera({}));

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .onStart(({ x, y }) => animateCamera(zoomCamera(getCamera(), 1, toCameraOffset(x, y))));

    const tap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        scheduleOnRN(reportPress, toWorldPoint(getCamera(), toCameraOffset(x, y)));
      });

    const longPress = Gesture.LongPress().onStart(({ x, y }) => {
      scheduleOnRN(reportLongPress, toWorldPoint(getCamera(), toCameraOffset(x, y)));
    });

    return {
      cameraGesture: Gesture.Simultaneous(pan, pinch),
      tapGesture: Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap)),
    };
  }, [camera, width, height, onPanStart, reportPress, reportLongPress]);
}
