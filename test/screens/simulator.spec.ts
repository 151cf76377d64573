import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, getButton, openApp, openTab, setStorageFull } from '../support/browserTest.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { getChip } from '../support/planning.ts';
import { advanceUntilLost, getConnectionState, submitAddress, test } from '../support/simulator.ts';

const CRUISE_STATE = { lat: 52.4, lon: -7, altFt: 35_000, hdgDeg: 104, gsKt: 541 };

test('simulator: no bridge', async ({ page, bridge }) => {
  await bridge.stopServer();
  await openApp(page);
  await openTab(page, 'Simulator');
  await captureScreen(page, 'simulator-searching');

  await getChip(page, 'X-Plane').click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'simulator-setup');

  await submitAddress(page, '192.168.1');
  await captureScreen(page, 'simulator-invalid-address');

  await setStorageFull(page, true);
  await submitAddress(page, bridge.addressText);
  await expect(page.getByTestId('simulator-refusal-help')).toBeVisible();
  await captureScreen(page, 'simulator-refused');
});

test('simulator: connecting', async ({ page }) => {
  const silentServer = createServer().listen(0, '127.0.0.1').unref();
  await once(silentServer, 'listening');
  await openApp(page, { discovery: `127.0.0.1:${silentServer.address().port}` });
  await openTab(page, 'Simulator');
  await page.getByTestId('simulator-bridge-row').click();
  await captureScreen(page, 'simulator-connecting');
  silentServer.close();
});

test('simulator: connected and lost', async ({ page, bridge }) => {
  await page.clock.install();
  bridge.streamState(CRUISE_STATE);
  await openApp(page, { discovery: bridge.addressText });
  await openTab(page, 'Simulator');
  await captureScreen(page, 'simulator-found');

  await getButton(page, /^This computer/).click();
  await expect(getConnectionState(page)).toHaveText('Connected');
  await captureScreen(page, 'simulator-connected');

  bridge.stopStream();
  await advanceUntilLost(page);
  await captureScreen(page, 'simulator-lost-flight');

  await bridge.stopServer();
  await captureScreen(page, 'simulator-lost-bridge');
});

for (const [discovery, name] of [
  ['permissionDenied', 'simulator-permission-denied'],
  ['unavailable', 'simulator-search-unavailable'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, { discovery });
    await openTab(page, 'Simulator');
    await captureScreen(page, name);
  });
}
