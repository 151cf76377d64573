import type { Page } from '@playwright/test';
import { COLORS } from '@thirty-west/server/charts/diagram/drawing/style';

import { SECOND_PAGE_COLOR } from '../../dev/feeds/charts/drawPlate.ts';
import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  setStorageFull,
  test,
} from '../support/browserTest.ts';
import {
  countStoredFiles,
  downloadChart,
  getChartList,
  getChartRow,
  getDrawnChart,
  measureColor,
  openChart,
  openChartList,
  PDF_URL_PATTERN,
  replaceChartFiles,
  tapChart,
} from '../support/charts.ts';
import { dragBy } from '../support/drag.ts';
import { closePanel, toggleLayer, waitForWeatherTiles } from '../support/map.ts';
import { createPlan, getTextbox, LONDON_TO_PARIS } from '../support/planning.ts';
import { startTestBackend } from '../support/testBackend.ts';
import { moveFingers } from '../support/moveFingers.ts';

const WITHOUT_GFS = { gfs: 'refuse' } as const;

/** Heathrow's yellow taxiway names spread from west to east. */
async function expectHeathrowDiagram(page: Page) {
  await expect(async () => {
    const taxiwaySigns = await measureColor(page, COLORS.taxiwaySign, 50);
    expect(taxiwaySigns.pixelCount).toBeGreaterThan(300);
    expect(taxiwaySigns.width).toBeGreaterThan(2 * taxiwaySigns.height);
  }).toPass();
}

test('acceptance check 9: offline, a downloaded chart opens and the weather layer says so', async ({
  page,
  context,
}) => {
  test.slow();
  const backend = await startTestBackend();
  try {
    await openApp(page, { backend: backend.url });
    await openTab(page, 'Map');
    await toggleLayer(page, 'Clouds');
    await waitForWeatherTiles(page, 'clouds');
    await openChartList(page, 'EGLL');
    await expect(getChartList(page)).toContainText('No procedure charts for EGLL');
    await downloadChart(page, 'Airport diagram');

    await context.setOffline(true);
    await openChart(page, 'Airport diagram');
    await expectHeathrowDiagram(page);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await closePanel(page);
    await expect(page.getByText('Weather unavailable offline')).toHaveCount(1);
  } finally {
    await backend.stop();
  }

  // The browser needs its network to load the app again; the server stays stopped.
  await context.setOffline(false);
  await page.reload();
  await openTab(page, 'Settings');
  await getButton(page, /^EGLL 1 chart · [\d.]+ kB/).click();
  await expect(getChartList(page)).toContainText('Showing downloaded charts');
  await openChart(page, 'Airport diagram');
  await expectHeathrowDiagram(page);
});

test('a chart from a plan outlasts the plan', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await createPlan(page, LONDON_TO_PARIS);
  await getButton(page, /^EGLL charts/).click();
  await downloadChart(page, 'Airport diagram');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await dragBy(page.getByTestId('plans-list-card'), { x: -160 }, 'touch');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete plan').click();
  await expect(page.getByText('No flight plans yet')).toBeVisible();

  await openTab(page, 'Settings');
  await getButton(page, /^EGLL 1 chart/).click();
  await openChart(page, 'Airport diagram');
});

test('the list is searched, downloaded whole and removed', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openChartList(page, 'KBOS');
  const rows = page.getByTestId(/^chart-list-row-/);

  await getTextbox(page, 'Search charts').fill(' rwy 4r');
  await expect(rows).toContainText(['ILS OR LOC RWY 04R', 'RNAV (GPS) RWY 04R']);
  await getButton(page, 'Download results (2)').click();
  await getTextbox(page, 'Search charts').clear();
  await getButton(page, 'Download all (6)').click();
  await expect(rows.filter({ hasText: 'Downloaded' })).toHaveCount(8);

  await getButton(page, 'Remove SAMPLE ONE').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Download SAMPLE ONE')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(7);

  await getButton(page, 'Remove all').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Download all (8)')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(0);
});

