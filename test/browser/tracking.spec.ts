import type { Page } from '@playwright/test';
import { computeDistanceNm, computePathDistanceNm, offsetPosition } from '@thirty-west/core/geo';

import { listFlightStates, planSampleFlight } from '../../dev/simulators/sampleFlight.ts';
import { expect, getButton, openApp } from '../support/browserTest.ts';
import { dragBy } from '../support/drag.ts';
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
function pollAircraftOffset(page: Page) {
  return expect.poll(async () => {
    const box = await page.getByTestId('map-symbol-aircraft').boundingBox();
    return box ? box.x + box.width / 2 - SCREEN_CENTRE_X : NaN;
  });
}

async function startTracking(page: Page, bridge) {
  await openApp(page);
  await connectSimulator(page, bridge, START_STATE);
  await getButton(page, 'Open map').click();
  await pollAircraftOffset(page).toBeCloseTo(0, 0);
}

test('acceptance check 8: the aircraft moves, is lost after 10 s of silence, and recovers', async ({
  page,
  bridge,
}) => {
  const trackingState = page.getByTestId('tracking-bar-state');
  await page.clock.install();
  await startTracking(page, bridge);
  await getButton(page, 'Stop following the aircraft').click();

  bridge.streamState(moveEast(5));
  await pollAircraftOffset(page).toBeGreaterThan(10);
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
  await pollAircraftOffset(page).toBeCloseTo(0, 0);

  await dragBy(page.getByTestId('map-canvas'), { x: 80 }, 'touch');
  await pollAircraftOffset(page).toBeGreaterThan(40);

  await getButton(page, 'Follow the aircraft').click();
  await pollAircraftOffset(page).toBeCloseTo(0, 0);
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
  await page.clock.setFixedTime('2027-03-01T23:45:20Z');
  bridge.streamState({ ...takeoffState, gsKt: 2 * computePathDistanceNm(flight.waypoints) });

  await expect(eta).toHaveText('00:15Z');
  await expect(page.getByTestId('tracking-bar-detail')).toHaveText(
    `Next ${firstFix.ident} ${Math.round(computeDistanceNm(departure, firstFix))} nm · 30 min to go`,
  );
});
