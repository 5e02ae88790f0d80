import { getScreenDistance, type WorldCamera } from './worldCamera';

/** Screen distances in points. */
const MIN_ANIMATED_DISTANCE = 0.5;
const MAX_FOLLOW_DISTANCE = 30;
const MAX_ANIMATED_DISTANCE = 1500;

export interface Transition {
  durationMs: number;
  isLinear: boolean;
}

export const INSTANT_TRANSITION: Transition = { durationMs: 0, isLinear: true };
export const EASED_TRANSITION: Transition = { durationMs: 320, isLinear: false };
/** Ends just before the next fix, so that consecutive moves look continuous. */
const FOLLOW_TRANSITION: Transition = { durationMs: 950, isLinear: true };

/** Chooses the animation of a move. The camera and the vessel share it and so move in sync. */
export function selectTransition(from: WorldCamera, to: WorldCamera): Transition {
  'worklet';
  const distance = getScreenDistance(from.zoom < to.zoom ? from : { ...from, zoom: to.zoom }, to);
  if (distance > MAX_ANIMATED_DISTANCE) return INSTANT_TRANSITION;
  if (distance > MAX_FOLLOW_DISTANCE || Math.abs(to.zoom - from.zoom) > 0.01) {
    return EASED_TRANSITION;
  }
  return distance < MIN_ANIMATED_DISTANCE ? INSTANT_TRANSITION : FOLLOW_TRANSITION;
}
