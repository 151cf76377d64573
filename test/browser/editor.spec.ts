import { expect, getButton, openApp, setStorageFull, test } from '../support/browserTest.ts';
import { dragBy } from '../support/drag.ts';
import {
  addWaypoint,
  generateRoute,
  getChip,
  getTextbox,
  getWaypointIdents,
  LONDON_TO_PARIS,
  savePlan,
  selectAircraft,
  startPlan,
} from '../support/planning.ts';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startPlan(page, LONDON_TO_PARIS);
});

test('acceptance check 2: the departure "EGL" disables Save and asks for a 4-letter code', async ({
  page,
}) => {
  await expect(getButton(page, 'Save')).toBeEnabled();
  await getTextbox(page, 'Departure').fill('EGL');
  await expect(page.getByText('Enter a 4-letter ICAO')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('choosing a suggested airport removes the old route', async ({ page }) => {
  await generateRoute(page);
  await getTextbox(page, 'Destination').fill(' jfk');
  await page
    .getByTestId('plan-editor-airport-suggestion')
    .first()
    .filter({ hasText: 'KJFK' })
    .click();
  await expect(getTextbox(page, 'Destination')).toHaveValue('KJFK');
  await expect(getWaypointIdents(page)).toHaveCount(0);
});

test('a new destination removes the old alternate', async ({ page }) => {
  const alternate = page.getByTestId('plan-editor-alternate');
  await alternate.click();
  await getButton(page, /LFPO$/).click();
  await expect(alternate).toContainText('LFPO');
  await getTextbox(page, 'Destination').fill('KJFK');
  await expect(alternate).toContainText('None');
});

test('the altitude follows the inputs until the pilot sets one', async ({ page }) => {
  const altitude = page.getByTestId('plan-editor-altitude');
  await expect(altitude).toContainText('FL190');
  await getButton(page, 'Swap departure and destination').click();
  await expect(altitude).toContainText('FL180');
  await getButton(page, 'Increase cruise altitude').click();
  await selectAircraft(page, 'C172');
  await expect(altitude).toContainText('FL200');
  await expect(page.getByText('This aircraft’s ceiling is 14,000 ft')).toBeVisible();
});

test('an airway route is flagged under VFR until a new one is generated', async ({ page }) => {
  await generateRoute(page);
  await getChip(page, 'VFR').click();
  await expect(page.getByText('VFR needs a direct route')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getButton(page, 'Generate a new route').click();
  await expect(getButton(page, 'Save')).toBeEnabled();
});

for (const pointer of ['touch', 'mouse'] as const) {
  test(`waypoints can be added, reordered by ${pointer} and removed`, async ({ page }) => {
    await addWaypoint(page, 'abb');
    await addWaypoint(page, '51.0, 1.0');
    await expect(getWaypointIdents(page)).toHaveText(['EGLL', '51N001E', 'ABB', 'LFPG']);

    await getWaypointIdents(page).last().scrollIntoViewIfNeeded();
    await dragBy(getButton(page, 'Reorder ABB'), { y: -48 }, pointer);
    await expect(getWaypointIdents(page)).toHaveText(['EGLL', 'ABB', '51N001E', 'LFPG']);

    await getButton(page, 'Remove ABB').click();
    await expect(getWaypointIdents(page)).toHaveText(['EGLL', '51N001E', 'LFPG']);
  });
}

test('leaving with unsaved changes asks first', async ({ page }) => {
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTextbox(page, 'Departure')).toHaveValue('EGLL');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard changes').click();
  await expect(page.getByText('No flight plans yet')).toBeVisible();
});

test('a failed save says so and keeps the draft for a retry', async ({ page }) => {
  await setStorageFull(page, true);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Couldn’t save the plan')).toBeVisible();
  const waypointCount = await getWaypointIdents(page).count();

  await setStorageFull(page, false);
  await savePlan(page);
  await expect(page.getByTestId('plan-summary-nav-log-row')).toHaveCount(waypointCount);
});

test('double taps on Generate route and Save make one plan', async ({ page }) => {
  for (const name of ['Generate route', 'Save']) {
    await expect(getButton(page, name)).toBeEnabled();
    // Both clicks land before React can disable the button.
    await getButton(page, name).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  }
  await expect(page.getByTestId('plan-summary-distance')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('plans-list-card').filter({ visible: true })).toHaveCount(1);
});
