// Renders each assets/*.svg to the PNG of the same name, at the SVG's own size.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from './chromium';
import { PROJECT_DIRECTORY, runScript } from './processes';

const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');

async function renderIcons(): Promise<void> {
  const svgNames = (await readdir(ASSET_DIRECTORY)).filter((name) => name.endsWith('.svg'));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const svgName of svgNames) {
      const svgPath = path.join(ASSET_DIRECTORY, svgName);
      const pngPath = svgPath.replace(/\.svg$/, '.png');
      await page.setContent(await readFile(svgPath, 'utf8'));
      await page.locator('svg').screenshot({ path: pngPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

runScript(renderIcons);
