import type { AnchorServices } from '../../shared/services/anchorServices';
import { alarmVibration } from './alarmVibration';
import { backgroundLocation } from './backgroundLocation';
import { batteryMonitor } from './batteryMonitor';
import { createAlarmPlayer } from './createAlarmPlayer';
import { notificationScheduler } from './notificationScheduler';
import { readinessInspector } from './readinessInspector';
import { systemVolume } from './systemVolume';

export function createNativeAnchorServices(): AnchorServices {
  return {
    alarmPlayer: createAlarmPlayer(),
    alarmVibration,
    backgroundLocation,
    battery: batteryMonitor,
    notifications: notificationScheduler,
    readiness: readinessInspector,
    systemVolume,
  };
}