test('a failed download stores nothing and never replaces a good file', async ({ page }) => {
  let now = new Date('2027-01-08T12:00Z');
  const backend = await startTestBackend({ clock: { now: () => now }, faults: WITHOUT_GFS });
  const row = getChartRow(page, 'SAMPLE ONE');
  try {
    await openApp(page, { backend: backend.url });
    await openChartList(page, 'KCOS');

    await test.step('the connection drops', async () => {
      await page.route(PDF_URL_PATTERN, (route) => route.abort(), { times: 1 });
      await getButton(page, 'Download SAMPLE ONE').click();
      await expect(row).toContainText('Download failed');
      expect(await countStoredFiles(page)).toBe(0);
      await downloadChart(page, 'SAMPLE ONE');
    });

    await test.step('a new cycle marks the download', async () => {
      now = new Date('2027-01-22T12:00Z');
      await backend.refreshFeeds();
      await getButton(page, 'Back').click();
      await getButton(page, 'Airport charts').click();
      await expect(row).toContainText('Newer edition');
    });

    for (const body of ['<html>Sign in to this network</html>', '%PDF-1.3\n1 0 obj']) {
      await test.step(`the reply is ${body.slice(0, 6)}…`, async () => {
        await replaceChartFiles(page, body);
        await Promise.all([
          page.waitForResponse(PDF_URL_PATTERN),
          getButton(page, 'Update SAMPLE ONE').click(),
        ]);
        await expect(row).toContainText('wasn’t a complete chart');
        await page.unroute(PDF_URL_PATTERN);
      });
    }

    await test.step('the device is full', async () => {
      await setStorageFull(page, true);
      await getButton(page, 'Update SAMPLE ONE').click();
      await expect(row).toContainText('Free some space');
      await setStorageFull(page, false);
    });

    await test.step('the old edition still opens, until an update succeeds', async () => {
      await expect(row).toContainText('FAA cycle 2613');
      await openChart(page, 'SAMPLE ONE');
      await getButton(page, 'Back').click();
      await getButton(page, 'Update SAMPLE ONE').click();
      await expect(row).toContainText('FAA cycle 2701');
      await expect(row).not.toContainText('Newer edition');
      expect(await countStoredFiles(page)).toBe(1);
    });
  } finally {
    await backend.stop();
  }
});

test('the viewer', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openChartList(page, 'KCOS');
  await openChart(page, 'SAMPLE ONE');
  const viewer = await getDrawnChart(page).boundingBox();
  const center = { x: viewer.x + viewer.width / 2, y: viewer.y + viewer.height / 2 };
  const measurePageHeight = async () => (await measureColor(page, COLORS.background)).height;
  /** The plate is 387 by 594 points. */
  const fittedHeight = (viewer.width * 387) / 594;
  const expectPaperHeight = (height: number) =>
    expect.poll(measurePageHeight).toBeCloseTo(height, -1.2);

  await test.step('turns pages', async () => {
    expect((await measureColor(page, SECOND_PAGE_COLOR)).pixelCount).toBe(0);
    await getButton(page, 'Next page').click();
    await expect(page.getByText('2 of 2')).toBeVisible();
    await expect(getButton(page, 'Next page')).toBeDisabled();
    await expect
      .poll(async () => (await measureColor(page, SECOND_PAGE_COLOR)).pixelCount)
      .toBeGreaterThan(0);
  });

  await test.step('rotates', async () => {
    await getButton(page, 'Rotate').click();
    await expectPaperHeight(fittedHeight);
  });

  await test.step('zooms with a pinch', async () => {
    const createTouchPoints = (gap: number) =>
      [-gap, gap].map((x) => ({ ...center, x: center.x + x }));
    await moveFingers(page, [40, 60, 80].map(createTouchPoints));
    await expectPaperHeight(2 * fittedHeight);
  });

  await test.step('fits the page, then zooms in, with double taps', async () => {
    const session = await page.context().newCDPSession(page);
    const doubleTap = () =>
      session.send('Input.synthesizeTapGesture', {
        ...center,
        tapCount: 2,
        gestureSourceType: 'touch',
      });
    await doubleTap();
    await expectPaperHeight(fittedHeight);
    await doubleTap();
    await expectPaperHeight(viewer.height);
  });

  await test.step('is sharp at the highest zoom', async () => {
    for (let step = 0; step < 3; step++) await getButton(page, 'Zoom in').click();
    await expect(async () => {
      const ink = await measureColor(page, '#000000');
      const blur = await measureColor(page, '#808080', 110);
      expect(ink.pixelCount).toBeGreaterThan(20_000);
      // Only the edge of the disc in the middle of the plate is grey, and about one pixel wide.
      expect(blur.pixelCount).toBeLessThan(ink.width * Math.PI * 1.3);
    }).toPass();
  });

  await test.step('replaces a lost file', async () => {
    await getButton(page, 'Back').click();
    await page.evaluate(() => caches.delete('documents'));
    await tapChart(page, 'SAMPLE ONE');
    await getButton(page, 'Download again').click();
    await expect(getDrawnChart(page)).toBeVisible();
  });
});
