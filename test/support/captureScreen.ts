import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './accessibility.ts';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Layout, the theme and the map's reprojection each need a few frames after a change. */
const REPAINT_DELAY_MS = 350;

const BANNER_COLORS = { light: 'rgb(245, 245, 247)', dark: 'rgb(30, 33, 40)' };

/** Chromium sends no change event if the app renders in the same frame, so this retries. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.getByText(/^Sample data/)).toHaveCSS(
      'background-color',
      BANNER_COLORS[colorScheme],
      { timeout: 2000 },
    );
  }).toPass();
}

/**
 * Writes the current state to `screens/SIZE/NAME-THEME.png` in both themes, and checks it with
 * axe-core. `SCREEN_SIZES=phone,small,tablet` selects the sizes; the default is `phone`.
 */
export async function captureScreen(page: Page, name: string) {
  for (const size of (process.env.SCREEN_SIZES ?? 'phone').split(',')) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await applyColorScheme(page, colorScheme);
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({
        path: `screens/${size}/${name}-${colorScheme}.png`,
        animations: 'disabled',
      });
      expect
        .soft(await listAccessibilityViolations(page), `${size}/${name}-${colorScheme}`)
        .toEqual([]);
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
