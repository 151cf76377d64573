import { expect, getButton, openApp, test } from '../support/browserTest.ts';
import {
  generateRoute,
  getWaypointIdents,
  LONDON_TO_PARIS,
  startPlan,
} from '../support/planning.ts';

const WORKER_SCRIPT_URL = /\/search-\w+\.js$/;

let releaseSearch: () => void;

// Delaying the worker's script keeps a search pending for as long as a test needs.
test.beforeEach(async ({ page }) => {
  const released = new Promise<void>((resolve) => (releaseSearch = resolve));
  await page.route(WORKER_SCRIPT_URL, (route) => released.then(() => route.continue()));
  await Promise.all([page.waitForRequest(WORKER_SCRIPT_URL), openApp(page)]);
  await startPlan(page, LONDON_TO_PARIS);
  await getButton(page, 'Generate route').click();
  await expect(page.getByRole('progressbar', { name: 'Route search' })).toBeVisible();
});

test('cancelling a search leaves the editor ready to generate again', async ({ page }) => {
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('No route yet')).toBeVisible();
  releaseSearch();
  await generateRoute(page);
});

test('leaving during a search keeps its route out of the next plan', async ({ page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await startPlan(page, { ...LONDON_TO_PARIS, dest: 'EDDF' });
  releaseSearch();
  await generateRoute(page);
  await expect(getWaypointIdents(page).last()).toHaveText('EDDF');
});
