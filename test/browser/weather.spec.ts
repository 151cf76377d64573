import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  test,
} from '../support/browserTest.ts';
import { findOnMap, getPanelTitle, toggleLayer, waitForWeatherTiles } from '../support/map.ts';
import { createPlan, LONDON_TO_PARIS } from '../support/planning.ts';

const OFFLINE_MESSAGE = 'Weather unavailable offline';

async function openWindLayer(page) {
  await openApp(page, getSharedBackendParams());
  await openTab(page, 'Map');
  await toggleLayer(page, 'Wind');
  await waitForWeatherTiles(page, 'wind');
}

test('acceptance check 9: in airplane mode the weather layer shows the offline message', async ({
  page,
  context,
}) => {
  await openWindLayer(page);

  await context.setOffline(true);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(page.getByTestId('map-raster-tile')).toHaveCount(0);

  await context.setOffline(false);
  await expect(page.getByTestId('map-weather-legend')).toContainText('Wind at FL340, kt');
});

test('the weather layer shows the offline message when the server stops', async ({ page }) => {
  await openWindLayer(page);
  await page.route('**/weather/**', (route) => route.abort());
  await toggleLayer(page, 'Clouds');
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('the weather layer refreshes by itself', async ({ page }) => {
  await page.clock.install();
  await openWindLayer(page);
  await page.route('**/weather/tiles', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), version: 'next' } });
  });
  const tileRequest = page.waitForRequest(/v=next/);
  await page.clock.fastForward('05:00');
  expect((await tileRequest).url()).toContain('/weather/tiles/wind/');
});

test('the weather layer obeys the opacity setting', async ({ page }) => {
  await openWindLayer(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Decrease.*opacity/i).click();
  await openTab(page, 'Map');
  await expect(page.getByTestId('map-raster-tile').first()).toHaveCSS('opacity', '0.6');
});

test('the summary decodes a report, and tells a missing one from a failure', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, { dep: 'EGLL', dest: 'EGLM', aircraftId: 'C172', chips: ['Direct'] });

  const departure = page.getByTestId('airport-weather-EGLL');
  for (const text of [
    'MVFR',
    '230° at 14 kt',
    '8 km',
    'Broken at 2,400 ft',
    '11°C',
    '1004 hPa',
    'METAR EGLL',
    'TAF EGLL',
  ]) {
    await expect(departure).toContainText(text);
  }
  await expect(page.getByTestId('airport-weather-EGLM')).toContainText('No report for EGLM');
  await expect(page.getByText(OFFLINE_MESSAGE)).toHaveCount(0);
});

test('the panel resolves the wind for each runway', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openTab(page, 'Map');
  await findOnMap(page, 'EGLL');
  await expect(page.getByTestId('information-panel-runways')).toContainText(
    /27R.*?Headwind 11 kt\s*Crosswind 9 kt from left/,
  );
});

test('without a server, a nav log row opens the panel with all but the weather', async ({
  page,
}) => {
  await openApp(page);
  await createPlan(page, { ...LONDON_TO_PARIS, chips: ['Direct'] });
  await page.getByTestId('plan-summary-nav-log-row').first().click();

  await expect(getPanelTitle(page)).toHaveText('EGLL');
  for (const text of ['83 ft', '12,799 ft', '128.075', 'N51°28.2′ W000°27.6′', OFFLINE_MESSAGE]) {
    await expect(page.getByTestId('information-panel')).toContainText(text);
  }
});
