import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../src/features/anchor/services/anchorWatch';
import { SPORT_PROFILES } from '../../src/features/settings/core';
import { shippedContent } from '../../src/shippedContent';
import { parseWithSchema } from '../shared/parseWithSchema';
import { runCommand } from '../shared/runCommand';
import { parseTrack } from './parseTrack';
import { runReplay } from './runReplay';

const USAGE =
  'Usage: npm run replay -- FILE.csv [--anchor-radius-m M] [--sport NAME] [--start-time ISO]';
const MAX_FILE_SIZE_MB = 20;

const optionsSchema = z.object({
  'anchor-radius-m': z.coerce.number().int().min(MIN_RADIUS_M).max(MAX_RADIUS_M).optional(),
  sport: z.enum(SPORT_PROFILES).default('none'),
  'start-time': z
    .string()
    .datetime({ offset: true })
    .default(() => new Date().toISOString()),
});

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      'anchor-radius-m': { type: 'string' },
      sport: { type: 'string' },
      'start-time': { type: 'string' },
    },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) throw new Error(USAGE);
  const options = parseWithSchema(optionsSchema, values, 'An option');
  if (statSync(filePath).size > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new Error(`${filePath} is larger than ${MAX_FILE_SIZE_MB} MB. Split the track.`);
  }

  const rows = parseTrack(readFileSync(filePath), filePath);
  const events = await runReplay(rows, shippedContent, {
    startTime: options['start-time'],
    sport: options.sport,
    anchorRadiusM: options['anchor-radius-m'],
  });
  for (const event of events) console.log(JSON.stringify(event));
});
