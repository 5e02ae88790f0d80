import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { runCommand } from '../shared/runCommand';
import { writeFileAtomically } from '../shared/writeFileAtomically';
import { convertFeed } from './gtfs/convertFeed';
import type { ProgressListener } from './gtfs/openFeed';
import { serializeTimetableSource, TIMETABLE_SOURCE_PATH } from './timetableSource';

const PROGRESS_STEP_PERCENT = 10;

function createProgressPrinter(): ProgressListener {
  let lastMessage = '';
  return (fileName, fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const message = `Reading ${fileName}: ${percent} %`;
    if (message !== lastMessage) console.log(message);
    lastMessage = message;
  };
}

void runCommand(async () => {
  const [zipPath, ...otherArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (zipPath === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run content:import-timetable -- FILE.zip');
  }

  const { source, departureCount, warnings } = await convertFeed(zipPath, createProgressPrinter());
  const comment = `Imported from ${basename(zipPath)}. Source: opentransportdata.swiss.`;
  const text = await format(serializeTimetableSource(source, comment), {
    ...(await resolveConfig(TIMETABLE_SOURCE_PATH)),
    filepath: TIMETABLE_SOURCE_PATH,
  });
  writeFileAtomically(TIMETABLE_SOURCE_PATH, text);

  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  for (const { operatorId, from, to, serviceDays } of source.coverage) {
    console.log(`Covered: ${operatorId}, ${from} to ${to}, ${serviceDays.join(' ')}`);
  }
  console.log(`Wrote ${TIMETABLE_SOURCE_PATH} with ${departureCount} departures.`);
  console.log('Run "npm run content:build" to put them into the bundle.');
});
