import type { BrowserApp } from './BrowserApp';

/** Takes effect at the next page load. */
export async function showDevMenu({ page }: BrowserApp) {
  await page.addInitScript(() => (globalThis.longhandDevSettings.isMenuVisible = true));
}
