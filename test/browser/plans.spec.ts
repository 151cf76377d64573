import { expect, getButton, openApp, test } from '../support/browserTest.ts';
import { dragBy } from '../support/drag.ts';
import {
  createPlan,
  generateRoute,
  getWaypointIdents,
  LONDON_TO_PARIS,
  savePlan,
  startPlan,
} from '../support/planning.ts';
import { createFlightPlan } from '../support/planFixtures.ts';
import { insertStoredPlans } from '../support/storedPlans.ts';

test('acceptance check 1: a generated plan shows its route, and is listed after saving and a reload', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('No flight plans yet')).toBeVisible();
  await startPlan(page, { ...LONDON_TO_PARIS, aircraftId: 'C25C' });
  await generateRoute(page);
  const idents = await getWaypointIdents(page).allTextContents();
  expect(idents.join(' ')).toMatch(/^EGLL( \w+){2,} LFPG$/);

  await savePlan(page);
  await getButton(page, 'Back').click();
  const card = page.getByTestId('plans-list-card');
  await expect(card).toHaveText(/EGLL.*LFPG.*Cessna Citation CJ4 · \d{3} nm/);

  await page.reload();
  await card.click();
  await expect(getWaypointIdents(page)).toHaveText(idents);
});

for (const pointer of ['touch', 'mouse'] as const) {
  test(`acceptance check 11: swiping the only plan by ${pointer} and confirming empties the list`, async ({
    page,
  }) => {
    await openApp(page);
    await createPlan(page, LONDON_TO_PARIS);
    await getButton(page, 'Back').click();

    await dragBy(page.getByTestId('plans-list-card'), { x: -140 }, pointer);
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete plan').click();

    await expect(page.getByText('No flight plans yet')).toBeVisible();
  });
}

test('an unreadable plan is listed and hides no other', async ({ page }) => {
  await openApp(page);
  await insertStoredPlans(page, [createFlightPlan(), { id: 'damaged', updatedAt: '2030' }]);
  await page.reload();
  await expect(page.getByTestId('plans-list-card')).toHaveText([
    /This plan can’t be read/,
    /AAAA.*BBBB/,
  ]);
});
