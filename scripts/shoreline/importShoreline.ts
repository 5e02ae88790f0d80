import { parseArgs } from 'node:util';
import { generateContentFiles } from '../content/generateContentFiles';
import { runCommand } from '../shared/runCommand';
import { convertShorelineFile } from './convertShorelineFile';
import { replaceLakeSource } from './replaceLakeSource';
import { LAKES_PATH } from './sourceFiles';

const USAGE =
  'Usage: npm run content:import-shoreline -- FILE.geojson --accuracy-m N [--credit NAME]';

/** Below this, the pipeline's own simplification and rounding would exceed the stated accuracy. */
const MIN_ACCURACY_M = 5;
const MAX_ACCURACY_M = 200;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'accuracy-m': { type: 'string' }, credit: { type: 'string', default: 'swisstopo' } },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) throw new Error(`Expected one file.\n${USAGE}`);
  const accuracyM = Number(values['accuracy-m']);
  if (!(accuracyM >= MIN_ACCURACY_M && accuracyM <= MAX_ACCURACY_M)) {
    throw new Error(
      `--accuracy-m must be a number from ${MIN_ACCURACY_M} to ${MAX_ACCURACY_M}, ` +
        `got ${values['accuracy-m'] ?? 'none'}.\n${USAGE}`,
    );
  }
  return { filePath, accuracyM, credit: values.credit };
}

void runCommand(() => {
  const { filePath, ...metadata } = parseOptions();
  const sourceText = convertShorelineFile(filePath, metadata);
  console.log('Found both lakes. Computing the zones; a detailed shoreline can take a minute.');
  replaceLakeSource(LAKES_PATH, sourceText, generateContentFiles);
  console.log(
    `Replaced ${LAKES_PATH} (accuracy ${metadata.accuracyM} m, credit "${metadata.credit}") and ` +
      'rebuilt the content. Run "npm run content:export" for new tiles.',
  );
});
