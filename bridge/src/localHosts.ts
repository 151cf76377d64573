import { networkInterfaces } from 'node:os';

export const ALL_INTERFACES_HOST = '0.0.0.0';

/** The IP addresses at which another device reaches a server that listens on `listenHost`. */
export function listLocalHosts(listenHost: string): string[] {
  if (listenHost !== ALL_INTERFACES_HOST) return [listenHost];
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}
