import { expect, getButton, openTab, setStorageFull } from '../support/browserTest.ts';
import {
  EVENT_MESSAGE,
  getTrackCard,
  pasteMessage,
  restartOffline,
  test,
} from '../support/oceanic.ts';
import { getTextbox } from '../support/planning.ts';

test('offline, tracks are unavailable without a cache and shown with one', async ({
  page,
  backend,
}) => {
  await page.route('**/tracks', (route) => route.abort());
  await openTab(page, 'Tracks');
  await expect(page.getByText('Tracks unavailable')).toBeVisible();

  await page.unroute('**/tracks');
  await openTab(page, 'Plans');
  await openTab(page, 'Tracks');
  await expect(getTrackCard(page, 'V')).toContainText('Active');

  await restartOffline(page, backend, 3);
  await openTab(page, 'Tracks');
  await expect(page.getByText('Showing the tracks saved 3 h ago')).toBeVisible();
  await expect(getTrackCard(page, 'V')).toContainText('ELSIR 50/50 52/40 54/30 55/20 RESNO NETKI');
});

test('a pasted track is marked, completed with a typed position, and removed', async ({ page }) => {
  await openTab(page, 'Tracks');

  await test.step('a failed write keeps the text', async () => {
    await setStorageFull(page, true);
    await pasteMessage(page, EVENT_MESSAGE);
    await expect(page.getByText('Couldn’t save the tracks')).toBeVisible();
    await setStorageFull(page, false);
    await getButton(page, 'Add tracks').click();
  });
  await expect(page.getByText('NAT R has fewer than two points.')).toBeVisible();
  await expect(getTrackCard(page, 'Q')).toContainText('Pasted');

  await test.step('only a position near the track places the unknown fix', async () => {
    await getTrackCard(page, 'Q').click();
    await getTextbox(page, 'Position of QQQQQ').fill('51, 53');
    await getButton(page, 'Place QQQQQ').click();
    await expect(page.getByText('is far off this track')).toBeVisible();
    await expect(getButton(page, 'Plan a flight on track Q')).toBeDisabled();
    await getTextbox(page, 'Position of QQQQQ').fill('51, -53');
    await getButton(page, 'Place QQQQQ').click();
    await expect(getButton(page, 'Plan a flight on track Q')).toBeEnabled();
  });

  await page.getByTestId('track-details').getByRole('button', { name: 'Remove pasted' }).click();
  await expect(getTrackCard(page, 'Q')).toBeHidden();
});
