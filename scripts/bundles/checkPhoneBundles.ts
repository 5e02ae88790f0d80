import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod/v3';
import { runCommand } from '../shared/runCommand';

const OUTPUT_DIRECTORY = 'dist/phone';
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 6_000_000;

/** Source maps name the project's files relative to its root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);
  const bytecodePath = join(directory, fileName);

  const sourceMapText = readFileSync(`${bytecodePath}.map`, 'utf8');
  const { sources } = sourceMapSchema.parse(JSON.parse(sourceMapText));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode has ${byteCount} bytes, over ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${platform}: ${byteCount} bytes of bytecode, no development code`);
}

void runCommand(() => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  PLATFORMS.forEach(checkBundle);
});
