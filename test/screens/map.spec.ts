import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  test,
} from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { dragBy } from '../support/drag.ts';
import {
  closePanel,
  findOnMap,
  getMapLabel,
  getPanelTitle,
  toggleLayer,
  waitForWeatherTiles,
  zoomOut,
} from '../support/map.ts';
import { createPlan, LONDON_TO_PARIS } from '../support/planning.ts';

async function openPlanOnMap(page, entries) {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, entries);
  await getButton(page, 'Open map').click();
  await expect(getMapLabel(page, entries.dest)).toBeInViewport();
}

test('the map without a plan', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openTab(page, 'Map');
  await expect(page.getByTestId('map-line-track')).toBeVisible();
  await captureScreen(page, 'map-start');
  for (const name of ['map-tracks', 'map-tracks-closer', 'map-track-fixes']) {
    await getButton(page, 'Zoom in').click();
    await captureScreen(page, name);
  }
  await zoomOut(page, 4);
  await captureScreen(page, 'map-world');

  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('lon');
  await captureScreen(page, 'map-search');
  await page.getByRole('textbox').fill('qqqqq');
  await captureScreen(page, 'map-search-empty');
});

test('the enroute layer', async ({ page }) => {
  await openPlanOnMap(page, LONDON_TO_PARIS);
  await captureScreen(page, 'map-short-route');
  await findOnMap(page, 'EGLL');
  await closePanel(page);
  await captureScreen(page, 'map-london-low');
  await getButton(page, /^Low airways/).click();
  await captureScreen(page, 'map-london-high');
  await zoomOut(page, 2);
  await captureScreen(page, 'map-europe');
});

test('the information panel', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openTab(page, 'Map');
  await findOnMap(page, 'SHA');
  await captureScreen(page, 'map-panel-navaid');
  await findOnMap(page, 'EGLM');
  await captureScreen(page, 'map-panel-no-report');
  await findOnMap(page, 'KJFK');
  await captureScreen(page, 'map-panel-airport');
  await dragBy(getPanelTitle(page), { y: -320 }, 'touch');
  await captureScreen(page, 'map-panel-expanded');
  await page.getByText('Magnetic variation').scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-panel-runways');
});

test('the North Atlantic with each weather layer', async ({ page, context }) => {
  await openPlanOnMap(page, { dep: 'KJFK', dest: 'EGLL', aircraftId: 'B77W' });
  await captureScreen(page, 'map-atlantic');
  for (const name of ['Precipitation', 'Wind', 'Clouds']) {
    await toggleLayer(page, name);
    await waitForWeatherTiles(page, name.toLowerCase());
    await captureScreen(page, `map-${name.toLowerCase()}`);
  }
  await context.setOffline(true);
  await captureScreen(page, 'map-weather-offline');
});

test('the Pacific', async ({ page }) => {
  await openPlanOnMap(page, { dep: 'RJTT', dest: 'KSFO', aircraftId: 'B77W' });
  await expect(page.getByTestId('map-line-track')).toBeVisible();
  await captureScreen(page, 'map-pacific');
  await findOnMap(page, 'NFNL');
  await closePanel(page);
  await zoomOut(page, 1);
  await toggleLayer(page, 'Wind');
  await waitForWeatherTiles(page, 'wind');
  await captureScreen(page, 'map-antimeridian');
});

test('a polar route', async ({ page }) => {
  await openPlanOnMap(page, { dep: 'OMDB', dest: 'KSFO', aircraftId: 'B77W' });
  await captureScreen(page, 'map-polar');
});

test('weather and the panel in the summary', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, LONDON_TO_PARIS);
  await page.getByTestId('airport-weather-EGLL').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-summary-weather');
  await page.getByTestId('plan-summary-nav-log-row').nth(1).click();
  await captureScreen(page, 'plan-summary-panel');
});
