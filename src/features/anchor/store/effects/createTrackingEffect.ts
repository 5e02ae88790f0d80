import type { Effect, EffectDependencies } from './effectTypes';

const KEEP_AWAKE_TAG = 'anchorWatch';

/** Runs the background location task and holds the screen for as long as a watch is on. */
export function createTrackingEffect({ services, i18n }: EffectDependencies): Effect {
  const { appState, backgroundLocation, keepAwake } = services;
  let status: 'unknown' | 'starting' | 'started' | 'stopped' = 'unknown';
  let startedRefreshCount = 0;

  return async ({ watch, refreshCount }) => {
    if (watch.state === 'off') {
      if (status === 'stopped') return;
      keepAwake.setEnabled(KEEP_AWAKE_TAG, false);
      status = 'unknown';
      await backgroundLocation.stop();
      status = 'stopped';
      return;
    }

    if (status === 'started' && refreshCount === startedRefreshCount) return;
    // A launch in the background comes from the running task, which Android cannot restart there.
    if (!appState.isForeground() && (status === 'unknown' || status === 'started')) return;

    status = 'starting';
    keepAwake.setEnabled(KEEP_AWAKE_TAG, true);
    // expo-location starts the task without this permission, and the system then ends it.
    if (!(await backgroundLocation.hasAccess())) {
      throw new Error('backgroundLocation.hasAccess() is false during a watch');
    }
    await backgroundLocation.start({
      title: i18n.t('anchor.notifications.tracking.title'),
      body: i18n.t('anchor.notifications.tracking.body'),
    });
    status = 'started';
    startedRefreshCount = refreshCount;
  };
}
