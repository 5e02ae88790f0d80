import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServiceDay, isRunningOn } from '../../../src/features/ships/core';
import {
  FEED_TABLES,
  formatSwissTable,
  zipFeed,
  type FeedTables,
} from '../../../test/fakes/gtfsFeed';
import { buildDepartures } from '../buildDepartures';
import { loadStations } from '../loadStations';
import { parseTimetableSource, serializeTimetableSource } from '../timetableSource';
import { convertFeed } from './convertFeed';

const MONDAY = '2027-01-11';
const EXPECTED_DEPARTURES = ['10:00 Wädenswil to Stäfa', '10:12 Männedorf to Stäfa'];

const stations = loadStations();
const directory = mkdtempSync(join(tmpdir(), 'seelotse-gtfs-'));
const zipPath = join(directory, 'feed.zip');

afterAll(() => rmSync(directory, { recursive: true }));

function convertZip(zip: Buffer) {
  writeFileSync(zipPath, zip);
  return convertFeed(zipPath);
}

function zipWith(tables: FeedTables) {
  return zipFeed({ ...FEED_TABLES, ...tables });
}

function zipReplacing(fileName: string, pattern: string | RegExp, replacement: string) {
  return zipWith({
    [fileName]: FEED_TABLES[fileName].map((row) => row.replace(pattern, replacement)),
  });
}

function zipWithout(fileName: string) {
  const { [fileName]: omittedRows, ...tables } = FEED_TABLES;
  return zipFeed(tables);
}

/** Takes the whole way: zip, source text, departures of `date`. */
async function listDepartures(zip: Buffer, date = MONDAY) {
  const { source } = await convertZip(zip);
  return buildDepartures(parseTimetableSource(serializeTimetableSource(source, 'Test')), stations)
    .filter((departure) => isRunningOn(departure, createServiceDay(date)))
    .map(({ stationId, time, direction }) => {
      return `${time} ${stations.find(({ id }) => id === stationId)?.name} to ${direction}`;
    })
    .sort();
}

describe('the same departures come from', () => {
  const stopTimeRows = FEED_TABLES['stop_times.txt'];
  const nestedTables = Object.entries(FEED_TABLES).map(([name, rows]) => [`gtfs/${name}`, rows]);

  it.each([
    ['the Swiss encoding', zipWith({})],
    ['plain CSV without a final line break', zipFeed(FEED_TABLES, (rows) => rows.join('\n'))],
    ['files with blank lines', zipFeed(FEED_TABLES, (rows) => rows.join('\n\n'))],
    ['files in a directory', zipFeed(Object.fromEntries(nestedTables))],
    ['route_type 4', zipReplacing('routes.txt', ',1000', ',4')],
    ['route_type 1200', zipReplacing('routes.txt', ',1000', ',1200')],
    [
      'unordered calls',
      zipWith({ 'stop_times.txt': [stopTimeRows[0], ...stopTimeRows.slice(1).reverse()] }),
    ],
    [
      'a trip_id that follows a value with a comma',
      zipFeed(FEED_TABLES, (rows) =>
        rows.map((row, rowIndex) => `${rowIndex === 0 ? 'note' : '"a, ""b"""'},${row}`).join('\n'),
      ),
    ],
    [
      'an older feed with DIDOK numbers as stop ids',
      zipWith({
        'stop_times.txt': stopTimeRows.map((row) => row.replace('ch:1:sloid:', '850')),
        'stops.txt': FEED_TABLES['stops.txt'].map((row) =>
          row.replace('ch:1:sloid:', '850').replace(/,\w+$/, ''),
        ),
      }),
    ],
    [
      'a file of many chunks',
      zipWith({
        'stop_times.txt': stopTimeRows.flatMap((row) => [
          row,
          ...Array(2000).fill(stopTimeRows[1]),
        ]),
      }),
    ],
  ])('%s', async (_name, zip) => {
    expect(await listDepartures(zip)).toEqual(EXPECTED_DEPARTURES);
  });
});

it('drops a call at which nobody may board', async () => {
  const zip = zipReplacing('stop_times.txt', '3664,2,0', '3664,2,1');

  expect(await listDepartures(zip)).toEqual(['10:00 Wädenswil to Stäfa']);
});

