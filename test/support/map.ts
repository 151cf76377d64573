import type { Page } from '@playwright/test';

import { expect, getButton } from './browserTest.ts';

export function getMapLabel(page: Page, text: string) {
  return page.getByTestId('map-label').and(page.getByText(text, { exact: true }));
}

export function getPanelTitle(page: Page) {
  return page.getByTestId('information-panel-title');
}

export async function toggleLayer(page: Page, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

/** Searches for `ident` and opens the first result, which the map then shows at zoom 7. */
export async function findOnMap(page: Page, ident: string) {
  await getButton(page, 'Search').click();
  await page.getByRole('dialog').getByRole('textbox').fill(ident);
  await page.getByRole('dialog').getByText(ident, { exact: true }).first().click();
  await expect(getPanelTitle(page)).toHaveText(ident);
}

export async function closePanel(page: Page) {
  await page.getByTestId('information-panel').getByRole('button', { name: 'Close' }).click();
}

export async function zoomOut(page: Page, levelCount: number) {
  for (let level = 0; level < levelCount; level++) await getButton(page, 'Zoom out').click();
}

/** Waits until every tile on the map is a loaded image of the weather layer `layer`. */
export async function waitForWeatherTiles(page: Page, layer: string) {
  await page.waitForFunction((pathPart) => {
    const tiles = [...document.querySelectorAll('[data-testid="map-raster-tile"]')];
    const images = tiles.map((tile) => tile.querySelector('img'));
    return (
      images.length > 0 &&
      images.every((image) => image?.src.includes(pathPart) && image.naturalWidth > 0)
    );
  }, `/weather/tiles/${layer}/`);
}
