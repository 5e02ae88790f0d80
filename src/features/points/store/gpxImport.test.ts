import { readFileSync } from 'node:fs';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { createPoints, startPointsStore } from '../../../../test/fakes/points';

function readFixture(name: string) {
  return readFileSync(`test/fixtures/gpx/${name}.gpx`, 'utf8');
}

function createWaypoint(content: string, position = 'lat="47.2" lon="8.7"') {
  return `<wpt ${position}>${content}</wpt>`;
}

function createGpx(...elements: string[]) {
  return `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${elements.join('')}</gpx>`;
}

function createGpxOfSize(waypointCount: number) {
  const points = createPoints(waypointCount);
  return createGpx(...points.map(({ lat, lon }) => `<wpt lat="${lat}" lon="${lon}"/>`));
}

async function importOnNewDevice(content: string | Uint8Array) {
  const { importFile, getPoints, services } = await startPointsStore();
  const result = await importFile(content);
  return { result, services, points: getPoints().map(({ id: _id, ...fields }) => fields) };
}

describe('files of other programs', () => {
  it('reads OpenCPN', async () => {
    expect((await importOnNewDevice(readFixture('opencpn'))).points).toMatchObject([
      { name: '001', note: '', category: 'other', lat: 47.2301, lon: 8.7104 },
      {
        name: 'Ankerplatz Süd',
        note: 'Test note with <brackets> & an ampersand',
        category: 'anchorage',
        createdAt: '2026-07-04T14:10:00.000Z',
      },
    ]);
  });

  it('reads Garmin', async () => {
    expect((await importOnNewDevice(readFixture('garmin'))).points).toMatchObject([
      { name: 'Stein', note: 'Only a comment', category: 'hazard' },
      { name: 'Badestelle', note: 'First line\nSecond line', category: 'swimSpot' },
    ]);
  });

  it('reads the single waypoint of Navionics', async () => {
    expect((await importOnNewDevice(readFixture('navionics'))).points).toMatchObject([
      { name: 'Marker 12', lat: 47.301234, lon: 8.571234 },
    ]);
  });

  it.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['namespace prefixes', (text) => text.replace(/<(\/?)(\w+[ >])/g, '<$1g:$2')],
    ['single quotes', (text) => text.replaceAll('"', "'")],
    ['indented text', (text) => text.replace(/<(name|desc|cmt|time|sym)>/g, '$&\n  ')],
    ['decimal commas', (text) => text.replace(/(lat|lon)="(\d+)\./g, '$1="$2,')],
  ])('gives the same points with %s', async (_description, transformText) => {
    const cleanImport = await importOnNewDevice(readFixture('garmin'));

    const { points } = await importOnNewDevice(transformText(readFixture('garmin')));

    expect(points).toEqual(cleanImport.points);
  });

  it.each([
    ['CDATA', '<desc>\n<![CDATA[<b>&amp;</b></wpt>]]>\n</desc>', { note: '<b>&amp;</b></wpt>' }],
    ['character references', '<name>B&#228;ch &#x1F30A;</name>', { name: 'Bäch 🌊' }],
    ['a name like a number', '<name>1e3</name>', { name: '1e3' }],
    ['a name with an attribute', '<name xml:lang="de">Bucht</name>', { name: 'Bucht' }],
    ['a missing name', '', { name: '47.20000° N, 8.70000° E' }],
    ['two different notes', '<cmt>Comment</cmt><desc>Text</desc>', { note: 'Text\nComment' }],
    ['a ban on anchoring', '<sym>Anchor Prohibited</sym>', { category: 'other' }],
    [
      'a time without a zone',
      '<time>2026-07-04T14:10:00</time>',
      { createdAt: '2026-07-04T14:10:00.000Z' },
    ],
    [
      'a time with an offset',
      '<time>2026-07-04T14:10:00+02:00</time>',
      { createdAt: '2026-07-04T12:10:00.000Z' },
    ],
    [
      'an unset time',
      '<time>0001-01-01T00:00:00Z</time>',
      { createdAt: '2027-01-11T08:41:00.000Z' },
    ],
  ])('reads %s', async (_description, content, expectedFields) => {
    const { points } = await importOnNewDevice(createGpx(createWaypoint(content)));

    expect(points).toMatchObject([expectedFields]);
  });
});

describe('the report', () => {
  it.each([
    ['outsideCoverage', createWaypoint('', 'lat="46.4" lon="6.5"')],
    ['invalidPosition', createWaypoint('', 'lat="" lon="8.7"')],
    ['invalidPosition', createWaypoint('', 'lat="47.2"')],
    ['damaged', createWaypoint('<name>Fish & chips</name>')],
    ['damaged', createWaypoint('<desc>a <b>bold</b> word</desc>')],
    ['damaged', createWaypoint('<desc>depth < 3 m</desc>')],
    ['duplicate', createWaypoint('<name>First</name>')],
  ])('gives the reason %s for %s, and imports the rest', async (kind, waypoint) => {
    const gpx = createGpx(createWaypoint('<name>First</name>'), waypoint);

    const { result } = await importOnNewDevice(gpx);

    expect(result).toMatchObject({
      report: { addedCount: 1, remarks: [{ kind, waypointNumber: 2 }] },
    });
  });

  it('names texts that were shortened to their limit in code points', async () => {
    const content = `<name>${'🌊'.repeat(61)}</name><desc>${'🌊'.repeat(2001)}</desc>`;

    const { result, points } = await importOnNewDevice(createGpx(createWaypoint(content)));

    expect(points).toMatchObject([{ name: '🌊'.repeat(60), note: '🌊'.repeat(2000) }]);
    expect(result).toMatchObject({
      report: { remarks: [{ kind: 'nameShortened' }, { kind: 'noteShortened' }] },
    });
  });

  it('counts routes and tracks', async () => {
    const { result } = await importOnNewDevice(createGpx(createWaypoint(''), '<rte/><trk></trk>'));

    expect(result).toMatchObject({ report: { routeAndTrackCount: 2 } });
  });
});

