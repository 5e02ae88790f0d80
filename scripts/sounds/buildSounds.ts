import { writeFileAtomically } from '../shared/writeFileAtomically';
import { createAlarmWav } from './createAlarmWav';

// Android accepts only lower-case letters, digits and underscores in a sound's file name.
writeFileAtomically('assets/sounds/anchor_alarm.wav', createAlarmWav());
