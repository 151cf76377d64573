import type { Page } from '@playwright/test';
import { formatAddress, formatSampleLine, type AircraftState } from '@thirty-west/core/simulator';

import { startStandInBridge } from '../../dev/simulators/standInBridge.ts';
import { expect, getButton, openTab, test as browserTest } from './browserTest.ts';
import { getTextbox } from './planning.ts';

export const SAMPLE_TIMEOUT_MS = 10_000;
export const RETRY_INTERVAL_MS = 5000;
const STREAM_INTERVAL_MS = 500;

/** A stand-in bridge that repeats a state, so that a slow test never sees a timeout by accident. */
async function startTestBridge() {
  let bridge = await startStandInBridge();
  const { address } = bridge;
  let streamedState: AircraftState | null = null;
  const timer = setInterval(() => {
    if (streamedState) bridge?.sendState(streamedState);
  }, STREAM_INTERVAL_MS);

  async function stopServer() {
    await bridge?.stop();
    bridge = null;
  }

  return {
    addressText: formatAddress(address),
    sendFrame: (frame: string) => bridge.sendFrame(frame),
    streamState(state: AircraftState) {
      streamedState = state;
      bridge?.sendState(state);
    },
    /** Sends `states` in one frame, then streams the last. */
    replayStates(states: AircraftState[]) {
      bridge.sendFrame(
        states.map((state) => formatSampleLine({ ...state, ts: new Date() })).join(''),
      );
      streamedState = states.at(-1);
    },
    stopStream() {
      streamedState = null;
    },
    stopServer,
    async restartServer() {
      bridge = await startStandInBridge(address.port);
    },
    async dispose() {
      clearInterval(timer);
      await stopServer();
    },
  };
}

type TestBridge = Awaited<ReturnType<typeof startTestBridge>>;

export const test = browserTest.extend<{ bridge: TestBridge }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  bridge: async ({}, runTest) => {
    const bridge = await startTestBridge();
    await runTest(bridge);
    await bridge.dispose();
  },
});

export function getConnectionState(page: Page) {
  return page.getByTestId('simulator-connection-state');
}

export async function submitAddress(page: Page, addressText: string) {
  await getTextbox(page, 'Bridge address').fill(addressText);
  await getButton(page, 'Connect').click();
}

/** From any tab to the Simulator tab in its connected state. */
export async function connectSimulator(page: Page, bridge: TestBridge, state: AircraftState) {
  bridge.streamState(state);
  await openTab(page, 'Simulator');
  await submitAddress(page, bridge.addressText);
  await expect(getConnectionState(page)).toHaveText('Connected');
}

/** Needs `page.clock`. Repeats the timeout, because a sample in transit restarts it. */
export async function advanceUntilLost(page: Page) {
  await expect
    .poll(async () => {
      await page.clock.fastForward(SAMPLE_TIMEOUT_MS);
      return getConnectionState(page).textContent();
    })
    .toBe('Lost');
}
