import { getButton, openApp, openTab, setStorageFull, test } from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';

test('settings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await getButton(page, /^5%/).click();
  await page.getByRole('textbox').fill('80');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'settings-invalid-amount');
  await getButton(page, 'Close').click();

  await setStorageFull(page, true);
  await getButton(page, 'Increase reserve').click();
  await getButton(page, /^Data sources/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-save-failed');

  await getButton(page, /^Data sources/).click();
  await captureScreen(page, 'settings-data-sources');
});
