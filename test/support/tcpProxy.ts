import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to the host and port of `targetUrl`, and can simulate an outage. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer((socket) => {
    if (!isReachable) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    setReachable(value: boolean) {
      isReachable = value;
      if (!value) sockets.forEach((socket) => socket.destroy());
    },
    stop: () => void server.close(),
  };
}
