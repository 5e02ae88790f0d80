import { area, flip } from '@turf/turf';
import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { convertShorelineFile } from './convertShorelineFile';
import { MAX_FILE_SIZE_BYTES } from './readPolygonFile';

type Ring = number[][];

/** Rough outlines with the position and the area of the real lakes. */
const ZURICH: Ring = [
  [8.53, 47.36],
  [8.56, 47.36],
  [8.61, 47.28],
  [8.72, 47.24],
  [8.94, 47.222],
  [8.94, 47.205],
  [8.71, 47.21],
  [8.595, 47.269],
  [8.53, 47.36],
];
const WALEN: Ring = [
  [9.1, 47.139],
  [9.3, 47.129],
  [9.3, 47.1147],
  [9.1, 47.1247],
  [9.1, 47.139],
];
const OTHER_LAKE: Ring = [
  [6.2, 46.3],
  [6.9, 46.4],
  [6.5, 46.5],
  [6.2, 46.3],
];

const directory = mkdtempSync(join(tmpdir(), 'shoreline-'));
const filePath = join(directory, 'lakes.geojson');

afterAll(() => rmSync(directory, { recursive: true }));

function createFeature(geometry: object | null) {
  return { type: 'Feature', properties: {}, geometry };
}

function createCollection(rings: Ring[], otherFeatures: object[] = []) {
  const features = rings.map((ring) => createFeature({ type: 'Polygon', coordinates: [ring] }));
  return { type: 'FeatureCollection', features: [...otherFeatures, ...features] };
}

function mapVertices(transform: (vertex: number[]) => number[]) {
  return createCollection([ZURICH.map(transform), WALEN.map(transform)]);
}

function convertFile(path: string) {
  return JSON.parse(convertShorelineFile(path, { accuracyM: 5, credit: 'Survey' }));
}

function convert(content: object | string | Buffer) {
  const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
  writeFileSync(filePath, isRaw ? content : JSON.stringify(content));
  return convertFile(filePath);
}

const cleanFile = createCollection([ZURICH, WALEN]);
const cleanText = JSON.stringify(cleanFile, null, 2);

it('stores both lakes with the accuracy and the credit', () => {
  expect(convert(cleanFile)).toMatchObject({
    accuracyM: 5,
    credit: 'Survey',
    features: [{ id: 'zurich' }, { id: 'walen' }],
  });
});

it('accepts its own output, and keeps the area', () => {
  const sourcePath = 'content/shoreline/lakes.geojson';
  const source = JSON.parse(readFileSync(sourcePath, 'utf8'));

  expect(area(convertFile(sourcePath)) / area(source)).toBeCloseTo(1, 3);
});

it.each<[string, object | string]>([
  ['a byte order mark and CRLF', `\uFEFF${cleanText.replaceAll('\n', '\r\n')}`],
  ['heights', mapVertices((vertex) => [...vertex, 405.9])],
  ['open rings', createCollection([ZURICH.slice(0, -1), WALEN.slice(0, -1)])],
  ['the lakes in another order', createCollection([WALEN, ZURICH])],
  ['a lake twice', createCollection([ZURICH, ZURICH, WALEN])],
  ['other lakes too', createCollection([OTHER_LAKE, ZURICH, WALEN])],
  ['one bare MultiPolygon', { type: 'MultiPolygon', coordinates: [[ZURICH], [WALEN]] }],
  [
    'points and features without geometry',
    createCollection(
      [ZURICH, WALEN],
      [createFeature(null), createFeature({ type: 'Point', coordinates: [8.7, 47.2] })],
    ),
  ],
])('gives the same result for a file with %s', (_, content) => {
  expect(convert(content)).toEqual(convert(cleanFile));
});

it.each<[string, object | string | Buffer, string]>([
  ['other lakes', createCollection([OTHER_LAKE]), 'does not contain Lake Zurich'],
  ['one lake only', createCollection([ZURICH]), 'does not contain Lake Walen'],
  [
    'a lake without the Obersee',
    createCollection([ZURICH.filter(([lon]) => lon < 8.9), WALEN]),
    'it lacks the Obersee',
  ],
  [
    'a polygon around the whole region',
    createCollection([
      [
        [8, 47],
        [10, 47],
        [10, 48],
        [8, 48],
      ],
    ]),
    'expected 88 km²',
  ],
  ['LV95', mapVertices(([x, y]) => [2_700_000 + x, 1_230_000 + y]), 'LV95 (EPSG:2056)'],
  ['LV03', mapVertices(([x, y]) => [700_000 + x, 230_000 + y]), 'LV03 (EPSG:21781)'],
  ['Web Mercator', mapVertices(([x, y]) => [960_000 + x, 5_980_000 + y]), 'a projected system'],
  ['the latitude first', flip(cleanFile as never), 'the longitude first'],
  ['lines', createFeature({ type: 'LineString', coordinates: ZURICH }), 'as areas, not as lines'],
  ['text for numbers', cleanText.replace('8.53', '"8.53"'), 'Expected number, received string'],
  ['a misspelt type', cleanText.replace('Polygon', 'polygon'), 'at type'],
  ['JSON that is cut off', cleanText.slice(0, 200), 'not valid JSON'],
  ['UTF-16', Buffer.from(`\uFEFF${cleanText}`, 'utf16le'), 'UTF-16'],
  ['JSON that is not GeoJSON', { lakes: [] }, 'The GeoJSON of'],
])('names the cause for %s', (_, content, expectedMessage) => {
  expect(() => convert(content)).toThrow(expectedMessage);
});

it('names a missing file', () => {
  expect(() => convertFile(join(directory, 'absent.geojson'))).toThrow('There is no file at');
});

it('refuses a file above the size limit', () => {
  writeFileSync(filePath, '');
  truncateSync(filePath, MAX_FILE_SIZE_BYTES + 1);

  expect(() => convertFile(filePath)).toThrow('the limit is 100 MB');
});
