import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  test,
} from '../support/browserTest.ts';
import {
  addWaypoint,
  createPlan,
  enterValue,
  exportFile,
  generateRoute,
  getWaypointIdents,
  LONDON_TO_PARIS,
  reopenSummary,
  savePlan,
  startPlan,
} from '../support/planning.ts';
import { readPln } from '../support/planReaders.ts';

test('acceptance check 3: fuel beyond the tanks shows a red warning, and export still works', async ({
  page,
}) => {
  await openApp(page);
  await createPlan(page, { dep: 'EGLL', dest: 'LIRF', aircraftId: 'C172' });
  await expect(page.getByText('Exceeds fuel capacity')).toHaveCSS('color', 'rgb(180, 35, 24)');
  expect((await exportFile(page, 'X-Plane')).fileName).toBe('EGLLLIRF.fms');
});

test('acceptance check 4: 10% contingency on 1,000 kg of trip fuel is 100 kg', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await getButton(page, /^5%/).click();
  await page.getByRole('textbox').fill('10');
  await getButton(page, 'Done').click();
  await openTab(page, 'Plans');

  await startPlan(page, { ...LONDON_TO_PARIS, aircraftId: 'C25C', chips: ['Direct'] });
  await enterValue(page, 'plan-editor-altitude', 'FL190');
  // This detour brings the trip fuel to exactly 1,000 kg.
  await addWaypoint(page, '50.0, 10.5');
  await savePlan(page);

  await expect(page.getByTestId('plan-summary-fuel-trip')).toHaveText('1,000 kg');
  await expect(page.getByTestId('plan-summary-fuel-contingency')).toHaveText('100 kg');
});

test('acceptance check 7: the MSFS target shares a .pln file with the plan’s waypoints', async ({
  page,
}) => {
  await openApp(page);
  await startPlan(page, LONDON_TO_PARIS);
  await generateRoute(page);
  const idents = await getWaypointIdents(page).allTextContents();
  await savePlan(page);

  const { fileName, content } = await exportFile(page, 'MSFS 2020');

  expect(fileName).toBe('EGLLLFPG.pln');
  expect(readPln(content).points.map(({ name }) => name)).toEqual(idents);
});

test('the export target is remembered across a restart', async ({ page }) => {
  await openApp(page);
  await createPlan(page, LONDON_TO_PARIS);
  await exportFile(page, 'X-Plane');
  await reopenSummary(page);
  await getButton(page, 'Export').click();
  await expect(page.getByRole('radio', { name: 'X-Plane' })).toBeChecked();
});

test('a plan with more than 100 waypoints warns about X-Plane', async ({ page }) => {
  await openApp(page);
  await createPlan(page, { dep: 'EGLL', dest: 'YSSY', aircraftId: 'A359' });
  await getButton(page, 'Export').click();
  await expect(page.getByText('X-Plane may truncate plans with more than 100')).toBeVisible();
});

test('a level out of reach is reported with the peak', async ({ page }) => {
  await openApp(page);
  await startPlan(page, LONDON_TO_PARIS);
  await enterValue(page, 'plan-editor-altitude', 'fl390');
  await savePlan(page);
  await expect(
    page.getByText(/too short to reach FL390\. The profile peaks at FL2\d\d/),
  ).toBeVisible();
});

test('Copy puts the route text on the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await createPlan(page, LONDON_TO_PARIS);
  await getButton(page, 'Copy route').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  await expect(page.getByTestId('plan-summary-route-text')).toHaveText(
    await page.evaluate(() => navigator.clipboard.readText()),
  );
});

test('the chosen units replace the default ones on every planning screen', async ({ page }) => {
  const expectNoDefaultUnits = async () =>
    expect(await page.locator('body').innerText()).not.toMatch(/\d (kg|nm|ft|kt)\b/);
  await openApp(page);
  await openTab(page, 'Settings');
  for (const [label, unit] of [
    ['Fuel unit', 'lb'],
    ['Distance unit', 'km'],
    ['Altitude unit', 'm'],
  ]) {
    await page.getByLabel(label).selectOption(unit);
  }
  await openTab(page, 'Plans');

  await startPlan(page, LONDON_TO_PARIS);
  await generateRoute(page);
  await expectNoDefaultUnits();
  await savePlan(page);
  await getButton(page, /^Trip/).click();
  await expectNoDefaultUnits();
  await page.reload();
  await expect(page.getByTestId('plans-list-card')).toContainText(/\d km/);
});

test('a plan keeps its forecast wind when the server is unreachable', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, LONDON_TO_PARIS);
  await expect(page.getByText(/^Forecast wind/)).toBeVisible();
  const totalFuel = await page.getByTestId('plan-summary-total-fuel').textContent();

  await reopenSummary(page);
  await getButton(page, 'Update winds').click();

  await expect(page.getByText('Winds are unavailable offline')).toBeVisible();
  await expect(page.getByTestId('plan-summary-total-fuel')).toHaveText(totalFuel);
});

test('Update winds gives a still-air plan the forecast', async ({ page }) => {
  await openApp(page);
  await createPlan(page, LONDON_TO_PARIS);
  await reopenSummary(page, getSharedBackendParams());
  await expect(page.getByText('Still air')).toBeVisible();
  await getButton(page, 'Update winds').click();
  await expect(page.getByText(/^Forecast wind/)).toBeVisible();
});
