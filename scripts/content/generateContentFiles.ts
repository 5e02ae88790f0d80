import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { bundleSchema, releaseSchema } from '../../src/features/content/core';
import { shorelineSchema } from '../../src/shared/map/shorelineSchema';
import { loadArticles } from '../articles/loadArticles';
import { loadContacts } from '../contacts/loadContacts';
import { loadPorts } from '../ports/loadPorts';
import { parseWithSchema } from '../shared/parseWithSchema';
import { buildShoreline } from '../shoreline/buildShoreline';
import { loadTimetable } from '../timetable/loadTimetable';
import { buildZones } from '../zones/buildZones';

const RELEASE_PATH = 'content/release.json';
const VERSION_LENGTH = 12;

/**
 * The version is a hash of the collections, and `publishedAt` moves only when it changes. So equal
 * sources give equal output, and no edit can be published under a date that devices would ignore.
 */
function getRelease(collections: object) {
  const hash = createHash('sha256').update(JSON.stringify(collections)).digest('hex');
  const version = hash.slice(0, VERSION_LENGTH);
  const releaseJson: unknown = JSON.parse(readFileSync(RELEASE_PATH, 'utf8'));
  const release = parseWithSchema(releaseSchema, releaseJson, RELEASE_PATH);
  return release.version === version ? release : { version, publishedAt: new Date().toISOString() };
}

/** Returns the text of every generated file by its path, validated with the app's own schemas. */
export function generateContentFiles(): Record<string, string> {
  const timetable = loadTimetable();
  const shoreline = buildShoreline(timetable.shipStations);
  const collections = {
    zones: buildZones(shoreline, timetable.shipStations),
    ports: loadPorts(),
    ...timetable,
    infoArticles: loadArticles(),
    contacts: loadContacts(),
  };
  const release = getRelease(collections);
  const bundle = parseWithSchema(bundleSchema, { ...release, ...collections }, 'The bundle');
  const validShoreline = parseWithSchema(shorelineSchema, shoreline, 'The shoreline');
  return {
    [RELEASE_PATH]: `${JSON.stringify(release, null, 2)}\n`,
    'assets/content/bundle.json': `${JSON.stringify(bundle)}\n`,
    'assets/content/shoreline.json': `${JSON.stringify(validShoreline)}\n`,
  };
}
