import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const LAYOUT_DELAY_MS = 250;

/**
 * Writes `screenshots/<width>/<name>.png` for each phone size and for large text, and checks accessibility.
 * With `contentHeight`, also writes `screenshots/full/<name>.png` at that height.
 */
export async function captureScreen(page: Page, name: string, contentHeight?: number) {
  const devTools = await page.context().newCDPSession(page);
  const captureViewport = async (directoryName, { viewport, insets }) => {
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
  };

  if (contentHeight) {
    await captureViewport('full', {
      ...DEVICES[1],
      viewport: { width: 390, height: contentHeight },
    });
  }
  for (const device of DEVICES) await captureViewport(device.viewport.width, device);
  await expectAccessible(page, name);
  await captureLargeText(page, name);
}

/** Approximates a phone's largest text size with the limits that `Text` sets. */
async function captureLargeText(page: Page, name: string) {
  const style = await page.evaluate(() =>
    [...document.querySelectorAll('[dir], input, textarea')]
      .map((element, index) => {
        element.dataset.textIndex = index;
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const scale = /DMSans|Cormorant/.test(fontFamily)
          ? Math.min(2, 44 / parseFloat(fontSize))
          : 1;
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      })
      .join(''),
  );
  await page.screenshot({ path: `screenshots/large-text/${name}.png`, style });
}
