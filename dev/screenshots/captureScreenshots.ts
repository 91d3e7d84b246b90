// Usage: npm run capture:screenshots -- [NAME...] [--width 320] [--language es] [--font-scale 1.4]
import '../../locales/i18n';

import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { changeLanguage } from 'i18next';
import { z } from 'zod';

import { LANGUAGES } from '../../utils/languages';
import { launchChromium } from '../scripts/chromium';
import { runScript, stopProcess } from '../scripts/processes';
import { startTemporaryServer } from '../scripts/serverProcess';
import { exportReviewBundle } from './reviewBundle';
import type { Scenario } from './scenario';
import { captureScenario, OUTPUT_DIRECTORY, type CaptureOptions } from './scenarioRunner';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

const optionsSchema = z.object({
  width: z.enum(['320', '390']).default('390'),
  language: z.enum(LANGUAGES).default('en'),
  fontScale: z.coerce.number().positive().default(1),
});

function parseCommandLine(): { nameFilters: string[]; options: z.output<typeof optionsSchema> } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string' },
      language: { type: 'string' },
      'font-scale': { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse({ ...values, fontScale: values['font-scale'] });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return { nameFilters: positionals, options: result.data };
}

/** Loads the scenarios whose name contains one of `nameFilters`, or all if there is no filter. */
async function loadScenarios(nameFilters: string[]): Promise<Scenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    fileNames.map((name) => import(pathToFileURL(path.join(SCENARIO_DIRECTORY, name)).href))
  );
  const scenarios = modules
    .flatMap((scenarioModule) => scenarioModule.scenarios)
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text))
    );
  if (scenarios.length === 0) {
    throw new Error(`No scenario name contains ${nameFilters.join(' or ')}.`);
  }
  return scenarios;
}

/** A failed scenario sets the exit code, and the remaining scenarios still run. */
async function captureScenarios(scenarios: Scenario[], options: CaptureOptions): Promise<void> {
  const browser = await launchChromium();
  for (const scenario of scenarios) {
    try {
      await captureScenario(browser, scenario, options);
      console.log(`Captured ${scenario.name}`);
    } catch (error) {
      console.error(`Failed ${scenario.name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  await browser.close();
}

async function captureScreenshots(): Promise<void> {
  const { nameFilters, options } = parseCommandLine();
  const scenarios = await loadScenarios(nameFilters);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await changeLanguage(options.language);

  const serverStart = startTemporaryServer();
  try {
    const [server] = await Promise.all([serverStart, exportReviewBundle()]);
    await captureScenarios(scenarios, { ...options, serverUrl: server.url });
  } finally {
    await stopProcess((await serverStart).child);
  }
}

runScript(captureScreenshots);
