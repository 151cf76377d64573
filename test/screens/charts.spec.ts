import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  test,
} from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import {
  downloadChart,
  getChartRow,
  openChart,
  openChartList,
  PDF_URL_PATTERN,
  replaceChartFiles,
  tapChart,
} from '../support/charts.ts';
import { closePanel } from '../support/map.ts';
import { createPlan, getTextbox, LONDON_TO_PARIS } from '../support/planning.ts';
import { startTestBackend } from '../support/testBackend.ts';

const neverRespond = () => {};

test('charts of a plan', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, LONDON_TO_PARIS);
  await getButton(page, /^EGLL charts/).click();
  await expect(getChartRow(page, 'Airport diagram')).toBeVisible();
  await captureScreen(page, 'charts-no-procedures');

  await openChart(page, 'Airport diagram');
  await captureScreen(page, 'charts-viewer');
  await getButton(page, 'Rotate').click();
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'charts-viewer-zoomed');

  await getButton(page, 'Back').click();
  await page.evaluate(() => caches.delete('documents'));
  await tapChart(page, 'Airport diagram');
  await expect(getButton(page, 'Download again')).toBeVisible();
  await captureScreen(page, 'charts-viewer-damaged');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^LFPG charts/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'charts-in-summary');
});

test('charts of a US airport', async ({ page }) => {
  let now = new Date('2027-01-08T12:00Z');
  const backend = await startTestBackend({ clock: { now: () => now }, faults: { gfs: 'refuse' } });
  try {
    await openApp(page, { backend: backend.url });
    await openChartList(page, 'KJFK');
    await downloadChart(page, 'AIRPORT DIAGRAM');
    await downloadChart(page, 'Airport diagram');
    await captureScreen(page, 'charts-list');

    await getTextbox(page, 'Search charts').fill('22l');
    await captureScreen(page, 'charts-search');
    await getTextbox(page, 'Search charts').fill('ndb');
    await captureScreen(page, 'charts-search-empty');
    await getButton(page, 'Show all').click();

    await page.route(PDF_URL_PATTERN, neverRespond);
    await getButton(page, /^Download all/).click();
    await captureScreen(page, 'charts-downloading');
    await tapChart(page, 'ILS OR LOC RWY 04L');
    await captureScreen(page, 'charts-viewer-downloading');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Cancel downloads').click();

    await replaceChartFiles(page, '<html>Sign in to this network</html>');
    await tapChart(page, 'ILS OR LOC RWY 04R');
    await captureScreen(page, 'charts-viewer-failed');
    await getButton(page, 'Back').click();
    await page.unroute(PDF_URL_PATTERN);

    await openChart(page, 'SAMPLE ONE');
    await captureScreen(page, 'charts-viewer-pages');
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();

    now = new Date('2027-01-22T12:00Z');
    await backend.refreshFeeds();
    await getButton(page, 'Airport charts').click();
    await expect(getChartRow(page, 'AIRPORT DIAGRAM')).toContainText('Newer edition');
    await captureScreen(page, 'charts-newer-edition');
    await getButton(page, 'Remove AIRPORT DIAGRAM').click();
    await captureScreen(page, 'charts-remove');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Back').click();
    await closePanel(page);
  } finally {
    await backend.stop();
  }

  await openTab(page, 'Settings');
  await getButton(page, /^Data sources/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'charts-in-settings');
  await getButton(page, /^KJFK/).click();
  await expect(page.getByText('Showing downloaded charts')).toBeVisible();
  await captureScreen(page, 'charts-offline');
});

test('chart lists that lack charts', async ({ page }) => {
  const backend = await startTestBackend({ faults: { gfs: 'refuse', charts: 'refuse' } });
  async function captureList(icao: string, expectedText: string, name: string) {
    await openChartList(page, icao);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
    await closePanel(page);
  }

  try {
    await openApp(page, { backend: backend.url });
    await captureList('KBOS', 'FAA charts are unavailable', 'charts-faa-unavailable');
    await captureList('VOGA', 'No charts for VOGA', 'charts-none');
    await page.route('**/charts/LFPG', neverRespond);
    await captureList('LFPG', 'LFPG charts', 'charts-loading');
  } finally {
    await backend.stop();
  }
  await captureList('EGLL', 'Charts unavailable', 'charts-unavailable');
});
