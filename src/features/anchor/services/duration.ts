/** Returns `durationMs` as whole seconds below 100 s, as minutes below 100 min, then as hours. */
export function splitDuration(durationMs: number): { value: string; unit: string } {
  const durationS = Math.max(0, Math.floor(durationMs / 1000));
  if (durationS < 100) return { value: String(durationS), unit: 's' };
  const durationMin = Math.round(durationS / 60);
  if (durationMin < 100) return { value: String(durationMin), unit: 'min' };
  return { value: (durationMin / 60).toFixed(1), unit: 'h' };
}

export function formatDuration(durationMs: number): string {
  const { value, unit } = splitDuration(durationMs);
  return `${value} ${unit}`;
}

export function getRemainingS(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1000));
}
