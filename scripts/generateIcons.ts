/** Draws the brand mark into the PNG files in `assets/`. */
import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/chromium';
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../src/components/face/brandMarkPath';
import { palettes } from '../src/constants/colors';

const { accent, background } = palettes.dark;

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.95, fill: accent, background },
  { name: 'adaptive-icon', size: 1024, scale: 0.72, fill: accent, background: 'none' },
  { name: 'splash-icon', size: 512, scale: 1, fill: palettes.light.accent, background: 'none' },
  { name: 'notification-icon', size: 96, scale: 1.25, fill: 'white', background: 'none' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.size, height: icon.size });
    await page.setContent(`
      <body style="margin: 0; background: ${icon.background}">
        <svg viewBox="${BRAND_MARK_VIEW_BOX}" style="display: block">
          <path d="${BRAND_MARK_PATH}" fill="${icon.fill}" transform="scale(${icon.scale})" />
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
