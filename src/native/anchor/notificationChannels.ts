import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationLabels } from '../../shared/services/anchorServices';

/** Android fixes a channel's sound when it first creates it: a new sound needs a new id. */
export const CHANNEL_IDS = { alarm: 'anchor-alarm', warning: 'anchor-warning' };

/** The expo-notifications plugin copies this file into both native projects. */
export const ALARM_SOUND_FILE_NAME = 'anchor_alarm.wav';

/** The alarm stream sounds in silent mode, and Do Not Disturb lets it through by default. */
const CHANNEL_OPTIONS = {
  importance: Notifications.AndroidImportance.MAX,
  audioAttributes: {
    usage: Notifications.AndroidAudioUsage.ALARM,
    contentType: Notifications.AndroidAudioContentType.SONIFICATION,
  },
  bypassDnd: true,
  enableVibrate: true,
  lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
};

export async function createChannels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.alarm, {
    ...CHANNEL_OPTIONS,
    name: labels.alarmChannel,
    sound: ALARM_SOUND_FILE_NAME,
    vibrationPattern: [0, 700, 300, 700, 300, 700],
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.warning, {
    ...CHANNEL_OPTIONS,
    name: labels.warningChannel,
  });
}

/** Returns the channel as the user has set it; null on iOS and before `createChannels`. */
export async function getAlarmChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.getNotificationChannelAsync(CHANNEL_IDS.alarm);
}
