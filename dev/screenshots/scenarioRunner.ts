import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { t } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import type { FakeDeviceServices } from '../fakes/fakeDeviceServices';
import { PROJECT_DIRECTORY } from '../scripts/processes';
import { createEmptyAccount, prepareDemoAccount, signIn } from './accounts';
import { createLongTextAccount } from './longTextAccount';
import { captureSettledPage, scaleText } from './pageCapture';
import { routeRequests } from './requestRouting';
import type { NetworkState, Scenario, ScenarioContext } from './scenario';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const PHONES = {
  '320': { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  '390': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
};

/** A phone draws no focus ring, and applies `pointerEvents: none` to a view's whole subtree. */
const PHONE_STYLES = `
  :focus { outline: none }
  .pointer-events-none * { pointer-events: none !important }
`;

const ACCOUNT_FACTORIES = {
  demo: prepareDemoAccount,
  empty: createEmptyAccount,
  longText: createLongTextAccount,
};

export interface CaptureOptions {
  width: keyof typeof PHONES;
  language: string;
  fontScale: number;
  serverUrl: string;
}

async function openPhonePage(
  browser: Browser,
  scenario: Scenario,
  options: CaptureOptions
): Promise<Page> {
  const { width, height, insets } = PHONES[options.width];
  const page = await browser.newPage({
    baseURL: options.serverUrl,
    viewport: { width, height: scenario.height ?? height },
    deviceScaleFactor: 2,
    locale: options.language,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', (error) => console.error(`${scenario.name}: ${error.stack}`));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

async function launchApp(page: Page, serverUrl: string): Promise<ScenarioContext> {
  let networkState: NetworkState = 'online';
  await routeRequests(page, serverUrl, () => networkState);
  await page.goto('/index.html');
  await page.addStyleTag({ content: PHONE_STYLES });
  const services = await page.evaluateHandle<FakeDeviceServices>('fakeDeviceServices');

  return {
    page,
    t,
    services,
    async setNetwork(state) {
      networkState = state;
      await services.evaluate(
        (fakes, isConnected) => fakes.connectivity.setConnected(isConnected),
        state !== 'offline'
      );
    },
    openTab: (tab) => page.getByTestId(`tab-${tab}`).click(),
    // The topmost screen, sheet or dialog is the last one in the document.
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
  };
}

async function signInForScenario(page: Page, { account = 'demo' }: Scenario): Promise<void> {
  if (account === 'signedOut') return;
  const credentials = await ACCOUNT_FACTORIES[account](page.request);
  // The plan limits are the last request of the first sync.
  await Promise.all([page.waitForResponse('**/plan-limits'), signIn(page, credentials)]);
}

async function saveScreenshots(page: Page, name: string, options: CaptureOptions): Promise<void> {
  if (options.fontScale !== 1) {
    // Text that renders after scaleText would keep its default size.
    await captureSettledPage(page);
    await scaleText(page, options.fontScale);
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${options.language}-${options.width}-${colorScheme}.png`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await captureSettledPage(page));
  }
}

export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  options: CaptureOptions
): Promise<void> {
  const page = await openPhonePage(browser, scenario, options);
  try {
    const context = await launchApp(page, options.serverUrl);
    await signInForScenario(page, scenario);
    await scenario.run?.(context);
    await saveScreenshots(page, scenario.name, options);
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scenario.name}-failed.png`) });
    throw error;
  } finally {
    await page.close();
  }
}
