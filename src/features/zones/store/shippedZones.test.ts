import { startZonesStore } from '../../../../test/fakes/zonesHarness';
import type { LatLon } from '../../../shared/geo/coordinates';
import { getBearingDeg, getDestination, getDistanceM } from '../../../shared/geo/measure';
import { toMps } from '../../../shared/geo/units';
import { shippedContent } from '../../../shippedContent';

const content = shippedContent;

const CHANNEL_WEST_END = { lat: 47.20832, lon: 8.79097 };
const CHANNEL_EAST_END = { lat: 47.20611, lon: 8.79883 };
const CHANNEL_BEARING_DEG = getBearingDeg(CHANNEL_WEST_END, CHANNEL_EAST_END);
const APPROACH_LENGTH_M = 1000;

/** Returns the zones store's state after each fix on a straight course from `from` to `to`. */
async function recordPassage(from: LatLon, to: LatLon, speedKmh: number) {
  const { getState, sendFixes } = await startZonesStore({ content });
  const courseDeg = getBearingDeg(from, to);
  const states = [];
  for (let distanceM = 0; distanceM < getDistanceM(from, to); distanceM += toMps(speedKmh)) {
    sendFixes(1, speedKmh, { ...getDestination(from, distanceM, courseDeg), courseDeg });
    states.push(getState());
  }
  return states;
}

function passHurdenChannel(speedKmh: number, southwardOffsetM = 0) {
  const [from, to] = [
    getDestination(CHANNEL_WEST_END, -APPROACH_LENGTH_M, CHANNEL_BEARING_DEG),
    getDestination(CHANNEL_EAST_END, APPROACH_LENGTH_M, CHANNEL_BEARING_DEG),
  ].map((end) => getDestination(end, southwardOffsetM, 180));
  return recordPassage(from, to, speedKmh);
}

describe('a passage through the Hurden channel', () => {
  it.each([-50, 0, 50])('raises no exclusion warning %d m south of the axis', async (offsetM) => {
    const states = await passHurdenChannel(9, offsetM);

    expect(states.filter(({ exclusionZone }) => exclusionZone)).toEqual([]);
  });

  it('has a limit of 10 km/h from end to end', async () => {
    const states = await recordPassage(CHANNEL_WEST_END, CHANNEL_EAST_END, 9);

    expect(new Set(states.map(({ speedLimitKmh }) => speedLimitKmh))).toEqual(new Set([10]));
  });
});

it('raises the exclusion warning on a course into the Frauenwinkel reserve', async () => {
  const states = await recordPassage({ lat: 47.212, lon: 8.784 }, { lat: 47.2075, lon: 8.784 }, 9);

  expect(states.at(-1)?.exclusionZone?.name).toContain('Frauenwinkel');
});

describe('the Linth Canal', () => {
  const canal = content.bundle.zones.find(({ lake }) => lake === 'linth')!;
  const centerline = canal.downstream!.centerline.map(([lon, lat]) => ({ lat, lon }));
  const [upper, lower] = centerline.slice(Math.floor(centerline.length / 2));

  it('raises no speed warning at 20 km/h downstream', async () => {
    const states = await recordPassage(upper, lower, 20);

    expect(states.at(-1)).toMatchObject({ speedLimitKmh: 22, isSpeedWarningOn: false });
  });

  it('raises the speed warning at 20 km/h upstream', async () => {
    const states = await recordPassage(lower, upper, 20);

    expect(states.at(-1)).toMatchObject({ speedLimitKmh: 15, isSpeedWarningOn: true });
  });

  it('shows the notice about permits', async () => {
    const [firstState] = await recordPassage(upper, lower, 20);

    expect(firstState.noticeZone?.entryNoticeEn).toMatch(/permit.*suspended/);
  });
});
