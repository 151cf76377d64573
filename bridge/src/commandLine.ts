import {
  createAddressSchema,
  DEFAULT_BRIDGE_PORT,
  formatAddress,
  portSchema,
} from '@thirty-west/core/simulator';
import { Command, InvalidArgumentError } from 'commander';
import { z, type ZodType } from 'zod';

import { ALL_INTERFACES_HOST } from './localHosts.ts';
import { DEFAULT_XPLANE_ADDRESS, type SimulatorAddresses } from './simulators/createSimulators.ts';

/** The IPv4 port in the SimConnect.xml that MSFS installs. */
const DEFAULT_SIMCONNECT_PORT = 500;

export interface CommandLineOptions extends SimulatorAddresses {
  host: string;
  port: number;
  announce: boolean;
}

function createArgumentParser<Value>(
  schema: ZodType<Value>,
  expected: string,
): (text: string) => Value {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}

export function createCommand(): Command {
  return new Command('npm run bridge --')
    .description(
      'Sends your aircraft’s position from Microsoft Flight Simulator or X-Plane to the Thirty West app. Run it on the simulator’s computer.',
    )
    .option(
      '--port <port>',
      'port for the app to connect to',
      createArgumentParser(portSchema, 'a number from 1 to 65535'),
      DEFAULT_BRIDGE_PORT,
    )
    .option(
      '--host <ip>',
      'listen only on this IPv4 address',
      createArgumentParser(z.ipv4(), 'an IPv4 address'),
      ALL_INTERFACES_HOST,
    )
    .option(
      '--xplane <host[:port]>',
      `X-Plane’s UDP address (default: ${formatAddress(DEFAULT_XPLANE_ADDRESS)})`,
      createArgumentParser(createAddressSchema(DEFAULT_XPLANE_ADDRESS.port), 'host or host:port'),
    )
    .option(
      '--msfs <host[:port]>',
      'SimConnect’s TCP address (default: found on this computer)',
      createArgumentParser(createAddressSchema(DEFAULT_SIMCONNECT_PORT), 'host or host:port'),
    )
    .option('--no-announce', 'do not announce the bridge on the local network');
}
