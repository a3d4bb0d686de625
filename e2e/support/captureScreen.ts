import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility';

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const LAYOUT_DELAY_MS = 400;

/**
 * Writes `screenshots/<width>/<name>.png` for each phone size, and checks accessibility.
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
}
