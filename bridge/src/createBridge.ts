import { formatSampleLine, type NetworkAddress } from '@thirty-west/core/simulator';
import type { Clock } from '@thirty-west/core/time';

import { createBroadcastServer } from './broadcastServer.ts';
import { createSampleStream } from './sampleStream.ts';
import type { Simulator } from './simulators/simulator.ts';

/** Makes the bridge discoverable, and returns the function that withdraws the announcement. */
export type AnnounceBridge = (
  address: NetworkAddress,
  onError: (error: Error) => void,
) => () => Promise<void>;

interface BridgeOptions {
  /** Port 0 takes any free port. */
  address: NetworkAddress;
  clock: Clock;
  log: (message: string) => void;
  announce?: AnnounceBridge;
}

export interface Bridge {
  address: NetworkAddress;
  stop(): Promise<void>;
}

/** Streams the flight of whichever simulator runs. Rejects if `address` cannot be listened on. */
export async function createBridge(
  simulators: readonly Simulator[],
  { address: requestedAddress, clock, log, announce }: BridgeOptions,
): Promise<Bridge> {
  const server = createBroadcastServer(() => {
    const sample = stream.getCurrentSample();
    return sample && formatSampleLine(sample);
  });
  const address = { ...requestedAddress, port: await server.listen(requestedAddress) };
  const stream = createSampleStream(clock, (sample) => server.broadcast(formatSampleLine(sample)));

  const stopFunctions = simulators.map(({ name, watch }) =>
    watch({
      onConnect: () => log(`Connected to ${name}.`),
      onState: (state) => stream.addState(name, state),
      onDisconnect() {
        stream.removeSource(name);
        log(`Disconnected from ${name}.`);
      },
      onError: ({ message }) => log(`${name}: ${message}`),
    }),
  );
  const withdrawAnnouncement = announce?.(address, ({ message }) =>
    log(`The app won’t list this bridge, so type its address. (${message})`),
  );

  return {
    address,
    async stop() {
      for (const stopWatching of stopFunctions) stopWatching();
      stream.stop();
      await Promise.all([server.close(), withdrawAnnouncement?.()]);
    },
  };
}
