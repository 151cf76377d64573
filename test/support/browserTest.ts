import { test as baseTest, expect, type Page } from '@playwright/test';

/** Chromium's own report of a failed request, which the offline tests provoke on purpose. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's `test`, which also fails on an uncaught error or a console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_FAILURE_PATTERN.test(message.text())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** The `openApp` parameters for the healthy server that all tests share. */
export function getSharedBackendParams() {
  return { backend: process.env.SHARED_BACKEND_URL };
}

/** Opens a fresh install. Without `params.backend` the app has no server. */
export async function openApp(page: Page, params: Record<string, string> = {}) {
  await page.goto(`${process.env.APP_URL}/?${new URLSearchParams(params)}`);
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function setStorageFull(page: Page, isStorageFull: boolean) {
  await page.evaluate(
    (value) => void Object.assign(globalThis, { isStorageFull: value }),
    isStorageFull,
  );
}
