import type { Locator, Page } from '@playwright/test';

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

/** The centre of `element` on the screen, once the map has stopped moving. */
async function getStableCenter(element: Locator) {
  let center = { x: Infinity, y: Infinity };
  await expect(async () => {
    const previousCenter = center;
    center = await element.evaluate(async (node) => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = node.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
    expect(center).toEqual(previousCenter);
  }).toPass({ intervals: [50], timeout: 15_000 });
  return center;
}

export function getLabelCenter(page: Page, text: string) {
  return getStableCenter(getMapLabel(page, text));
}

export async function waitUntilCameraStops(page: Page) {
  await getStableCenter(page.getByTestId('map-label').first());
}

/** Taps the airport symbol that is nearest to the label `icao`. */
export async function tapMapAirport(page: Page, icao: string) {
  const label = await getLabelCenter(page, icao);
  // All symbols of one kind share a path, in which each starts with an absolute move to its centre.
  const centers = await page
    .getByTestId('map-symbol-chart-airport')
    .evaluate((path: SVGPathElement) =>
      Array.from(path.getAttribute('d')!.matchAll(/M([\d.]+) ([\d.]+)/g), ([, x, y]) =>
        new DOMPoint(Number(x), Number(y)).matrixTransform(path.getScreenCTM()!).toJSON(),
      ),
    );
  const getDistance = ({ x, y }: DOMPoint) => Math.hypot(x - label.x, y - label.y);
  const [{ x, y }] = centers.sort((left, right) => getDistance(left) - getDistance(right));
  await page.touchscreen.tap(x, y);
}
