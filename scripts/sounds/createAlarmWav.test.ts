import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { createAlarmWav } from './createAlarmWav';

const wavBytes = createAlarmWav();
const waveFile = new WaveFile(wavBytes);
const samples = waveFile.getSamples();

it('equals the shipped sound', () => {
  expect(readFileSync('assets/sounds/anchor_alarm.wav').equals(wavBytes)).toBe(true);
});

it('is shorter than the 30 s that iOS allows a notification', () => {
  const { sampleRate } = waveFile.fmt as { sampleRate: number };

  expect(samples.length / sampleRate).toBeLessThan(30);
});

it('peaks within 1 dB of full scale', () => {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);

  expect(20 * Math.log10(peak / 32_768)).toBeGreaterThan(-1);
});
