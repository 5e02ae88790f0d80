import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 16_000;
/** iOS plays its default sound instead of a notification sound of 30 s or more. */
const DURATION_S = 20;
const PULSE_PERIOD_S = 0.25;
const PULSE_DURATION_S = 0.2;
/** A pulse that starts or ends abruptly clicks. */
const FADE_DURATION_S = 0.005;
const PEAK_AMPLITUDE = 32_000;

/** One entry per pulse; 0 is a rest. Small loudspeakers are weak below about 800 Hz. */
const PULSE_FREQUENCIES_HZ = [1040, 1560, 1040, 1560, 2080, 2080, 2080, 0];

/** Returns the sample at `timeS`, in [-1, 1]. */
function getSample(timeS: number): number {
  const pulseIndex = Math.floor(timeS / PULSE_PERIOD_S);
  const pulseTimeS = timeS - pulseIndex * PULSE_PERIOD_S;
  if (pulseTimeS >= PULSE_DURATION_S) return 0;

  const frequencyHz = PULSE_FREQUENCIES_HZ[pulseIndex % PULSE_FREQUENCIES_HZ.length] ?? 0;
  const phase = 2 * Math.PI * frequencyHz * pulseTimeS;
  const edgeDistanceS = Math.min(pulseTimeS, PULSE_DURATION_S - pulseTimeS);
  const gain = Math.min(1, edgeDistanceS / FADE_DURATION_S);
  // The first two harmonics of a square wave: louder than a sine at the same peak.
  return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

/** Returns the alarm as a mono 16-bit WAV file that loops without a click. */
export function createAlarmWav(): Uint8Array {
  const samples = Int16Array.from({ length: SAMPLE_RATE_HZ * DURATION_S }, (_, sampleIndex) =>
    Math.round(PEAK_AMPLITUDE * getSample(sampleIndex / SAMPLE_RATE_HZ)),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return waveFile.toBuffer();
}
