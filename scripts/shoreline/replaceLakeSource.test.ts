import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replaceLakeSource } from './replaceLakeSource';

const directory = mkdtempSync(join(tmpdir(), 'lake-source-'));
const sourcePath = join(directory, 'lakes.geojson');
const outputPath = join(directory, 'shoreline.json');

beforeEach(() => writeFileSync(sourcePath, 'old'));
afterAll(() => rmSync(directory, { recursive: true }));

it('writes the content that it generates from the new source', () => {
  replaceLakeSource(sourcePath, 'new', () => ({ [outputPath]: readFileSync(sourcePath, 'utf8') }));

  expect(readFileSync(outputPath, 'utf8')).toBe('new');
});

it('restores the previous source when the content does not build', () => {
  const failBuild = () => {
    throw new Error('Zone covers no water');
  };

  expect(() => replaceLakeSource(sourcePath, 'new', failBuild)).toThrow('Zone covers no water');
  expect(readFileSync(sourcePath, 'utf8')).toBe('old');
});
