import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import alarmSound from '../../../assets/sounds/anchor_alarm.wav';
import type { AlarmPlayer } from '../../shared/services/anchorServices';

export function createAlarmPlayer(): AlarmPlayer {
  const isAndroid = Platform.OS === 'android';
  let player: AudioPlayer | null = null;

  function releasePlayer() {
    const releasedPlayer = player;
    player = null;
    // `remove` only unregisters the player; `release` frees it and its media controls.
    releasedPlayer?.remove();
    releasedPlayer?.release();
  }

  function startPlayer(title: string) {
    // A new player each time: after an error Android's stays idle, and after an interruption
    // iOS's keeps half its volume. The old one is not paused, because on iOS `pause` deactivates
    // the audio session 100 ms later, while the new one may still be loading.
    releasePlayer();
    player = createAudioPlayer(alarmSound);
    player.loop = true;
    player.play();
    // Without the media service, Android stops background playback after about 3 minutes.
    if (isAndroid) player.setActiveForLockScreen(true, { title });
  }

  return {
    async play(title) {
      try {
        // Set before every playback: react-native-volume-manager switches the iOS session to a
        // category that obeys the mute switch.
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          // iOS starts only a mixable session in the background; Android's media service needs focus.
          interruptionMode: isAndroid ? 'doNotMix' : 'duckOthers',
        });
      } finally {
        startPlayer(title);
      }
    },

    isPlaying: () => player?.playing ?? false,

    async stop() {
      player?.pause();
      releasePlayer();
    },
  };
}
