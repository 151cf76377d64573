import type { AircraftState, NetworkAddress } from '@thirty-west/core/simulator';

export const LOOPBACK_HOST = '127.0.0.1';

/** Speaks a simulator's protocol on loopback. Its caller decides when a position is sent. */
export interface StandInSimulator {
  address: NetworkAddress;
  /** True once a client has asked for positions. */
  hasSubscriber(): boolean;
  sendState(state: AircraftState): void;
  stop(): Promise<void>;
}
