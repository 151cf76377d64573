import { createBroadcastServer } from '@thirty-west/bridge/broadcastServer';
import {
  formatSampleLine,
  type AircraftState,
  type NetworkAddress,
} from '@thirty-west/core/simulator';

import { LOOPBACK_HOST } from './standInSimulator.ts';

export interface StandInBridge {
  address: NetworkAddress;
  sendState(state: AircraftState): void;
  /** Sends any text, valid or not, as one frame. */
  sendFrame(frame: string): void;
  stop(): Promise<void>;
}

/** A bridge with no simulator, which sends only what it is told to. Port 0 takes any free port. */
export async function startStandInBridge(port: number = 0): Promise<StandInBridge> {
  const server = createBroadcastServer(() => null);
  return {
    address: { host: LOOPBACK_HOST, port: await server.listen({ host: LOOPBACK_HOST, port }) },
    sendState: (state) => server.broadcast(formatSampleLine({ ...state, ts: new Date() })),
    sendFrame: server.broadcast,
    stop: server.close,
  };
}
