import { z } from 'zod';

export const DEFAULT_BRIDGE_PORT = 8790;
export const EXAMPLE_BRIDGE_ADDRESS = `192.168.1.20:${DEFAULT_BRIDGE_PORT}`;

export interface NetworkAddress {
  /** A host name or an IP address; IPv6 without brackets. */
  host: string;
  port: number;
}

const ADDRESS_PATTERN =
  /^(?:(?<scheme>[a-z]+):\/\/)?(?:\[(?<ipv6>.+)\]|(?<name>[^\s:/]+))(?:\s*:\s*(?<port>\d+))?\/?$/;
/** Excludes text of only digits and dots, which is a mistyped IPv4 address. */
const HOST_NAME_PATTERN = /^(?![\d.]+$)(?:[\w-]{1,63}\.)*[\w-]{1,63}\.?$/;
const MAX_ADDRESS_LENGTH = 270;

const FORMAT_MESSAGE = `Enter an address such as ${EXAMPLE_BRIDGE_ADDRESS}`;
const PORT_MESSAGE = 'The port must be between 1 and 65535';

export const portSchema = z.coerce
  .number<string>(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(1, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE);

const hostSchema = z.union([z.ipv4(), z.ipv6(), z.string().regex(HOST_NAME_PATTERN)]);

const addressPartsSchema = z.object({
  host: z.string().refine((host) => hostSchema.safeParse(host).success, FORMAT_MESSAGE),
  scheme: z.string().regex(/^(ws|http)$/, 'Start the address with ws://, or leave that part out'),
  port: portSchema,
});

/** Parses a typed or pasted `host`, `host:port` or `ws://host:port`. Its messages are for the pilot. */
export function createAddressSchema(defaultPort: number): z.ZodType<NetworkAddress, string> {
  return z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_ADDRESS_LENGTH, FORMAT_MESSAGE)
    .transform((text) => {
      const { scheme = 'ws', ipv6, name, port } = ADDRESS_PATTERN.exec(text)?.groups ?? {};
      return { scheme, host: ipv6 ?? name ?? '', port: port ?? String(defaultPort) };
    })
    .pipe(addressPartsSchema)
    .transform(({ host, port }) => ({ host, port }));
}

export const bridgeAddressSchema = createAddressSchema(DEFAULT_BRIDGE_PORT);

/** "192.168.1.20:8790" or "[fd00::20]:8790" */
export function formatAddress({ host, port }: NetworkAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
