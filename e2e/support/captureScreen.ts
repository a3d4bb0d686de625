import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const LAYOUT_DELAY_MS = 250;
const MAX_FONT_SCALE = 2;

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

async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((value) => {
    globalThis.longhandDevSettings.fontScale = value;
    visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Approximates a phone's largest text size, by scaling each text as far as its props allow. */
async function captureLargeText(page: Page, name: string) {
  await setFontScale(page, MAX_FONT_SCALE);
  const style = await page.evaluate(() => {
    function getTextScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) break;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 1;
    }

    return [...document.querySelectorAll('[dir], span, input, textarea')]
      .map((element, index) => {
        element.dataset.textIndex = index;
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = getTextScale(element);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${scale}) !important;
          line-height: calc(${lineHeight} * ${scale}) !important;
        }`;
      })
      .join('');
  });
  await page.screenshot({ path: `screenshots/large-text/${name}.png`, style });
  await setFontScale(page, 1);
}
