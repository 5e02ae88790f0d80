import type { Unsubscribe } from './deviceServices';
import type { Fix } from './location';

/** The process stays alive until the returned promise settles. */
export type BackgroundFixHandler = (fixes: readonly Fix[]) => Promise<void>;

interface TrackingTexts {
  title: string;
  body: string;
}

export interface BackgroundLocation {
  /** Must run while the entry module loads: the system can launch the app for this task alone. */
  defineTask: (handler: BackgroundFixHandler) => void;
  hasAccess: () => Promise<boolean>;
  /** Shows the system's prompt, if the system still offers it, and returns `hasAccess`. */
  requestAccess: () => Promise<boolean>;
  /** Starts or restarts the task. Android shows `texts` and rejects in the background. */
  start: (texts: TrackingTexts) => Promise<void>;
  stop: () => Promise<void>;
}

export interface AlarmPlayer {
  /** Starts the looping sound from the beginning. `title` labels Android's media controls. */
  play: (title: string) => Promise<void>;
  /** Turns false when a call, another app or the media controls have stopped the sound. */
  isPlaying: () => boolean;
  stop: () => Promise<void>;
}

/** The media volume of the device, from 0 to 1. */
export interface SystemVolume {
  getLevel: () => Promise<number>;
  setLevel: (level: number) => Promise<void>;
}

export interface AlarmVibration {
  /** Repeats until `stop`. The system can end it early, so callers call it again. */
  start: () => void;
  stop: () => void;
}

export type NotificationId = 'alarm' | 'watchdog' | 'pauseEnd' | 'battery';

export interface LocalNotification {
  /** A notification replaces the scheduled and the presented one with the same id. */
  id: NotificationId;
  title: string;
  body: string;
  /** `alarm` plays the alarm sound, `warning` the system's notification sound. */
  channel: 'alarm' | 'warning';
  /** Adds the Silence and Disarm buttons, which report this id back. */
  watchId?: string;
  /** Without it the notification shows at once. iOS repeats only from 60 s on. */
  trigger?: { delayS: number; isRepeating: boolean };
}

export interface NotificationAction {
  type: 'silence' | 'disarm';
  watchId: string;
}

export interface NotificationLabels {
  alarmChannel: string;
  warningChannel: string;
  silence: string;
  disarm: string;
}

export interface NotificationScheduler {
  /** Registers the channels and buttons. It must precede `requestAccess` and `schedule`. */
  configure: (labels: NotificationLabels) => Promise<void>;
  /** Whether an alarm notification would be shown and may sound. */
  hasAccess: () => Promise<boolean>;
  /** Shows the system's prompt, if the system still offers it. */
  requestAccess: () => Promise<void>;
  schedule: (notification: LocalNotification) => Promise<void>;
  /** Removes the presented notification and keeps the scheduled one. */
  dismiss: (id: NotificationId) => Promise<void>;
  /** Removes the presented and the scheduled notification. */
  cancel: (id: NotificationId) => Promise<void>;
  /** Also delivers the action that launched the app. */
  subscribeToActions: (listener: (action: NotificationAction) => void) => Unsubscribe;
}

export interface BatteryStatus {
  /** Null when the device does not report it. */
  levelPercent: number | null;
  isPluggedIn: boolean;
  /** False on a charger that the device does not draw from, such as one that is too weak. */
  isCharging: boolean;
}

export interface BatteryMonitor {
  getStatus: () => Promise<BatteryStatus>;
}

export type ReadinessCheckId =
  | 'notifications'
  | 'preciseLocation'
  | 'doNotDisturb'
  | 'muteSwitch'
  | 'headphones'
  | 'exactAlarms'
  | 'batteryOptimization'
  | 'charger';

export interface ReadinessCheck {
  id: ReadinessCheckId;
  /** `unknown`: the app cannot read it, so the user has to look. */
  status: 'passed' | 'failed' | 'unknown';
  /** Opens the prompt or the system settings that fix it; absent where there are none. */
  openSettings?: () => Promise<unknown>;
}

export interface ReadinessInspector {
  /** Returns the checks that exist on this platform. */
  getChecks: () => Promise<ReadinessCheck[]>;
}

export interface AnchorServices {
  alarmPlayer: AlarmPlayer;
  alarmVibration: AlarmVibration;
  backgroundLocation: BackgroundLocation;
  battery: BatteryMonitor;
  notifications: NotificationScheduler;
  readiness: ReadinessInspector;
  systemVolume: SystemVolume;
}
