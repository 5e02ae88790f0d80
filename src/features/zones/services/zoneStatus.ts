import type { Zone } from '../../content/core';
import type { Settings, SportProfile } from '../../settings/core';
import type { ZoneTracking } from './zoneTracking';

/** What the user is told. Every field is a primitive or a zone of the bundle, so it selects well. */
export interface ZoneStatus {
  isSpeedWarningOn: boolean;
  /** The zone with the lowest limit at the boat, and that limit on the boat's course. */
  speedZone: Zone | null;
  speedLimitKmh: number | null;
  /** A limit that course and speed would break within 20 s. */
  limitAheadKmh: number | null;
  exclusionZone: Zone | null;
  /** A zone that bans the sport of the profile. */
  sportBanZone: Zone | null;
  /** A zone with an `entryNotice`. */
  noticeZone: Zone | null;
  /** Null without a fresh accurate fix, outside the coverage box and clearly on land. */
  shoreDistanceM: number | null;
}

export function isSportBanned(zone: Zone, sport: SportProfile): boolean {
  return sport !== 'none' && zone.bannedSports.includes(sport);
}

export function getZoneStatus(
  tracking: ZoneTracking | null,
  { speedWarning: isWarningEnabled, sport }: Pick<Settings, 'speedWarning' | 'sport'>,
): ZoneStatus {
  const zones = tracking?.visits.map(({ zone }) => zone) ?? [];
  return {
    isSpeedWarningOn: isWarningEnabled && (tracking?.speedWarning.isOn ?? false),
    speedZone: tracking?.speedLimit?.zone ?? null,
    speedLimitKmh: tracking?.speedLimit?.limitKmh ?? null,
    limitAheadKmh: isWarningEnabled ? (tracking?.limitAhead?.limitKmh ?? null) : null,
    exclusionZone: zones.find(({ type }) => type === 'exclusion') ?? null,
    sportBanZone: zones.find((zone) => isSportBanned(zone, sport)) ?? null,
    noticeZone: zones.find(({ entryNotice }) => entryNotice !== undefined) ?? null,
    shoreDistanceM: tracking?.shoreDistanceM ?? null,
  };
}
