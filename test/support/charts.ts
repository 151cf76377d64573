import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, getButton, openTab } from './browserTest.ts';
import { findOnMap } from './map.ts';

export const PDF_URL_PATTERN = /\/charts\/.*\.pdf/i;

export function getChartList(page: Page) {
  return page.getByTestId('chart-list-screen');
}

export function getChartRow(page: Page, title: string) {
  const titleText = page.getByText(title, { exact: true });
  return page.getByTestId(/^chart-list-row-/).filter({ has: titleText });
}

export function getDrawnChart(page: Page) {
  return page.getByTestId('chart-viewer-drawn');
}

/** From any tab, through the map's information panel. */
export async function openChartList(page: Page, icao: string) {
  await openTab(page, 'Map');
  await findOnMap(page, icao);
  // A click while the panel slides in would scroll it out of its container.
  await expect(getButton(page, 'Airport charts')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Airport charts').click();
  await expect(getChartList(page)).toBeVisible();
}

export async function tapChart(page: Page, title: string) {
  await getChartRow(page, title).getByText(title, { exact: true }).click();
}

export async function openChart(page: Page, title: string) {
  await tapChart(page, title);
  await expect(getDrawnChart(page)).toBeVisible();
}

export async function downloadChart(page: Page, title: string) {
  await getButton(page, `Download ${title}`).click();
  await expect(getChartRow(page, title)).toContainText('Downloaded');
}

/** Answers every chart download with `body`, until `page.unroute(PDF_URL_PATTERN)`. */
export async function replaceChartFiles(page: Page, body: Buffer | string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(PDF_URL_PATTERN, (route) => route.fulfill({ body, headers }));
}

export function countStoredFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('documents')).keys()).length);
}

/** The count and the extent of the viewer's pixels that are close to `hexColor`. */
export async function measureColor(page: Page, hexColor: string, tolerance = 12) {
  const screenshot = sharp(await getDrawnChart(page).screenshot({ scale: 'css' }));
  const { data, info } = await screenshot.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const channels = Buffer.from(hexColor.slice(1), 'hex');
  const [columns, rows] = [new Set<number>(), new Set<number>()];
  let pixelCount = 0;
  for (let index = 0; index < info.width * info.height; index++) {
    if (
      channels.some(
        (value, channel) => Math.abs(data.readUInt8(3 * index + channel) - value) > tolerance,
      )
    )
      continue;
    pixelCount++;
    columns.add(index % info.width);
    rows.add(Math.floor(index / info.width));
  }
  return { pixelCount, width: columns.size, height: rows.size };
}
