import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'output/screenshots';
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const LAYOUT_DELAY_MS = 250;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

async function saveScreenshot(page: Page, fileName: string, viewport: typeof SMALL_VIEWPORT) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

/** Retries until the theme's variables change, because a rendering page can miss the event. */
async function toggleColorScheme(page: Page, currentScheme: 'light' | 'dark') {
  const themeRoot = page.locator('[style*="--background"]').first();
  const currentStyle = (await themeRoot.getAttribute('style'))!;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: currentScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme: currentScheme === 'light' ? 'dark' : 'light' });
    await expect(themeRoot).not.toHaveAttribute('style', currentStyle, { timeout: 5000 });
  }).toPass({ timeout: 30_000 });
}

async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .exclude('[aria-hidden="true"]')
    .analyze();
  const failures = violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${failureSummary} ${html}`),
  );
  expect.soft(failures, `accessibility of ${screenName}`).toEqual([]);
}

function measureOverflowHeight(): number {
  const overflowHeights = Array.from(document.querySelectorAll('div'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.min(Math.max(0, ...overflowHeights), 3000);
}

/**
 * Saves the current screen in both color schemes at both sizes, and once at its full height.
 * Fails the test on low contrast or a missing accessible name.
 */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await saveScreenshot(page, `${name}.${colorScheme}.320`, SMALL_VIEWPORT);
    await saveScreenshot(page, `${name}.${colorScheme}.390`, REGULAR_VIEWPORT);
    await checkAccessibility(page, `${name} (${colorScheme})`);
    await toggleColorScheme(page, colorScheme);
  }
  const height = REGULAR_VIEWPORT.height + (await page.evaluate(measureOverflowHeight));
  await saveScreenshot(page, `${name}.light.full`, { ...REGULAR_VIEWPORT, height });
  await page.setViewportSize(REGULAR_VIEWPORT);
}
