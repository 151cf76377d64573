import { expect, getButton, openTab } from '../support/browserTest.ts';
import {
  compareTracks,
  flyTrack,
  getTrackCard,
  restartOffline,
  setTrackSchedule,
  startOceanicPlan,
  test,
} from '../support/oceanic.ts';
import {
  enterValue,
  exportFile,
  generateRoute,
  getTextbox,
  getWaypointIdents,
  savePlan,
  selectAircraft,
} from '../support/planning.ts';

const readRoute = async (page) => (await getWaypointIdents(page).allTextContents()).join(' ');

test('acceptance check 5: choosing a valid NAT track inserts its fixes in order', async ({
  page,
}) => {
  await startOceanicPlan(page, 'KJFK', 'EGLL');
  await flyTrack(page, 'Y');
  await expect
    .poll(() => readRoute(page))
    .toMatch(/^KJFK .*JOBOC 41N060W 44N050W 48N040W 51N030W 52N020W LIMRI XETBO .*EGLL$/);

  await test.step('the level moves to one of the track', async () => {
    await expect(page.getByTestId('plan-editor-note')).toContainText('from FL350 to FL340');
  });

  await test.step('a level that the track lacks is flagged', async () => {
    await enterValue(page, 'plan-editor-altitude', 'FL370');
    await getButton(page, 'Cruise at FL360').click();
    await expect(page.getByTestId('plan-editor-track-conflict')).toBeHidden();
  });

  await test.step('editing a point of the track makes a plain route', async () => {
    await getButton(page, 'Remove 48N040W').click();
    await expect(page.getByTestId('plan-editor-note')).toContainText('now a plain route');
    await expect(page.getByTestId('plan-editor-track')).toContainText('Off the tracks');
  });
});

test('acceptance check 6: a cached track cannot be selected once it has expired', async ({
  page,
  backend,
}) => {
  await setTrackSchedule(backend, 'daily');
  await startOceanicPlan(page, 'KJFK', 'EGLL');

  await test.step('before the tracks open, Generate offers a later departure', async () => {
    await generateRoute(page);
    await expect(page.getByTestId('plan-editor-note')).toContainText('best route off the tracks');
    await getButton(page, /^Depart 22:\d\dZ and fly NAT X$/).click();
    await savePlan(page);
  });
  const routeText = await page.getByTestId('plan-summary-route-text').textContent();

  await test.step('after they end, the saved plan is whole and offers to re-plan', async () => {
    await restartOffline(page, backend, 11.5);
    await page.getByTestId('plans-list-card').click();
    await getButton(page, 'Summary').click();
    await expect(page.getByTestId('plan-summary-route-text')).toHaveText(routeText);
    await getButton(page, 'Re-plan on current tracks').click();
  });

  await expect(getTrackCard(page, 'X')).toContainText('Expired');
  await expect(getTrackCard(page, 'X')).toBeDisabled();
  await expect(getButton(page, 'Fly off the tracks')).toBeEnabled();
});

test('an upcoming track offers its departure time, and the summary has its clearance', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startOceanicPlan(page, 'KJFK', 'EGLL');
  await compareTracks(page);
  await getTrackCard(page, 'T').click();
  await expect(getButton(page, 'Fly track T')).toBeHidden();
  await getButton(page, /^Depart tomorrow/).click();

  await expect(getTrackCard(page, 'T')).toContainText('Fastest');
  const [rankedTime] = (await getTrackCard(page, 'T').textContent()).match(/\d h \d\d min/);
  await getButton(page, 'Fly track T').click();
  await savePlan(page);
  await expect(page.getByTestId('plan-summary-time')).toHaveText(rankedTime);

  await getButton(page, 'Copy clearance request').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /VIA NAT T, ENTRY TUDEP AT \d{4}Z, EXIT KESIX AT \d{4}Z, MACH \.84, FL350, TMI 001$/,
  );
});

test('EGLL to KJFK goes from a track on the tab to an exported file', async ({ page }) => {
  await openTab(page, 'Tracks');
  await getTrackCard(page, 'C').click();
  await expect(page.getByTestId('track-details')).toContainText(/PBCSRequired at FL/);
  await getButton(page, 'Plan a flight on track C').click();
  await getTextbox(page, 'Departure').fill('EGLL');
  await getTextbox(page, 'Destination').fill('KJFK');
  await selectAircraft(page, 'B77W');
  await savePlan(page);

  await expect(page.getByTestId('plan-summary-route-text')).toContainText(
    /SUNOT\/M084F\d{3} NATC CUDDY\/N0484/,
  );
  const { content } = await exportFile(page, 'MSFS 2024');
  expect(content).toMatch(/SUNOT.*5820N.*5930N.*5940N.*5850N.*CUDDY/s);
});

for (const [dep, dest, meridians] of [
  ['RJTT', 'KSFO', /\d\dE70 .*\d\d[EN]80 .*\d\dN70 /s],
  ['KLAX', 'RJAA', /\d\dN40 .*\d\dN50 .*\d\dN60 /s],
] as const) {
  test(`${dep} to ${dest} goes over a Pacific track to an exported file`, async ({ page }) => {
    await startOceanicPlan(page, dep, dest, 'B789');
    await savePlan(page);
    await expect(page.getByTestId('plan-summary-oceanic')).toContainText('PACOTS');
    expect((await exportFile(page, 'X-Plane')).content).toMatch(meridians);
  });
}
