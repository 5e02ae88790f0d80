import fc from 'fast-check';
import {
  createPoint,
  createPoints,
  createServicesWithPoints,
  startPointsStore,
} from '../../../../test/fakes/points';
import {
  findDraftErrors,
  normalizeDraft,
  POINT_CATEGORIES,
  type UserPoint,
} from '../services/pointSchema';

async function exportPoints(points: readonly UserPoint[]) {
  const source = await startPointsStore(createServicesWithPoints(points));
  await source.store.getState().exportGpx();
  return { ...source, files: source.services.gpxExchange.sharedFiles };
}

/** Returns the points of a second device after it has imported every exported file. */
async function transferPoints(points: readonly UserPoint[]) {
  const target = await startPointsStore();
  for (const { text } of (await exportPoints(points)).files) await target.importFile(text);
  return (await startPointsStore(target.services)).getPoints();
}

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(...`<>&"' \t\r\n`, '\r\n', '&amp;', '&#13;', ']]>', '<![CDATA[', '</wpt>'),
      fc.constantFrom('<!--', '007', 'true', '🌊', '$&', '\ufeff', '\u0085', '\u2028'),
    ),
    { maxLength: 6 },
  )
  .map((parts) => parts.join(''));

const pointArbitrary = fc
  .record({
    name: textArbitrary,
    note: textArbitrary,
    category: fc.constantFrom(...POINT_CATEGORIES),
    lat: fc.double({ min: 46.9, max: 47.4, noNaN: true }),
    lon: fc.double({ min: 8.4, max: 9.4, noNaN: true }),
  })
  .filter((draft) => findDraftErrors(draft).length === 0)
  .map((draft) =>
    createPoint(0, { ...normalizeDraft(draft), updatedAt: '2026-12-24T18:00:00.123Z' }),
  );

it('brings every field of any valid point to another device unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(pointArbitrary, async (point) => {
      expect(await transferPoints([point])).toEqual([point]);
    }),
    { numRuns: 300 },
  );
});

it('brings back a note that consists of escaped characters only', async () => {
  const point = createPoint(0, { note: '<&\r"'.repeat(500) });

  expect(await transferPoints([point])).toEqual([point]);
});

it('keeps two points apart that differ only in their id', async () => {
  const twins = createPoints(2, { name: 'Buoy', lat: 47.2, lon: 8.7 });

  expect(await transferPoints(twins)).toHaveLength(2);
});

it('adds nothing when the export is imported on the same device', async () => {
  const { files, importFile, getPoints } = await exportPoints(createPoints(3));

  await importFile(files[0].text);

  expect(getPoints()).toHaveLength(3);
});

it('keeps a later edit when an older export is imported', async () => {
  const point = createPoint(0);
  const { files, store, importFile, getPoints } = await exportPoints([point]);
  await store.getState().savePoint(point.id, { ...point, note: 'Edited' });

  const result = await importFile(files[0].text);

  expect(getPoints()).toMatchObject([{ note: 'Edited' }]);
  expect(result).toMatchObject({ report: { remarks: [{ kind: 'conflict' }] } });
});

it('restores a point beside its unreadable record, which stays untouched', async () => {
  const point = createPoint(0);
  const { files, services } = await exportPoints([point]);
  services.storage.rows.set(`point:${point.id}`, 'damaged');
  const { importFile, getPoints } = await startPointsStore(services);

  await importFile(files[0].text);
  await importFile(files[0].text);

  expect(getPoints()).toMatchObject([{ name: point.name }]);
  expect(services.storage.rows.get(`point:${point.id}`)).toBe('damaged');
});

it('writes the elements of a waypoint in the order of the GPX 1.1 schema', async () => {
  const { files } = await exportPoints([createPoint(0, { note: 'Sand' })]);

  const elementNames = files[0].text.match(/(?<=<)\w+(?=[ >])/g);
  expect(elementNames?.join(' ')).toBe('gpx wpt time name cmt desc sym type extensions');
});

it('splits an export over 10 MB into files that can each be imported', async () => {
  const points = createPoints(700, { note: '🌊'.repeat(2000) });

  expect(await transferPoints(points)).toHaveLength(700);
});

it('numbers the files of an export of over 10,000 points', async () => {
  const { files, store } = await exportPoints(createPoints(10_001));

  expect(files.map(({ name }) => name)).toEqual([
    'seelotse-2027-01-11-1-of-2.gpx',
    'seelotse-2027-01-11-2-of-2.gpx',
  ]);
  expect(store.getState().transferResult).toEqual({ kind: 'exportSplit', fileCount: 2 });
});

it('reports a failed export', async () => {
  const { services, store } = await startPointsStore(createServicesWithPoints(createPoints(1)));
  services.gpxExchange.isSharingFailing = true;

  await store.getState().exportGpx();

  expect(store.getState().transferResult).toEqual({ kind: 'exportFailed' });
});
