import { expect, getButton, openApp, openTab } from '../support/browserTest.ts';
import { getTextbox } from '../support/planning.ts';
import {
  advanceUntilLost,
  connectSimulator,
  getConnectionState,
  RETRY_INTERVAL_MS,
  submitAddress,
  test,
} from '../support/simulator.ts';
import { HEATHROW_LINE, HEATHROW_STATE } from '../support/simulatorFixtures.ts';

test('a bridge found on the network connects with one tap', async ({ page, bridge }) => {
  bridge.streamState(HEATHROW_STATE);
  await openApp(page, { discovery: bridge.addressText });
  await openTab(page, 'Simulator');
  await expect(getConnectionState(page)).toHaveText('Disconnected');

  await getButton(page, /^This computer/).click();

  await expect(getConnectionState(page)).toHaveText('Connected');
  await expect(page.getByTestId('simulator-live-figures')).toContainText(/180 kt.*3,200 ft/);
});

test('a malformed address shows an example', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Simulator');

  await submitAddress(page, 'my computer');

  await expect(page.getByText('Enter an address such as 192.168.1.20:8790')).toBeVisible();
});

test('a refused attempt returns to disconnected with the permission help', async ({
  page,
  bridge,
}) => {
  await bridge.stopServer();
  await openApp(page);
  await openTab(page, 'Simulator');

  await submitAddress(page, bridge.addressText);

  await expect(page.getByTestId('simulator-refusal-help')).toContainText('turn on Local Network');
  await expect(getConnectionState(page)).toHaveText('Disconnected');
});

test('a typed address is remembered after a restart', async ({ page, bridge }) => {
  await openApp(page);
  await openTab(page, 'Simulator');
  await submitAddress(page, ` WS://${bridge.addressText}/ `);
  await expect(getTextbox(page, 'Bridge address')).toHaveValue(bridge.addressText);

  await page.reload();
  await openTab(page, 'Simulator');

  await expect(getTextbox(page, 'Bridge address')).toHaveValue(bridge.addressText);
});

test('invalid lines are skipped on the same connection', async ({ page, bridge }) => {
  const sockets = [];
  page.on('websocket', (socket) => sockets.push(socket));
  await openApp(page);
  await connectSimulator(page, bridge, { ...HEATHROW_STATE, altFt: 1000 });
  bridge.stopStream();

  bridge.sendFrame('<html>');
  bridge.sendFrame(`{"t":"fuel"}\n${HEATHROW_LINE}${HEATHROW_LINE.replace('3200', '9e9')}`);

  await expect(page.getByTestId('simulator-live-figures')).toContainText('3,200 ft');
  expect(sockets.map((socket) => socket.isClosed())).toEqual([false]);
});

test('tracking resumes after the bridge restarts', async ({ page, bridge }) => {
  await page.clock.install();
  await openApp(page);
  await connectSimulator(page, bridge, HEATHROW_STATE);
  await bridge.stopServer();
  await advanceUntilLost(page);
  await expect(page.getByText(/^No answer from the bridge/)).toBeVisible();

  await bridge.restartServer();
  await page.clock.fastForward(RETRY_INTERVAL_MS);

  await expect(getConnectionState(page)).toHaveText('Connected');
});
