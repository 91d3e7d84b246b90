import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../scripts/processes';

export const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/review/dist-web');

/** Names of the files and directories that cannot affect the bundle. */
const UNBUNDLED_NAME_PATTERN =
  /^(\..*|node_modules|server|docs|tests|screenshots|dist-web|.*\.test\.tsx?)$/;

function getLatestModificationTime(directory: string): number {
  const modificationTimes = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !UNBUNDLED_NAME_PATTERN.test(entry.name))
    .map((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory()
        ? getLatestModificationTime(entryPath)
        : statSync(entryPath).mtimeMs;
    });
  return Math.max(0, ...modificationTimes);
}

/** Exports the review entry for the browser, unless no source changed since the last export. */
export async function exportReviewBundle(): Promise<void> {
  const lastExport = statSync(path.join(BUNDLE_DIRECTORY, 'index.html'), { throwIfNoEntry: false });
  if (lastExport && lastExport.mtimeMs > getLatestModificationTime(PROJECT_DIRECTORY)) {
    return;
  }
  await runExpoCommand([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    BUNDLE_DIRECTORY,
    'dev/review',
  ]);
}
