import {
  expect,
  getButton,
  getSharedBackendParams,
  openApp,
  openTab,
  test,
} from '../support/browserTest.ts';
import {
  closePanel,
  findOnMap,
  getLabelCenter,
  getMapLabel,
  getPanelTitle,
  tapMapAirport,
  toggleLayer,
  waitUntilCameraStops,
} from '../support/map.ts';
import { moveFingers } from '../support/moveFingers.ts';
import { createPlan } from '../support/planning.ts';

async function openMapAtHeathrow(page) {
  await openApp(page);
  await openTab(page, 'Map');
  await findOnMap(page, 'EGLL');
  await closePanel(page);
}

function listOverlappingLabels(page) {
  return page.getByTestId('map-label').evaluateAll((labels) => {
    const boxes = labels.map((label) => label.getBoundingClientRect());
    const areOverlapping = (first, second) =>
      first.left < second.right &&
      second.left < first.right &&
      first.top < second.bottom &&
      second.top < first.bottom;
    return labels
      .filter((_, index) => boxes.slice(index + 1).some((box) => areOverlapping(boxes[index], box)))
      .map((label) => label.textContent);
  });
}

test('acceptance check 10: Previous and Next step through the tapped airports', async ({
  page,
}) => {
  await openMapAtHeathrow(page);
  for (const icao of ['EGLC', 'EGLF', 'EGKK']) {
    await tapMapAirport(page, icao);
    await expect(getPanelTitle(page)).toHaveText(icao);
  }
  await expect(getButton(page, 'Next')).toBeDisabled();

  await getButton(page, 'Previous').click();
  await getButton(page, 'Previous').click();
  await expect(getPanelTitle(page)).toHaveText('EGLC');
  const firstCenter = await getLabelCenter(page, 'EGLC');

  await getButton(page, 'Next').click();
  await expect(getPanelTitle(page)).toHaveText('EGLF');
  expect(await getLabelCenter(page, 'EGLF')).toEqual({
    x: expect.closeTo(firstCenter.x, -1),
    y: expect.closeTo(firstCenter.y, -1),
  });
});

test('the chart responds to each gesture', async ({ page }) => {
  await openMapAtHeathrow(page);
  const scale = page.getByTestId('map-scale');
  await expect(scale).toHaveText('20 nm');

  await test.step('a drag loads the area that it reveals', async () => {
    await expect(getMapLabel(page, 'LFAC')).toHaveCount(0);
    // The finger slows down before it lifts, so that the map does not glide on.
    const xs = [370, 350, 250, 150, 50, ...Array.from({ length: 12 }, (_, step) => 32 - step)];
    await moveFingers(
      page,
      xs.map((x) => [{ x, y: 300 }]),
    );
    await expect(getMapLabel(page, 'LFAC')).toBeInViewport();
    await waitUntilCameraStops(page);
  });
  await test.step('a double tap zooms in', async () => {
    await page.mouse.dblclick(195, 300);
    await expect(scale).toHaveText('10 nm');
    await waitUntilCameraStops(page);
  });
  await test.step('the wheel zooms out', async () => {
    await page.mouse.wheel(0, 720);
    await expect(scale).toHaveText('50 nm');
  });
  await test.step('a pinch zooms in', async () => {
    const offsets = [20, 30, 40, 60, 90, 120];
    await moveFingers(
      page,
      offsets.map((offset) => [-offset, offset].map((x) => ({ x: 195 + x, y: 300 }))),
    );
    await expect(scale).toHaveText('20 nm');
  });
  await test.step('the rendered labels do not overlap', async () => {
    expect(await listOverlappingLabels(page)).toEqual([]);
  });
});

test('a plan across 180° stays on the map until it is hidden', async ({ page }) => {
  await openApp(page);
  await createPlan(page, { dep: 'RJTT', dest: 'KSFO', aircraftId: 'B77W', chips: ['Direct'] });
  await getButton(page, 'Open map').click();
  await expect(getMapLabel(page, 'RJTT')).toBeInViewport({ ratio: 1 });
  await expect(getMapLabel(page, 'KSFO')).toBeInViewport({ ratio: 1 });
  await expect(getMapLabel(page, 'PHNL')).toBeInViewport();

  await test.step('returning to the tab keeps the camera', async () => {
    await getButton(page, 'Zoom in').click();
    await expect(getMapLabel(page, 'RJTT')).not.toBeInViewport();
    const scaleText = await page.getByTestId('map-scale').innerText();
    await openTab(page, 'Settings');
    await openTab(page, 'Map');
    await expect(page.getByTestId('map-scale')).toHaveText(scaleText);
  });

  await page.reload();
  await openTab(page, 'Map');
  const routeLine = page.getByTestId('map-canvas').getByTestId('map-line-route');
  await expect(routeLine).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Hide the route').click();
  await expect(routeLine).toHaveCount(0);
});

test('oceanic tracks are drawn until they expire or are switched off', async ({ page }) => {
  await openApp(page, getSharedBackendParams());
  await openTab(page, 'Map');
  await getButton(page, 'Zoom in').click();
  await expect(getMapLabel(page, 'V')).toBeVisible();
  await expect(getMapLabel(page, 'Z')).toHaveCount(0);

  await toggleLayer(page, 'Tracks');
  await expect(page.getByTestId('map-line-track')).toHaveCount(0);
});