describe('a second import', () => {
  it.each([
    ['a file of another program', readFixture('garmin')],
    ['unnamed waypoints', createGpxOfSize(3)],
    ['a shortened name', createGpx(createWaypoint(`<name>${'a '.repeat(40)}</name>`))],
  ])('adds nothing for %s', async (_description, gpx) => {
    const { services } = await importOnNewDevice(gpx);
    const { importFile } = await startPointsStore(services);

    expect(await importFile(gpx)).toMatchObject({ report: { addedCount: 0 } });
  });

  it('recognises a point that comes back from a plotter without its note', async () => {
    const { importFile } = await startPointsStore();
    await importFile(createGpx(createWaypoint('<name>Bay</name><desc>Sand</desc>')));

    const result = await importFile(
      createGpx(createWaypoint('<name>Bay</name>', 'lat="47.200000028" lon="8.699999977"')),
    );

    expect(result).toMatchObject({ report: { addedCount: 0, remarks: [{ kind: 'duplicate' }] } });
  });
});

describe('refusals', () => {
  const gpx = createGpx(createWaypoint('<name>Bäch</name>'));

  it.each([
    ['notGpx', 'an empty file', ''],
    ['notGpx', 'KML', '<kml><Placemark/></kml>'],
    ['notUtf8', 'Latin-1', Buffer.from(gpx, 'latin1')],
    ['notUtf8', 'UTF-16', Buffer.from(`\ufeff${gpx}`, 'utf16le')],
    ['damaged', 'a cut inside a waypoint', gpx.slice(0, -15)],
    ['damaged', 'a cut between two waypoints', gpx.slice(0, -6)],
    ['damaged', 'a missing end tag', createGpx('<wpt lat="47.2" lon="8.7">', createWaypoint(''))],
    ['noWaypoints', 'a commented-out waypoint', createGpx(`<!-- ${createWaypoint('')} -->`)],
    ['noWaypoints', 'a track', createGpx('<trk><trkseg><trkpt lat="47" lon="9"/></trkseg></trk>')],
    ['tooManyWaypoints', '10,001 waypoints', createGpxOfSize(10_001)],
  ])('answers %s for %s, and stores nothing', async (refusal, _description, content) => {
    const { result, services } = await importOnNewDevice(content);

    expect(result).toEqual({ kind: 'refused', refusal });
    expect(services.storage.rows.size).toBe(0);
  });

  it('accepts exactly 10,000 waypoints', async () => {
    expect((await importOnNewDevice(createGpxOfSize(10_000))).points).toHaveLength(10_000);
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const { services, store } = await startPointsStore();
    const readBytes = jest.fn();
    services.gpxExchange.nextFile = { sizeBytes: 10 * 1024 * 1024 + 1, readBytes, deleteCopy() {} };

    await store.getState().importGpx();

    expect(store.getState().transferResult).toEqual({ kind: 'refused', refusal: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('refuses while the stored points are unknown', async () => {
    const services = createFakeServices();
    jest.spyOn(services.storage, 'getKeys').mockRejectedValue(new Error('Database error'));
    const { importFile } = await startPointsStore(services);

    expect(await importFile(gpx)).toEqual({ kind: 'refused', refusal: 'pointsNotLoaded' });
  });

  it('reports nothing when the picker is cancelled', async () => {
    const { store } = await startPointsStore();

    await store.getState().importGpx();

    expect(store.getState()).toMatchObject({ transfer: null, transferResult: null });
  });

  it('leaves no copy of a refused file', async () => {
    expect((await importOnNewDevice('text')).services.gpxExchange.cachedFileCount).toBe(0);
  });
});

describe('a storage that fills up in the middle of a batch', () => {
  async function importUntilFull() {
    const device = await startPointsStore();
    const { storage } = device.services;
    const setItems = jest.spyOn(storage, 'setItems').mockImplementation(async (entries) => {
      for (const [key, value] of entries) {
        if (storage.rows.size === 130) throw new Error('No space left on device');
        storage.rows.set(key, value);
      }
    });
    const result = await device.importFile(createGpxOfSize(250));
    setItems.mockRestore();
    return { ...device, result };
  }

  it('reports and lists exactly what was stored', async () => {
    const { result, getPoints } = await importUntilFull();

    expect(result).toMatchObject({ report: { addedCount: 130, unsavedCount: 120 } });
    expect(getPoints()).toHaveLength(130);
  });

  it('adds only the rest on the next import', async () => {
    const { importFile } = await importUntilFull();

    expect(await importFile(createGpxOfSize(250))).toMatchObject({ report: { addedCount: 120 } });
  });
});
