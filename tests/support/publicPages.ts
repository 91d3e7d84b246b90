import { launchChromium } from '../../dev/scripts/chromium';

/** Opens `url` in a new Chromium with no cookies, and returns what `browse(page)` returns. */
export async function visitPublicPage(url, browse) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    await page.goto(url, { waitUntil: 'networkidle' });
    return await browse(page);
  } finally {
    await browser.close();
  }
}
