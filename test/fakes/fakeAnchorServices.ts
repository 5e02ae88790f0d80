import type {
  BackgroundFixHandler,
  BatteryStatus,
  LocalNotification,
  NotificationAction,
  NotificationId,
  NotificationLabels,
  ReadinessCheck,
} from '../../src/shared/services/anchorServices';
import type { Fix } from '../../src/shared/services/location';
import type { FakeClock } from './fakeClock';

function createFakeBackgroundLocation() {
  let handler: BackgroundFixHandler = async () => {};
  const location = {
    isGranted: true,
    /** What the user answers to the system's prompt. */
    promptResult: true,
    isStartFailing: false,
    isStarted: false,
    startCount: 0,
    defineTask: (newHandler: BackgroundFixHandler) => void (handler = newHandler),
    hasAccess: async () => location.isGranted,
    requestAccess: async () => (location.isGranted = location.promptResult),
    async start() {
      if (location.isStartFailing) throw new Error('Foreground service cannot be started');
      location.isStarted = true;
      location.startCount++;
    },
    stop: async () => void (location.isStarted = false),
    /** Runs the task of the store that was created last. */
    runTask: (fixes: readonly Fix[]) => handler(fixes),
  };
  return location;
}

function createFakeAlarmPlayer() {
  const player = {
    isSounding: false,
    isFailing: false,
    isPlaying: () => player.isSounding,
    async play() {
      if (player.isFailing) throw new Error('Session activation failed');
      player.isSounding = true;
    },
    stop: async () => void (player.isSounding = false),
  };
  return player;
}

function createFakeNotifications(clock: FakeClock) {
  const listeners = new Set<(action: NotificationAction) => void>();
  const notifications = {
    isGranted: true,
    isFailing: false,
    labels: null as NotificationLabels | null,
    scheduled: new Map<NotificationId, LocalNotification & { dueAtMs: number }>(),
    presented: new Map<NotificationId, LocalNotification>(),
    scheduleCounts: { alarm: 0, watchdog: 0, pauseEnd: 0, battery: 0 },
    configure: async (labels: NotificationLabels) => void (notifications.labels = labels),
    hasAccess: async () => notifications.isGranted,
    requestAccess: async () => {},
    async schedule(notification: LocalNotification) {
      if (notifications.isFailing) throw new Error('Failed to schedule the notification');
      const { id, trigger } = notification;
      notifications.scheduleCounts[id]++;
      if (!trigger) return void notifications.presented.set(id, notification);
      const dueAtMs = clock.getTimeMs() + trigger.delayS * 1000;
      notifications.scheduled.set(id, { ...notification, dueAtMs });
    },
    dismiss: async (id: NotificationId) => void notifications.presented.delete(id),
    async cancel(id: NotificationId) {
      notifications.scheduled.delete(id);
      notifications.presented.delete(id);
    },
    subscribeToActions(listener: (action: NotificationAction) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    clearListeners: () => listeners.clear(),
    emitAction: (action: NotificationAction) => listeners.forEach((listener) => listener(action)),
    /** Returns the scheduled notifications that the system would have shown by now. */
    getDueNotifications: () =>
      [...notifications.scheduled.values()].filter(({ dueAtMs }) => dueAtMs <= clock.getTimeMs()),
  };
  return notifications;
}

export function createFakeAnchorServices(clock: FakeClock) {
  const alarmVibration = {
    isVibrating: false,
    start: () => void (alarmVibration.isVibrating = true),
    stop: () => void (alarmVibration.isVibrating = false),
  };
  const systemVolume = {
    level: 0.4,
    getLevel: async () => systemVolume.level,
    setLevel: async (level: number) => void (systemVolume.level = level),
  };
  const battery = {
    status: { levelPercent: 80, isPluggedIn: false, isCharging: false } as BatteryStatus,
    getStatus: async () => battery.status,
  };
  const readiness = {
    checks: [{ id: 'notifications', status: 'passed' }] as ReadinessCheck[],
    getChecks: async () => readiness.checks,
  };
  return {
    alarmPlayer: createFakeAlarmPlayer(),
    alarmVibration,
    backgroundLocation: createFakeBackgroundLocation(),
    battery,
    notifications: createFakeNotifications(clock),
    readiness,
    systemVolume,
  };
}
