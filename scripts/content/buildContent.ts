import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../shared/runCommand';
import { writeFileAtomically } from '../shared/writeFileAtomically';
import { generateContentFiles } from './generateContentFiles';

void runCommand(() => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const outdatedFiles = Object.entries(generateContentFiles()).filter(
    ([filePath, text]) => !existsSync(filePath) || readFileSync(filePath, 'utf8') !== text,
  );
  const outdatedPaths = outdatedFiles.map(([filePath]) => filePath).join(', ');

  if (outdatedFiles.length === 0) return console.log('The content is up to date.');
  if (options.check) throw new Error(`Out of date: ${outdatedPaths}. Run "npm run content:build".`);
  for (const [filePath, text] of outdatedFiles) writeFileAtomically(filePath, text);
  console.log(`Wrote ${outdatedPaths}.`);
});
