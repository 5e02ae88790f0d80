import { booleanPointInPolygon, along, length, lineString, polygon } from '@turf/turf';
import bundleJson from '../../assets/content/bundle.json';
import shorelineJson from '../../assets/content/shoreline.json';
import { bundleSchema, type Sport } from '../../src/features/content/core';
import type { LonLat } from '../../src/shared/geo/coordinates';
import { shorelineSchema } from '../../src/shared/map/shorelineSchema';

const { zones, shipStations } = bundleSchema.parse(bundleJson);
const { waters } = shorelineSchema.parse(shorelineJson);

const HURDEN_CHANNEL: LonLat[] = [
  [8.79097, 47.20832],
  [8.79883, 47.20611],
];

function containsVertex(area: { polygon: LonLat[]; holes?: LonLat[][] }, vertex: LonLat) {
  return booleanPointInPolygon(vertex, polygon([area.polygon, ...(area.holes ?? [])]));
}

function findZones(vertex: LonLat) {
  return zones.filter((zone) => containsVertex(zone, vertex));
}

function isSportBanned(sport: Sport, vertex: LonLat) {
  return findZones(vertex).some((zone) => zone.bannedSports.includes(sport));
}

function isExcluded(vertex: LonLat) {
  return findZones(vertex).some((zone) => zone.type === 'exclusion');
}

function getSpeedLimitKmh(vertex: LonLat) {
  return Math.min(...findZones(vertex).map((zone) => zone.speedLimitKmh ?? Infinity));
}

/** Returns a position every 20 m along `route`. */
function sampleRoute(route: LonLat[]): LonLat[] {
  const line = lineString(route);
  const sampleCount = Math.ceil(length(line, { units: 'meters' }) / 20);
  return Array.from(
    { length: sampleCount + 1 },
    (_, index) => along(line, index * 20, { units: 'meters' }).geometry.coordinates as LonLat,
  );
}

describe('speed limits', () => {
  it.each<[string, LonLat]>([
    ['off Thalwil', [8.5785, 47.2985]],
    ['off Wädenswil', [8.6985, 47.2335]],
    ['in Lake Walen', [9.1925, 47.1235]],
  ])('has no zone mid-lake %s', (_, vertex) => {
    expect(findZones(vertex)).toEqual([]);
  });

  it('has every landing on the lakes inside the inner shore zone', () => {
    const limmatStations = ['Zürich Landesmuseum', 'Zürich Storchen', 'Zürich Limmatquai'];

    const stationsOutside = shipStations.filter(
      ({ lon, lat }) => !findZones([lon, lat]).some((zone) => zone.shoreBand === 'inner'),
    );

    expect(stationsOutside.map(({ name }) => name).sort()).toEqual(limmatStations.sort());
  });

  it('passes from the inner to the outer zone to open water on leaving Quinten', () => {
    const route = sampleRoute([
      [9.21601, 47.1285],
      [9.21601, 47.123],
    ]);

    const bands = route.map((vertex) => findZones(vertex).flatMap((zone) => zone.shoreBand ?? []));

    expect([...new Set(bands.map(String))]).toEqual(['inner', 'outer', '']);
  });

  it('gives Ufenau a shore zone of its own', () => {
    expect(getSpeedLimitKmh([8.7775, 47.2205])).toBe(10);
  });

  it.each<[string, LonLat]>([
    ['lower basin', [8.5428, 47.3535]],
    ['Frauenwinkel', [8.784, 47.2118]],
  ])('applies the rules of the outer zone in the middle of the %s', (_, vertex) => {
    expect(findZones(vertex).filter((zone) => zone.type === 'speedShore')).toMatchObject([
      { speedLimitKmh: 10, bannedSports: ['wakeboard'] },
    ]);
  });

  it('has one zone in the canal, with a limit for each direction', () => {
    expect(findZones([9.02948, 47.15694])).toMatchObject([
      { lake: 'linth', speedLimitKmh: 15, downstream: { speedLimitKmh: 22 } },
    ]);
  });

  it('has a limit all the way through the canal, both mouths included', () => {
    const centerline = zones.find((zone) => zone.downstream)!.downstream!.centerline;

    const limitsKmh = sampleRoute([[9.103, 47.1327], ...centerline, [8.938, 47.2186]]).map(
      getSpeedLimitKmh,
    );

    expect(new Set(limitsKmh)).toEqual(new Set([10, 15]));
  });
});

describe('the Hurden channel', () => {
  it('is water from end to end', () => {
    const positionsOnLand = sampleRoute(HURDEN_CHANNEL).filter(
      (vertex) => !waters.some((water) => containsVertex(water, vertex)),
    );

    expect(positionsOnLand).toEqual([]);
  });

  it('can be approached and passed without entering an exclusion zone', () => {
    const passage = sampleRoute([[8.77525, 47.21274], ...HURDEN_CHANNEL, [8.81, 47.2045]]);

    expect(passage.filter(isExcluded)).toEqual([]);
  });
});

describe('exclusion zones', () => {
  it.each<[string, LonLat]>([
    ['the Jona shore strip', [8.868, 47.218]],
    ['Frauenwinkel', [8.783, 47.2078]],
    ['Aahorn', [8.8497, 47.2038]],
    ['Nuoler Ried', [8.87674, 47.2072]],
    ['Bätzimatt', [8.937, 47.2158]],
  ])('closes %s and marks it approximate', (_, vertex) => {
    expect(findZones(vertex).filter((zone) => zone.type === 'exclusion')).toMatchObject([
      { isApproximate: true },
    ]);
  });

  it('leaves the approach to the canal open', () => {
    const approach = sampleRoute([
      [8.93, 47.2185],
      [8.94143, 47.21815],
      [8.95573, 47.21632],
    ]);

    expect(approach.filter(isExcluded)).toEqual([]);
  });

  it('closes no landing', () => {
    expect(shipStations.filter(({ lon, lat }) => isExcluded([lon, lat]))).toEqual([]);
  });
});

describe('sport bans', () => {
  it.each<[string, LonLat, Sport[]]>([
    ['between the two lines of the lower basin', [8.548, 47.3475], ['windsurf', 'kite']],
    ['south of both lines', [8.55, 47.3435], []],
    ['in the St. Gallen part of the Obersee', [8.835, 47.2115], ['kite']],
    ['in the Schwyz part of the western Obersee', [8.83, 47.203], []],
    ['in the Schwyz part of the eastern Obersee', [8.9, 47.2115], ['kite']],
    ['100 m off Altendorf in Schwyz', [8.84, 47.1925], ['kite', 'wakeboard']],
    ['at the Quinten landing in St. Gallen', [9.21601, 47.1283], ['windsurf', 'kite', 'wakeboard']],
    ['at the Mühlehorn landing in Glarus', [9.17431, 47.1188], ['windsurf', 'wakeboard']],
    ['in the St. Gallen part of Weesen bay', [9.102, 47.1335], ['windsurf', 'kite', 'wakeboard']],
    ['in the Glarus part of Weesen bay', [9.111, 47.129], ['windsurf', 'wakeboard']],
    ['along the east shore at Walenstadt', [9.3005, 47.125], ['kite', 'wakeboard']],
    ['in the launch corridor at Walenstadt', [9.298, 47.1215], ['wakeboard']],
  ])('lists the bans %s', (_, vertex, expectedSports) => {
    const sports: Sport[] = ['windsurf', 'kite', 'wakeboard'];

    expect(sports.filter((sport) => isSportBanned(sport, vertex))).toEqual(expectedSports);
  });
});

it('writes German with "ss"', () => {
  expect(JSON.stringify(zones)).not.toContain('ß');
});
