import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PIXELS = 44;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** Rules about web documents and keyboard scrolling, which have no counterpart on a phone. */
const WEB_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

/** Checks the roles, labels, contrast and target sizes of the visible screen. */
export async function expectAccessible(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);

  const smallTargets = await page
    .locator('button, div[role=button], div[role=link], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minPixels) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minPixels)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_PIXELS,
    );
  expect.soft(smallTargets, `targets under ${MIN_TARGET_PIXELS} px on ${screenName}`).toEqual([]);
}
