import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';

import { runExpoCommand, runScript } from './processes';

const PLATFORMS = ['ios', 'android'];
const ENTRY_PATH = '/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|tests)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the path, from the project root, of every module in the platform's bundle. */
async function readModulePaths(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
  if (sourceMapName === undefined) {
    throw new Error(`The ${platform} export has no source map.`);
  }
  const sourceMapText = await readFile(path.join(bundleDirectory, sourceMapName), 'utf8');
  return sourceMapSchema.parse(JSON.parse(sourceMapText)).sources;
}

function checkModulePaths(modulePaths: string[], platform: string): void {
  // If Metro changed its path format, the pattern below would match nothing and always pass.
  if (!modulePaths.includes(ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_PATH}.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_PATH_PATTERN.test(modulePath)
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or tests/`);
}

async function checkProductionBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'doorfolio-bundles-'));
  try {
    await runExpoCommand([
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--output-dir',
      outputDirectory,
      '--source-maps',
    ]);
    for (const platform of PLATFORMS) {
      checkModulePaths(await readModulePaths(outputDirectory, platform), platform);
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

runScript(checkProductionBundles);
