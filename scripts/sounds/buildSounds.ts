import { writeFileAtomically } from '../shared/writeFileAtomically';
import { createAlarmWav } from './createAlarmWav';
import { createNotificationIcon } from './createNotificationIcon';

// Android accepts only lower-case letters, digits and underscores in a sound's file name.
writeFileAtomically('assets/sounds/anchor_alarm.wav', createAlarmWav());
writeFileAtomically('assets/images/anchor-notification-icon.png', createNotificationIcon());
