import * as Notifications from 'expo-notifications';
import type {
  LocalNotification,
  NotificationAction,
  NotificationScheduler,
} from '../../shared/services/anchorServices';
import {
  ALARM_SOUND_FILE_NAME,
  CHANNEL_IDS,
  createChannels,
  getAlarmChannel,
} from './notificationChannels';

/** The library forbids ":" and "-" in a category id. */
const ALARM_CATEGORY_ID = 'anchorAlarm';

/** The buttons open the app: when its process is dead, nothing else would handle them. */
const ACTION_OPTIONS = { opensAppToForeground: true };

function toTrigger({
  channel,
  trigger,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const channelId = CHANNEL_IDS[channel];
  if (!trigger) return { channelId };
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: trigger.delayS,
    repeats: trigger.isRepeating,
    channelId,
  };
}

function toAction(response: Notifications.NotificationResponse): NotificationAction | null {
  const type = response.actionIdentifier;
  const watchId = response.notification.request.content.data?.watchId;
  const isButton = type === 'silence' || type === 'disarm';
  return isButton && typeof watchId === 'string' ? { type, watchId } : null;
}

export const notificationScheduler: NotificationScheduler = {
  async configure(labels) {
    // Without a handler, the library drops a notification while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await createChannels(labels);
    await Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, [
      { identifier: 'silence', buttonTitle: labels.silence, options: ACTION_OPTIONS },
      {
        identifier: 'disarm',
        buttonTitle: labels.disarm,
        options: { ...ACTION_OPTIONS, isDestructive: true },
      },
    ]);
  },

  async hasAccess() {
    const { granted, status, ios } = await Notifications.getPermissionsAsync();
    // Android 13 keeps `granted` true when the notifications are switched off in the settings.
    if (!granted || status !== 'granted' || ios?.allowsSound === false) return false;
    const channel = await getAlarmChannel();
    // Below the default importance a channel makes no sound.
    return !channel || channel.importance >= Notifications.AndroidImportance.DEFAULT;
  },

  async requestAccess() {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async schedule(notification) {
    const { id, title, body, channel, watchId } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: channel === 'alarm' ? ALARM_SOUND_FILE_NAME : true,
        priority: Notifications.AndroidNotificationPriority.MAX,
        interruptionLevel: 'timeSensitive',
        ...(watchId !== undefined && { categoryIdentifier: ALARM_CATEGORY_ID, data: { watchId } }),
      },
      trigger: toTrigger(notification),
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  subscribeToActions(listener) {
    function handleResponse(response: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const action = toAction(response);
      if (action) listener(action);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    // The response that launched the app was emitted before there was a listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
