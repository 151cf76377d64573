import { listFlightStates, planSampleFlight } from '../../dev/simulators/sampleFlight.ts';
import { expect, getButton, openApp, openTab } from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { zoomOut } from '../support/map.ts';
import { createPlan } from '../support/planning.ts';
import { connectSimulator, test } from '../support/simulator.ts';
import { createPathSamples } from '../support/simulatorFixtures.ts';

const NEW_YORK_TO_LONDON = { dep: 'KJFK', dest: 'EGLL', aircraftId: 'B77W' };
const REMAINING_TIME_S = 40 * 60;

test('tracking a plan', async ({ page, bridge }) => {
  const states = listFlightStates(await planSampleFlight(NEW_YORK_TO_LONDON));
  await openApp(page);
  await createPlan(page, NEW_YORK_TO_LONDON);
  await getButton(page, 'Open map').click();
  await connectSimulator(page, bridge, { ...states[0], gsKt: 0 });
  await openTab(page, 'Map');
  await captureScreen(page, 'tracking-parked');

  bridge.replayStates(states.slice(0, -REMAINING_TIME_S));
  await expect(page.getByTestId('tracking-bar-eta')).toHaveText(/Z$/);
  await captureScreen(page, 'tracking-live');

  await getButton(page, 'Show the whole route').click();
  await captureScreen(page, 'tracking-whole-route');

  await getButton(page, 'Follow aircraft').click();
  bridge.stopStream();
  await expect(page.getByTestId('tracking-bar-state')).toHaveText('Lost');
  await captureScreen(page, 'tracking-lost');
});

test('tracking across 180° without a plan', async ({ page, bridge }) => {
  const samples = createPathSamples([
    { lat: -18.04, lon: 178.56 },
    { lat: -16.8, lon: 179.34 },
    { lat: -16.69, lon: -179.88 },
    { lat: -17.27, lon: -178.98 },
  ]);
  await openApp(page);
  await connectSimulator(page, bridge, samples[0]);
  bridge.replayStates(samples);
  await openTab(page, 'Map');
  await zoomOut(page, 1);
  await captureScreen(page, 'tracking-no-plan');
});
