import type { NetworkAddress } from '@thirty-west/core/simulator';

import { createMsfs } from './msfs.ts';
import type { Simulator } from './simulator.ts';
import { createXPlane } from './xPlane.ts';

export const DEFAULT_XPLANE_ADDRESS: NetworkAddress = { host: '127.0.0.1', port: 49_000 };

export interface SimulatorAddresses {
  xplane?: NetworkAddress;
  msfs?: NetworkAddress;
}

/** MSFS runs only on Windows; from another system it is reached by its address. */
export function createSimulators({ xplane, msfs }: SimulatorAddresses): Simulator[] {
  const simulators = [createXPlane({ address: xplane ?? DEFAULT_XPLANE_ADDRESS })];
  if (msfs || process.platform === 'win32') simulators.push(createMsfs({ address: msfs }));
  return simulators;
}
