import type { Page } from '@playwright/test';

/** Writes `plans` to the app's database as they are, valid or not. The app shows them after a reload. */
export async function insertStoredPlans(page: Page, plans: object[]) {
  await page.evaluate(
    (plansJson) =>
      (globalThis as any).userDatabase.execute(
        `INSERT INTO plans SELECT value ->> 'id', value ->> 'updatedAt', value FROM json_each(?)`,
        [plansJson],
      ),
    JSON.stringify(plans),
  );
}
