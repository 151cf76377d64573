import { createBridge, type Bridge } from '@thirty-west/bridge/createBridge';
import { createSimulators } from '@thirty-west/bridge/simulators/createSimulators';
import { createXPlane } from '@thirty-west/bridge/simulators/xPlane';
import { systemClock } from '@thirty-west/core/time';

import { playSampleFlight } from './sampleFlight.ts';
import { LOOPBACK_HOST } from './standInSimulator.ts';
import { startStandInXPlane } from './standInXPlane.ts';

interface DevBridgeOptions {
  port: number;
  /** Reads this computer's simulators in place of the sample flight. */
  isLive: boolean;
  log: (message: string) => void;
}

/** The real bridge on loopback, without mDNS. */
export async function startDevBridge({ port, isLive, log }: DevBridgeOptions): Promise<Bridge> {
  const options = { address: { host: LOOPBACK_HOST, port }, clock: systemClock, log };
  if (isLive) return createBridge(createSimulators({}), options);

  const xPlane = await startStandInXPlane();
  const stopFlight = await playSampleFlight(xPlane.sendState);
  async function stopSimulator(): Promise<void> {
    stopFlight();
    await xPlane.stop();
  }

  try {
    const bridge = await createBridge([createXPlane({ address: xPlane.address })], options);
    return { address: bridge.address, stop: () => bridge.stop().then(stopSimulator) };
  } catch (error) {
    await stopSimulator();
    throw error;
  }
}
