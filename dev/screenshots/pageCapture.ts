import type { Page } from 'playwright-core';

const FRAME_INTERVAL_MS = 250;
/** A spinner never settles, so the comparison of frames has a limit. */
const MAX_FRAME_COUNT = 8;

/** Approximates the phone's text size setting, which a browser does not have. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.locator('[dir], input, textarea').evaluateAll((elements, scale) => {
    const textStyles = elements.map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
      // The tab bar turns font scaling off.
      if (fontFamily.includes('Nunito') && !element.closest('[role=tab]')) {
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }, fontScale);
}

/** Returns a PNG of the page, taken when two consecutive frames are equal. */
export async function captureSettledPage(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (frame.equals(previousFrame)) {
      break;
    }
    previousFrame = frame;
  }
  return previousFrame;
}
