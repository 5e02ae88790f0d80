import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestPack, createTestTiles } from '../../test/fakes/hostedContent';
import { exportPack, PACK_BUDGET_BYTES } from './exportPack';

const oldPack = createTestPack(createTestTiles(1));
let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'seelotse-export-'));
  exportPack(oldPack, outputDirectory);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

const listFiles = () => readdirSync(outputDirectory).sort();

it('replaces the previous archive', () => {
  const newPack = createTestPack(createTestTiles(2));
  exportPack(newPack, outputDirectory);

  expect(listFiles()).toEqual([newPack.manifest.fileName, 'pack-manifest.json']);
});

it('refuses a pack above the budget and keeps the previous one', () => {
  const largePack = { ...oldPack, archive: new Uint8Array(PACK_BUDGET_BYTES + 1) };

  expect(() => exportPack(largePack, outputDirectory)).toThrow('its budget is 10000000');
  expect(listFiles()).toEqual([oldPack.manifest.fileName, 'pack-manifest.json']);
});
