import type { Page } from '@playwright/test';
import { computeDistanceNm, computePathDistanceNm, offsetPosition } from '@thirty-west/core/geo';
import { formatUtcTime } from '@thirty-west/core/time';

import { listFlightStates, planSampleFlight } from '../../dev/simulators/sampleFlight.ts';
import { expect, getButton, openApp } from '../support/browserTest.ts';
import { dragBy } from '../support/drag.ts';
import { moveFingers } from '../support/moveFingers.ts';
import { createPlan, LONDON_TO_PARIS } from '../support/planning.ts';
import { connectSimulator, SAMPLE_TIMEOUT_MS, test } from '../support/simulator.ts';
import { HEATHROW_LINE, HEATHROW_STATE } from '../support/simulatorFixtures.ts';

const SCREEN_CENTRE_X = 195;
/** Heading north, so that the icon is symmetric about the aircraft's position. */
const START_STATE = { ...HEATHROW_STATE, hdgDeg: 0, altFt: 1000 };

function moveEast(distanceNm: number) {
  return { ...START_STATE, ...offsetPosition(START_STATE, 90, distanceNm), altFt: 2000 };
}

/** Pixels from the middle of the screen to the aircraft icon, positive to the right. */
async function getAircraftOffsetPx(page: Page) {
  const box = await page.getByTestId('map-symbol-aircraft').boundingBox();
  return box ? box.x + box.width / 2 - SCREEN_CENTRE_X : NaN;
}

async function expectAircraftCentred(page: Page) {
  await expect.poll(async () => Math.abs(await getAircraftOffsetPx(page))).toBeLessThan(1);
}

async function startTracking(page: Page, bridge) {
  await openApp(page);
  await connectSimulator(page, bridge, START_STATE);
  await getButton(page, 'Open map').click();
  await expectAircraftCentred(page);
}

test('acceptance check 8: the aircraft moves, is lost after 10 s of silence, and recovers', async ({
  page,
  bridge,
}) => {
  const trackingState = page.getByTestId('tracking-bar-state');
  await page.clock.install();
  await startTracking(page, bridge);
  await dragBy(page.getByTestId('map-canvas'), { y: 40 }, 'touch');

  bridge.streamState(moveEast(5));
  await expect.poll(() => getAircraftOffsetPx(page)).toBeGreaterThan(10);
  await expect(page.getByTestId('map-line-trail')).toBeAttached();
  await expect(page.getByTestId('map-line-heading-vector')).toBeAttached();

  // With the clock paused, the timeout runs from the one last sample.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  bridge.stopStream();
  bridge.sendFrame(HEATHROW_LINE);
  await expect(page.getByTestId('tracking-bar-altitude')).toHaveText('3,200 ft');
  await page.clock.fastForward(SAMPLE_TIMEOUT_MS - 1);
  await expect(trackingState).toHaveText('Live');
  await page.clock.fastForward(1);
  await expect(trackingState).toHaveText('Lost');
  await expect(page.getByTestId('tracking-bar-detail')).toHaveText('Last position 10 s ago');
  await expect(page.getByTestId('map-symbol-lost-aircraft')).toBeVisible();

  bridge.streamState(START_STATE);
  await expect(trackingState).toHaveText('Live');
  await expect(page.getByTestId('map-symbol-aircraft')).toBeVisible();
});

test('follow mode keeps the aircraft centred until a drag, and the button restores it', async ({
  page,
  bridge,
}) => {
  await startTracking(page, bridge);
  bridge.streamState(moveEast(5));
  await expect(page.getByTestId('tracking-bar-altitude')).toHaveText('2,000 ft');
  await expectAircraftCentred(page);

  await dragBy(page.getByTestId('map-canvas'), { x: 80 }, 'touch');
  await expect.poll(() => getAircraftOffsetPx(page)).toBeGreaterThan(40);

  await getButton(page, 'Follow aircraft').click();
  await expectAircraftCentred(page);
});

test('a sample that arrives during a pinch does not undo the zoom', async ({ page, bridge }) => {
  const getVectorLengthPx = async () =>
    (await page.getByTestId('map-line-heading-vector').boundingBox())?.height;
  await startTracking(page, bridge);
  const initialLengthPx = await getVectorLengthPx();

  const steps = [30, 40, 50, 60, 80, 100, 120].map((spreadPx) => [
    { x: SCREEN_CENTRE_X, y: 470 - spreadPx },
    { x: SCREEN_CENTRE_X, y: 470 + spreadPx },
  ]);
  await moveFingers(page, steps, async () => {
    bridge.streamState(moveEast(1));
    await expect(page.getByTestId('tracking-bar-altitude')).toHaveText('2,000 ft');
  });

  await expectAircraftCentred(page);
  await expect.poll(getVectorLengthPx).toBeGreaterThan(1.8 * initialLengthPx);
});

test('the bar shows an ETA along the plan only in flight', async ({ page, bridge }) => {
  const flight = await planSampleFlight(LONDON_TO_PARIS);
  const [departure, firstFix] = flight.waypoints;
  const [takeoffState] = listFlightStates(flight);
  const eta = page.getByTestId('tracking-bar-eta');
  await openApp(page);
  await createPlan(page, LONDON_TO_PARIS);
  await getButton(page, 'Open map').click();
  await connectSimulator(page, bridge, { ...takeoffState, gsKt: 0 });
  await getButton(page, 'Open map').click();
  await expect(page.getByText('ETA LFPG')).toBeVisible();
  await expect(eta).toHaveText('—');

  // At this speed the route takes half an hour.
  bridge.streamState({ ...takeoffState, gsKt: 2 * computePathDistanceNm(flight.waypoints) });

  await expect(async () => {
    expect(await eta.textContent()).toBe(formatUtcTime(new Date(Date.now() + 30 * 60_000)));
  }).toPass();
  await expect(page.getByTestId('tracking-bar-detail')).toHaveText(
    `Next ${firstFix.ident} ${Math.round(computeDistanceNm(departure, firstFix))} nm · 30 min to go`,
  );
});
