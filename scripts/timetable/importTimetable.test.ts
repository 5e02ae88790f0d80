import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { FEED_TABLES, zipFeed } from '../../test/fakes/gtfsFeed';
import { parseTimetableSource, TIMETABLE_SOURCE_PATH } from './timetableSource';

const COMMAND = [require.resolve('tsx/cli'), resolve('scripts/timetable/importTimetable.ts')];

/** Runs the command on a copy of content/. */
function runImport(zip: Buffer) {
  const directory = mkdtempSync(join(tmpdir(), 'seelotse-import-'));
  cpSync('content', join(directory, 'content'), { recursive: true });
  writeFileSync(join(directory, 'feed.zip'), zip);
  const result = spawnSync(process.execPath, [...COMMAND, 'feed.zip'], {
    cwd: directory,
    encoding: 'utf8',
  });
  const sourceText = readFileSync(join(directory, TIMETABLE_SOURCE_PATH), 'utf8');
  rmSync(directory, { recursive: true });
  return { ...result, sourceText };
}

it('replaces the timetable source and reports its progress', () => {
  const { stdout, sourceText } = runImport(zipFeed(FEED_TABLES));

  expect(stdout).toContain('Reading stop_times.txt: 100 %');
  expect(parseTimetableSource(sourceText).routes).toEqual([
    {
      line: '3730',
      calls: 'Wädenswil, Männedorf 11-12, Stäfa 25',
      starts: { 'calendar-1': '10:00' },
    },
  ]);
});

it('changes nothing when the feed is broken', () => {
  const result = runImport(zipFeed({ ...FEED_TABLES, 'stops.txt': ['stop_id'] }));

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('stops.txt has no stop_id'),
    sourceText: readFileSync(TIMETABLE_SOURCE_PATH, 'utf8'),
  });
});
