import { Asset } from 'expo-asset';
import alarmSound from '../../assets/sounds/anchor_alarm.wav';
import type { AlarmPlayer } from '../../src/shared/services/anchorServices';

/** Unlike expo-audio's web player, it rejects when the browser blocks sound before a first click. */
export function createBrowserAlarmPlayer(): AlarmPlayer {
  let audio: HTMLAudioElement | null = null;
  return {
    async play() {
      audio ??= new Audio(Asset.fromModule(alarmSound).uri);
      audio.loop = true;
      audio.currentTime = 0;
      await audio.play();
    },
    isPlaying: () => audio !== null && !audio.paused,
    stop: async () => audio?.pause(),
  };
}
