import { Platform } from 'react-native';
import { createAlarmPlayer } from '../../src/native/anchor/createAlarmPlayer';
import type {
  AlarmPlayer,
  AlarmVibration,
  AnchorServices,
  NotificationScheduler,
  SystemVolume,
} from '../../src/shared/services/anchorServices';
import type { Simulator } from '../simulator/createSimulator';
import { createBrowserAlarmPlayer } from './createBrowserAlarmPlayer';
import { createSimulatedBackgroundLocation } from './createSimulatedBackgroundLocation';
import { createSimulatedReadiness } from './createSimulatedReadiness';

type LogEvent = (description: string) => void;

function createLoggingPlayer(logEvent: LogEvent): AlarmPlayer {
  const player = Platform.OS === 'web' ? createBrowserAlarmPlayer() : createAlarmPlayer();
  return {
    isPlaying: player.isPlaying,
    async play(title) {
      await player.play(title);
      logEvent('Alarm sound: on');
    },
    async stop() {
      await player.stop();
      logEvent('Alarm sound: off');
    },
  };
}

function createLoggingVibration(logEvent: LogEvent): AlarmVibration {
  let isVibrating = false;
  return {
    start() {
      if (!isVibrating) logEvent('Vibration: alarm');
      isVibrating = true;
    },
    stop() {
      isVibrating = false;
    },
  };
}

function createLoggingVolume(logEvent: LogEvent): SystemVolume {
  let level = 0.5;
  return {
    getLevel: async () => level,
    async setLevel(newLevel) {
      level = newLevel;
      logEvent(`System volume: ${level * 100} %`);
    },
  };
}

function createLoggingNotifications(logEvent: LogEvent): NotificationScheduler {
  return {
    configure: async () => {},
    hasAccess: async () => true,
    requestAccess: async () => {},
    async schedule({ title, trigger }) {
      if (!trigger) logEvent(`Notification: ${title}`);
    },
    dismiss: async () => {},
    cancel: async () => {},
    subscribeToActions: () => () => {},
  };
}

export function createDevAnchorServices(simulator: Simulator): AnchorServices {
  const { logEvent } = simulator.getState();
  return {
    alarmPlayer: createLoggingPlayer(logEvent),
    alarmVibration: createLoggingVibration(logEvent),
    backgroundLocation: createSimulatedBackgroundLocation(simulator),
    battery: { getStatus: async () => ({ levelPercent: 80, isPluggedIn: true, isCharging: true }) },
    notifications: createLoggingNotifications(logEvent),
    readiness: createSimulatedReadiness(logEvent),
    systemVolume: createLoggingVolume(logEvent),
  };
}
