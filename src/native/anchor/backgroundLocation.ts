import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundLocation } from '../../shared/services/anchorServices';
import { FIX_OPTIONS } from '../locationProvider';
import { toFix } from '../toFix';

/** The system stores this name with a running task, so it must stay the same in every release. */
const TASK_NAME = 'anchor-watch';

/** Null when iOS reports a location error. */
type TaskData = { locations?: Location.LocationObject[] } | null;

export const backgroundLocation: BackgroundLocation = {
  defineTask(handler) {
    // An error is passed on as an empty batch: it is no fix, and it lets the deadlines expire.
    TaskManager.defineTask<TaskData>(TASK_NAME, ({ data }) =>
      handler((data?.locations ?? []).map(toFix)),
    );
  },

  hasAccess: async () => (await Location.getBackgroundPermissionsAsync()).granted,
  requestAccess: async () => (await Location.requestBackgroundPermissionsAsync()).granted,

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.OtherNavigation,
      // The native default is true, against the library's documentation.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
