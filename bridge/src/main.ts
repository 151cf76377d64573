import { once } from 'node:events';

import { formatAddress, type NetworkAddress } from '@thirty-west/core/simulator';
import { systemClock } from '@thirty-west/core/time';

import { createCommand, type CommandLineOptions } from './commandLine.ts';
import { createBridge } from './createBridge.ts';
import { listLocalHosts } from './localHosts.ts';
import { announceByMdns } from './mdns.ts';
import { createSimulators } from './simulators/createSimulators.ts';

/** Windows raises SIGHUP when the console window is closed. */
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function printInstructions({ host, port }: NetworkAddress): void {
  const localHosts = listLocalHosts(host);
  console.log('The Thirty West bridge is running. Press Ctrl+C to stop it.');
  console.log(
    localHosts.length > 0
      ? 'In the app’s Simulator tab, tap this computer or type its address:'
      : 'This computer is on no network. Connect it to the one that your phone uses.',
  );
  for (const localHost of localHosts) console.log(`  ${formatAddress({ host: localHost, port })}`);
}

const command = createCommand().parse();
const options = command.opts<CommandLineOptions>();

// node-simconnect rejects a promise of its own for an invalid SimConnect.cfg; X-Plane still works.
process.on('unhandledRejection', (reason) => console.error(String(reason)));

const simulators = createSimulators(options);
const bridge = await createBridge(simulators, {
  address: { host: options.host, port: options.port },
  clock: systemClock,
  log: console.log,
  announce: options.announce ? announceByMdns : undefined,
}).catch(({ code, message }: NodeJS.ErrnoException) =>
  command.error(
    code === 'EADDRINUSE'
      ? `Port ${options.port} is in use. Close the other bridge, or choose another port with --port.`
      : `The bridge could not start: ${message}`,
  ),
);

printInstructions(bridge.address);
console.log(`Waiting for ${simulators.map(({ name }) => name).join(' or ')}…`);

await Promise.race(STOP_SIGNALS.map((signal) => once(process, signal)));
await bridge.stop();
