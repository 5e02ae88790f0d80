import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../shared/services/location';

/**
 * Absent values arrive as -1 on iOS and as 0 on Android. A speed of 0 passes through, because only
 * the distance to the previous fix tells whether it is real.
 */
export function toFix({ coords, timestamp }: LocationObject): Fix {
  const { speed, heading } = coords;
  const isCourseAbsent =
    heading === null || heading < 0 || (Platform.OS === 'android' && heading === 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy ?? 0,
    speedMps: speed === null || speed < 0 ? null : speed,
    courseDeg: isCourseAbsent ? null : heading,
  };
}
