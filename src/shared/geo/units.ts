const KNOTS_PER_MPS = 1.943844;
const KMH_PER_MPS = 3.6;

export function toKnots(speedMps: number): number {
  return speedMps * KNOTS_PER_MPS;
}

export function toKmh(speedMps: number): number {
  return speedMps * KMH_PER_MPS;
}

export function toMps(speedKmh: number): number {
  return speedKmh / KMH_PER_MPS;
}

/** Returns e.g. "220 m", "2.8 km" or "31 km". Swiss usage has a decimal point in both languages. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  if (roundedM < 1000) return `${roundedM} m`;
  return `${(roundedM / 1000).toFixed(roundedM < 9950 ? 1 : 0)} km`;
}
