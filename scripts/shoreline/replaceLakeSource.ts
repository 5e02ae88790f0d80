import { readFileSync } from 'node:fs';
import { writeFileAtomically } from '../shared/writeFileAtomically';

/**
 * Writes `sourceText` to `sourcePath`, then the files that `generateFiles` returns by path.
 * When `generateFiles` throws, it restores the previous source and writes nothing else.
 */
export function replaceLakeSource(
  sourcePath: string,
  sourceText: string,
  generateFiles: () => Record<string, string>,
): void {
  const previousSource = readFileSync(sourcePath);
  writeFileAtomically(sourcePath, sourceText);
  let generatedFiles: Record<string, string>;
  try {
    generatedFiles = generateFiles();
  } catch (error) {
    writeFileAtomically(sourcePath, previousSource);
    throw error;
  }
  for (const [filePath, text] of Object.entries(generatedFiles)) {
    writeFileAtomically(filePath, text);
  }
}
