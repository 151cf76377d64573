import {
  getButton,
  openApp,
  setStorageFull,
  test,
  getSharedBackendParams,
} from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { dragBy } from '../support/drag.ts';
import {
  createPlan,
  enterValue,
  generateRoute,
  getTextbox,
  LONDON_TO_PARIS,
  savePlan,
  startPlan,
} from '../support/planning.ts';

const scrollToHeading = (page, name) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

test('plans list', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'plans-empty');
  for (const entries of [
    { dep: 'KDEN', dest: 'KCOS', aircraftId: 'C172', chips: ['VFR'] },
    { dep: 'RJTT', dest: 'KSFO', aircraftId: 'B789' },
    LONDON_TO_PARIS,
  ]) {
    await createPlan(page, entries);
    await getButton(page, 'Back').click();
  }
  await captureScreen(page, 'plans');
  await dragBy(page.getByTestId('plans-list-card').first(), { x: -140 }, 'touch');
  await captureScreen(page, 'plans-swiped');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'plans-delete');
});

test('editor fields', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New plan').click();
  await getTextbox(page, 'Departure').waitFor();
  await captureScreen(page, 'editor-empty');
  await getTextbox(page, 'Departure').fill('EGL');
  await getTextbox(page, 'Destination').fill('paris');
  await captureScreen(page, 'editor-suggestions');
  await page.getByTestId('plan-editor-airport-suggestion').first().click();

  await page.getByTestId('plan-editor-aircraft').click();
  await captureScreen(page, 'aircraft');
  await getTextbox(page, 'Search aircraft').fill('zeppelin');
  await captureScreen(page, 'aircraft-no-match');
  await getButton(page, 'Back').click();

  for (const field of ['alternate', 'departure-time', 'altitude']) {
    await page.getByTestId(`plan-editor-${field}`).click();
    await captureScreen(page, `editor-${field}`);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Back').click();
  await captureScreen(page, 'editor-discard');
});

test('editor route', async ({ page }) => {
  await openApp(page);
  await startPlan(page, LONDON_TO_PARIS);
  await generateRoute(page);
  await captureScreen(page, 'editor-route');
  await getButton(page, 'Add waypoint').click();
  await captureScreen(page, 'editor-add-waypoint-empty');
  await getTextbox(page, 'Ident or position').fill('abb');
  await captureScreen(page, 'editor-add-waypoint');
  await getButton(page, 'Close').click();
  await enterValue(page, 'plan-editor-altitude', '2000');
  await setStorageFull(page, true);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-problems');
});

test('summary', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await startPlan(page, { dep: 'EGLL', dest: 'LIRF', aircraftId: 'A320' });
  await page.getByTestId('plan-editor-alternate').click();
  await page.getByTestId('plan-editor-airport-suggestion').first().click();
  await savePlan(page);
  await captureScreen(page, 'summary');
  await getButton(page, /^Trip/).click();
  await scrollToHeading(page, 'Fuel');
  await captureScreen(page, 'summary-trip');
  await scrollToHeading(page, 'Route');
  await captureScreen(page, 'summary-nav-log');
  await getButton(page, 'Export').click();
  await captureScreen(page, 'export');
  await page.getByRole('radio', { name: 'X-Plane' }).click();
  await setStorageFull(page, true);
  await getButton(page, /^Share/).click();
  await captureScreen(page, 'export-failed');
});

test('summary over capacity', async ({ page }) => {
  await openApp(page);
  await createPlan(page, { dep: 'EGLL', dest: 'LEMD', aircraftId: 'C172', chips: ['VFR'] });
  await captureScreen(page, 'summary-over-capacity');
});
