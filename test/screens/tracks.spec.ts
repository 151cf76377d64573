import { expect, getButton, openTab } from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import {
  compareTracks,
  EVENT_MESSAGE,
  getTrackCard,
  pasteMessage,
  restartOffline,
  setTrackSchedule,
  startOceanicPlan,
  test,
} from '../support/oceanic.ts';
import { enterValue, generateRoute, getChip, getTextbox, savePlan } from '../support/planning.ts';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());
const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('tracks tab', async ({ page }) => {
  await openTab(page, 'Tracks');
  await expect(getTrackCard(page, 'A')).toBeVisible();
  await captureScreen(page, 'tracks-atlantic');
  await scrollToTop(getTrackCard(page, 'Z'));
  await captureScreen(page, 'tracks-upcoming-and-expired');
  await getTrackCard(page, 'D').click();
  await captureScreen(page, 'tracks-details');
  await scrollToTop(getHeading(page, 'Remarks'));
  await captureScreen(page, 'tracks-details-remarks');
  await getButton(page, 'Close').click();
  await getChip(page, 'Pacific').click();
  await captureScreen(page, 'tracks-pacific');
});

test('tracks without a server', async ({ page, backend }) => {
  await openTab(page, 'Tracks');
  await expect(getTrackCard(page, 'A')).toBeVisible();
  await restartOffline(page, backend, 3);
  await openTab(page, 'Tracks');
  await expect(page.getByText(/^Couldn’t refresh/)).toBeVisible();
  await captureScreen(page, 'tracks-cached');
  await restartOffline(page, backend, 13);
  await openTab(page, 'Tracks');
  await expect(page.getByText('Tracks unavailable')).toBeVisible();
  await captureScreen(page, 'tracks-unavailable');
  await page.route('**/tracks', () => {});
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'tracks-loading');
});

test('pasted tracks', async ({ page, backend }) => {
  await restartOffline(page, backend, 0);
  await openTab(page, 'Tracks');
  await pasteMessage(page, 'See you at the gate');
  await captureScreen(page, 'tracks-paste-error');
  await getButton(page, 'Close').click();
  await pasteMessage(page, EVENT_MESSAGE);
  await expect(getTrackCard(page, 'Q')).toBeVisible();
  await captureScreen(page, 'tracks-pasted');
  await getTrackCard(page, 'Q').click();
  await captureScreen(page, 'tracks-unplaced-fix');
  await getTextbox(page, 'Position of QQQQQ').fill('51 53');
  await getButton(page, 'Place QQQQQ').click();
  await captureScreen(page, 'tracks-fix-position-error');
  await getTextbox(page, 'Position of QQQQQ').fill('51 -53');
  await getButton(page, 'Place QQQQQ').click();
  await captureScreen(page, 'tracks-fix-placed');
});

test('ranked tracks', async ({ page, backend }) => {
  await startOceanicPlan(page, 'KJFK', 'EGLL');
  await captureScreen(page, 'tracks-editor-empty');
  await compareTracks(page);
  await captureScreen(page, 'tracks-ranked');
  await getTrackCard(page, 'T').click();
  await scrollToTop(getTrackCard(page, 'T'));
  await captureScreen(page, 'tracks-ranked-unsuitable');
  await getTrackCard(page, 'Y').click();
  await captureScreen(page, 'tracks-ranked-level');
  await getButton(page, 'Fly track Y').click();
  await captureScreen(page, 'tracks-editor-level-moved');
  await enterValue(page, 'plan-editor-altitude', 'FL370');
  await captureScreen(page, 'tracks-editor-conflict');
  await getButton(page, 'Cruise at FL360').click();
  await savePlan(page);
  await scrollToTop(page.getByTestId('plan-summary-oceanic'));
  await captureScreen(page, 'tracks-summary-clearance');

  await restartOffline(page, backend, 20);
  await page.getByTestId('plans-list-card').click();
  await getButton(page, 'Summary').click();
  await captureScreen(page, 'tracks-summary-expired');
  await getButton(page, 'Re-plan on current tracks').click();
  await expect(getTrackCard(page, 'off-track')).toBeVisible();
  await captureScreen(page, 'tracks-ranked-unavailable');
});

test('Pacific flight', async ({ page }) => {
  await startOceanicPlan(page, 'KLAX', 'RJAA', 'B789');
  await compareTracks(page);
  await captureScreen(page, 'tracks-ranked-pacific');
  await getChip(page, 'North Atlantic').click();
  await captureScreen(page, 'tracks-ranked-other-ocean');
});

test('hours without an open track', async ({ page, backend }) => {
  await setTrackSchedule(backend, 'daily');
  await startOceanicPlan(page, 'KJFK', 'EGLL');
  await generateRoute(page);
  await captureScreen(page, 'tracks-editor-off-track');
  await compareTracks(page);
  await captureScreen(page, 'tracks-ranked-upcoming');
});

test('tracks for an incomplete plan', async ({ page }) => {
  await getButton(page, 'New plan').click();
  await getChip(page, 'Oceanic track').click();
  await page.getByTestId('plan-editor-track').click();
  await expect(getTrackCard(page, 'A')).toBeVisible();
  await captureScreen(page, 'tracks-unranked');
});

test('day without tracks', async ({ page }) => {
  await page.route('**/tracks', async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await openTab(page, 'Tracks');
  await expect(page.getByText('No tracks published')).toBeVisible();
  await captureScreen(page, 'tracks-none-published');
});
