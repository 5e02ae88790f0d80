import fc from 'fast-check';
import proj4 from 'proj4';
import { formatLv95, toLv95 } from './lv95';

const EPSG_2056 =
  '+proj=somerc +lat_0=46.95240555555556 +lon_0=7.439583333333333 +k_0=1 +x_0=2600000 ' +
  '+y_0=1200000 +ellps=bessel +towgs84=674.374,15.056,405.346 +units=m';

function getErrorM(lat: number, lon: number): number {
  const [expectedEastM, expectedNorthM] = proj4('WGS84', EPSG_2056, [lon, lat]);
  const { eastM, northM } = toLv95({ lat, lon })!;
  return Math.hypot(eastM - expectedEastM, northM - expectedNorthM);
}

function createRange(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

it('stays within 1 m of proj4 in the coverage box', () => {
  fc.assert(
    fc.property(createRange(46.9, 47.4), createRange(8.4, 9.4), (lat, lon) => {
      expect(getErrorM(lat, lon)).toBeLessThan(1);
    }),
  );
});

it('stays within 5 m of proj4 in the whole extent of Switzerland', () => {
  fc.assert(
    fc.property(createRange(45.82, 47.81), createRange(5.96, 10.49), (lat, lon) => {
      expect(getErrorM(lat, lon)).toBeLessThan(5);
    }),
  );
});

it('returns null far from Switzerland', () => {
  expect(toLv95({ lat: 43.5, lon: 16.4 })).toBeNull();
});

it('formats east before north, in whole metres and groups of three digits', () => {
  const text = formatLv95({ eastM: 2_695_889.6, northM: 1_231_030.2 });

  expect(text.replaceAll('\u00a0', ' ')).toBe('2 695 890 / 1 231 030');
});