it('expands frequencies up to and including end_time, each time once', async () => {
  const zip = zipWith({
    'frequencies.txt': [
      'trip_id,start_time,end_time,headway_secs',
      'trip-1,20:45:00,21:15:00,1800',
      'trip-1,21:15:00,21:45:00,1800',
    ],
  });

  expect((await listDepartures(zip)).filter((text) => text.includes('Wädenswil'))).toEqual([
    '20:45 Wädenswil to Stäfa',
    '21:15 Wädenswil to Stäfa',
    '21:45 Wädenswil to Stäfa',
  ]);
});

it('moves times past 24:00 to the next day', async () => {
  const zip = zipReplacing('stop_times.txt', /,10:/g, ',29:');

  expect(await listDepartures(zip, '2027-01-16')).toEqual([
    '05:00 Wädenswil to Stäfa',
    '05:12 Männedorf to Stäfa',
  ]);
});

describe('calendar_dates.txt', () => {
  const zip = zipWith({
    'calendar_dates.txt': [
      'service_id,date,exception_type',
      'weekdays,20270111,2',
      'weekdays,20270117,1',
    ],
  });

  it('removes a holiday', async () => {
    expect(await listDepartures(zip, MONDAY)).toEqual([]);
  });

  it('adds a date', async () => {
    expect(await listDepartures(zip, '2027-01-17')).toEqual(EXPECTED_DEPARTURES);
  });
});

it('covers an operator on the days on which it has trips', async () => {
  const { source } = await convertZip(zipWith({}));

  expect(source.coverage).toEqual([
    {
      operatorId: 'zsg',
      from: '2027-01-01',
      to: '2027-01-29',
      serviceDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
      isProvisional: false,
    },
  ]);
});

it('warns of an operator without trips', async () => {
  const { warnings } = await convertZip(zipWith({}));

  expect(warnings).toContain('The feed has no trips of Schiffsbetrieb Walensee (agency_id 197).');
});

it('warns of a stop that is not a known station', async () => {
  const { warnings } = await convertZip(zipReplacing('stops.txt', '8503664', '8599999'));

  expect(warnings).toContain('Skipped "Männedorf (See)" (8599999): not in content/stations.tsv.');
});

describe('the message names the cause of', () => {
  const damagedZip = zipFeed(FEED_TABLES, formatSwissTable, 0);
  damagedZip.write('10:13', damagedZip.indexOf('10:12'));

  it.each([
    ['an HTML page', Buffer.from('<!doctype html>'.repeat(9)), 'as a zip archive'],
    ['a truncated download', zipWith({}).subarray(0, 500), 'as a zip archive'],
    ['a changed byte', damagedZip, 'stop_times.txt: its CRC-32 is wrong'],
    ['a missing file', zipWithout('calendar_dates.txt'), 'has no calendar_dates.txt'],
    ['an empty file', zipFeed(FEED_TABLES, () => ''), 'routes.txt: the file is empty'],
    ['a file without line breaks', zipFeed(FEED_TABLES, () => 'x'.repeat(200_000)), 'longer than'],
    ['a missing column', zipReplacing('stop_times.txt', 'trip_id', 'id'), 'no column "trip_id"'],
    ['other operators', zipReplacing('routes.txt', '194', '185'), 'agency_id 194, 196, 197'],
    ['a replacement bus only', zipReplacing('routes.txt', ',1000', ',700'), 'no ship route'],
    ['a malformed time', zipReplacing('stop_times.txt', '10:12:00', '10.12'), 'HH:MM:SS'],
    ['a short row', zipReplacing('stop_times.txt', '3664,2,0', '3664'), 'Invalid Record Length'],
    ['time running backwards', zipReplacing('stop_times.txt', /10:25/g, '09:25'), 'trip "trip-1"'],
    ['a trip without calls', zipReplacing('trips.txt', /trip-1$/, 'trip-2'), 'trip "trip-2"'],
    ['an unknown service', zipReplacing('calendar.txt', 'weekdays', 'other'), '"weekdays"'],
    ['an unknown stop', zipReplacing('stops.txt', ':3665', ':1'), '"ch:1:sloid:3665"'],
    ['trips that never run', zipReplacing('calendar.txt', /,1/g, ',0'), 'no running trip'],
  ])('%s', async (_name, zip, expectedMessage) => {
    await expect(convertZip(zip)).rejects.toThrow(expectedMessage);
  });
});
