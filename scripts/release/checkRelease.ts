import { loadProjectEnv } from '@expo/env';
import { readBuildEnvironment } from '../../plugins/buildEnvironment';
import { getSwissDate } from '../../src/shared/time/swissTime';
import { shippedContent } from '../../src/shippedContent';
import { runCommand } from '../shared/runCommand';
import { findReleaseProblems } from './findReleaseProblems';

void runCommand(() => {
  // Reads the same .env files, in the same order, as a production build.
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
  const { bundle, shoreline } = shippedContent;
  const problems = findReleaseProblems({
    environment: readBuildEnvironment(process.env),
    timetable: bundle,
    shorelineAccuracyM: shoreline.accuracyM,
    today: getSwissDate(Date.now()),
  });

  if (problems.length === 0)
    return console.log('The settings and the content are fit for release.');
  const problemList = problems.map((problem) => `- ${problem}`).join('\n');
  throw new Error(`Not ready for release:\n\n${problemList}\n\nSee docs/release.md.`);
});
