import { z } from 'zod';

export const DEFAULT_BRIDGE_PORT = 8790;
export const EXAMPLE_BRIDGE_HOST = '192.168.1.20';

export interface NetworkAddress {
  /** A host name or an IP address; IPv6 without brackets. */
  host: string;
  port: number;
}

const ADDRESS_PATTERN =
  /^(?:(?<scheme>[a-z]+):\/\/)?(?:\[(?<ipv6>.+)\]|(?<name>[^\s:/]+))(?:\s*:\s*(?<port>\d+))?\/?$/;
/** Excludes text of only digits and dots, which is a mistyped IPv4 address. */
const HOST_NAME_PATTERN = /^(?![\d.]+$)(?:[\w-]{1,63}\.)*[\w-]{1,63}\.?$/;
const MAX_HOST_NAME_LENGTH = 253;
/** An address copied from a browser that showed the bridge's status page starts with http. */
const SCHEMES = ['ws', 'http'];

export const portSchema = z.coerce.number().int().min(1).max(65_535);

const hostSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.string().max(MAX_HOST_NAME_LENGTH).regex(HOST_NAME_PATTERN),
]);

/** Parses a typed or pasted `host`, `host:port` or `ws://host:port`. Its messages are for the pilot. */
export function createAddressSchema(defaultPort: number): z.ZodType<NetworkAddress, string> {
  return z
    .string()
    .trim()
    .toLowerCase()
    .transform((text) => {
      const { scheme = 'ws', ipv6, name, port } = ADDRESS_PATTERN.exec(text)?.groups ?? {};
      return { scheme, host: ipv6 ?? name ?? '', port: Number(port ?? defaultPort) };
    })
    .refine(
      ({ host }) => hostSchema.safeParse(host).success,
      `Enter an address such as ${EXAMPLE_BRIDGE_HOST}:${defaultPort}`,
    )
    .refine(
      ({ scheme }) => SCHEMES.includes(scheme),
      'Start the address with ws://, or leave that part out',
    )
    .refine(
      ({ port }) => portSchema.safeParse(port).success,
      'The port must be between 1 and 65535',
    )
    .transform(({ host, port }) => ({ host, port }));
}

export const bridgeAddressSchema = createAddressSchema(DEFAULT_BRIDGE_PORT);

/** "192.168.1.20:8790" or "[fd00::20]:8790" */
export function formatAddress({ host, port }: NetworkAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
