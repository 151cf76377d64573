import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';

import { createBridge } from '@thirty-west/bridge/createBridge';
import { createMsfs } from '@thirty-west/bridge/simulators/msfs';
import { createXPlane } from '@thirty-west/bridge/simulators/xPlane';
import { formatAddress, parseSampleFrame } from '@thirty-west/core/simulator';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { SIMCONNECT_PROTOCOLS, startStandInMsfs } from '../../dev/simulators/standInMsfs.ts';
import { startStandInXPlane } from '../../dev/simulators/standInXPlane.ts';
import { startDevBridge } from '../../dev/simulators/startDevBridge.ts';
import { HEATHROW_LINE, HEATHROW_STATE, SAMPLE_TIME } from '../support/simulatorFixtures.ts';

const RETRY_MS = 50;
const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };
const SYDNEY_STATE = { lat: -33.946111, lon: 151.177222, altFt: 37_000, hdgDeg: 155, gsKt: 495 };

const SIMULATORS = {
  'X-Plane': {
    startStandIn: startStandInXPlane,
    createSimulator: (address) => createXPlane({ address, silenceTimeoutMs: RETRY_MS }),
  },
  'MSFS 2020': {
    startStandIn: startStandInMsfs,
    createSimulator: (address) => createMsfs({ address, retryIntervalMs: RETRY_MS }),
  },
  'MSFS 2024': {
    startStandIn: (port) => startStandInMsfs(port, SIMCONNECT_PROTOCOLS.msfs2024),
    createSimulator: (address) => createMsfs({ address, retryIntervalMs: RETRY_MS }),
  },
};

function createBridgeOptions() {
  return {
    address: { host: '127.0.0.1', port: 0 },
    clock: { now: () => SAMPLE_TIME },
    log: vi.fn(),
  };
}

async function startBridge(simulator) {
  const options = createBridgeOptions();
  const bridge = await createBridge([simulator], options);
  onTestFinished(bridge.stop);
  return { address: bridge.address, log: options.log };
}

async function connectClient({ address }) {
  const socket = new WebSocket(`ws://${formatAddress(address)}`);
  const messages = on(socket, 'message');
  await once(socket, 'open');
  return { readLine: async () => String((await messages.next()).value[0]) };
}

async function sendWhenSubscribed(standIn, state) {
  await vi.waitUntil(standIn.hasSubscriber, WAIT_OPTIONS);
  standIn.sendState(state);
}

describe.each(Object.entries(SIMULATORS))('%s', (_name, { startStandIn, createSimulator }) => {
  it('reaches a client in degrees, feet and knots', async () => {
    const standIn = await startStandIn(0);
    onTestFinished(standIn.stop);
    const client = await connectClient(await startBridge(createSimulator(standIn.address)));

    await sendWhenSubscribed(standIn, HEATHROW_STATE);

    expect(await client.readLine()).toBe(HEATHROW_LINE);
  });

  it('is found when it starts after the bridge', async () => {
    const { address, stop } = await startStandIn(0);
    await stop();
    const client = await connectClient(await startBridge(createSimulator(address)));

    const standIn = await startStandIn(address.port);
    onTestFinished(standIn.stop);
    await sendWhenSubscribed(standIn, HEATHROW_STATE);

    expect(await client.readLine()).toBe(HEATHROW_LINE);
  });

  it('reaches the same client again after a restart', async () => {
    const standIn = await startStandIn(0);
    const bridge = await startBridge(createSimulator(standIn.address));
    const client = await connectClient(bridge);
    await sendWhenSubscribed(standIn, HEATHROW_STATE);
    await client.readLine();

    await standIn.stop();
    await vi.waitFor(
      () => expect(bridge.log).toHaveBeenLastCalledWith(expect.stringMatching(/^Disconnected/)),
      WAIT_OPTIONS,
    );
    const restartedStandIn = await startStandIn(standIn.address.port);
    onTestFinished(restartedStandIn.stop);
    await sendWhenSubscribed(restartedStandIn, SYDNEY_STATE);

    expect(parseSampleFrame(await client.readLine())).toEqual([
      { ...SYDNEY_STATE, ts: SAMPLE_TIME },
    ]);
  });
});

it('skips X-Plane packets that are truncated or of another type', async () => {
  // Written from X-Plane's documented offsets, independently of the stand-in.
  const rposPacket = Buffer.alloc(69);
  rposPacket.write('RPOS,');
  rposPacket.writeDoubleLE(-0.45, 5);
  rposPacket.writeDoubleLE(51.47, 13);
  rposPacket.writeDoubleLE(975.36, 21);
  rposPacket.writeFloatLE(-89, 37);
  rposPacket.writeFloatLE(-92.6, 45);
  const xPlane = createSocket('udp4').bind(0, '127.0.0.1');
  onTestFinished(() => void xPlane.close());
  await once(xPlane, 'listening');
  const address = { host: '127.0.0.1', port: xPlane.address().port };
  const client = await connectClient(
    await startBridge(SIMULATORS['X-Plane'].createSimulator(address)),
  );

  const [, sender] = await once(xPlane, 'message');
  for (const packet of [rposPacket.subarray(0, 30), Buffer.alloc(69, 'RREF'), rposPacket]) {
    xPlane.send(packet, sender.port, sender.address);
  }

  expect(await client.readLine()).toBe(HEATHROW_LINE);
});

it('sends the current position to a new client at once', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const watch = vi.fn(() => () => {});
  const bridge = await startBridge({ name: 'Simulator', watch });
  const [listener] = watch.mock.lastCall;
  listener.onState(HEATHROW_STATE);

  const client = await connectClient(bridge);

  expect(await client.readLine()).toBe(HEATHROW_LINE);
});

it('announces its port until it stops', async () => {
  const withdraw = vi.fn();
  const announce = vi.fn(() => withdraw);
  const bridge = await createBridge([], { ...createBridgeOptions(), announce });
  expect(announce).toHaveBeenCalledWith(bridge.address, expect.any(Function));
  expect(withdraw).not.toHaveBeenCalled();

  await bridge.stop();
  expect(withdraw).toHaveBeenCalledOnce();
});

it('has a flight in progress under the development launcher', async () => {
  const bridge = await startDevBridge({ port: 0, isLive: false, log: () => {} });
  onTestFinished(bridge.stop);
  const client = await connectClient(bridge);

  const [sample] = parseSampleFrame(await client.readLine());

  expect(sample.altFt).toBeGreaterThan(10_000);
  expect(sample.gsKt).toBeGreaterThan(250);
});
