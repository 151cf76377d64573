import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { NetworkAddress } from '@thirty-west/core/simulator';
import { WebSocketServer, type WebSocket } from 'ws';

export const MAX_CLIENT_COUNT = 16;
/** Unsent data above this, about ten minutes of samples, disconnects a client. */
const MAX_BUFFERED_BYTES = 64 * 1024;
/** Messages from clients are discarded, and a larger one closes the connection. */
export const MAX_MESSAGE_BYTES = 1024;
/** A phone that left the network never closes its connection, and would keep its slot. */
export const HEARTBEAT_INTERVAL_MS = 15_000;
const HANDSHAKE_TIMEOUT_MS = 5000;

/** Lets the pilot test the firewall from the phone's browser. */
const STATUS_PAGE = 'The Thirty West bridge is running. Enter this address in the Simulator tab.\n';

export interface BroadcastServer {
  /** Resolves to the port in use; port 0 takes any free one. */
  listen(address: NetworkAddress): Promise<number>;
  broadcast(message: string): void;
  close(): Promise<void>;
}

function terminateIfStalled(client: WebSocket): void {
  if (client.bufferedAmount > MAX_BUFFERED_BYTES) client.terminate();
}

function startHeartbeat(client: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return client.terminate();
    isPongPending = true;
    client.ping();
  }, HEARTBEAT_INTERVAL_MS);
  client.on('pong', () => (isPongPending = false));
  client.on('close', () => clearInterval(timer));
}

/** A WebSocket server that only sends. A new client first receives `getInitialMessage()`, if any. */
export function createBroadcastServer(getInitialMessage: () => string | null): BroadcastServer {
  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const httpServer = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/plain', Connection: 'close' }).end(STATUS_PAGE);
  });
  httpServer.maxConnections = MAX_CLIENT_COUNT;
  httpServer.timeout = HANDSHAKE_TIMEOUT_MS;

  function addClient(client: WebSocket): void {
    client.on('error', () => client.terminate());
    // Each ping queues a pong.
    client.on('ping', () => terminateIfStalled(client));
    startHeartbeat(client);
    const message = getInitialMessage();
    if (message) client.send(message);
  }
  httpServer.on('upgrade', (request, socket, head) =>
    webSocketServer.handleUpgrade(request, socket, head, addClient),
  );

  return {
    async listen({ host, port }) {
      await once(httpServer.listen(port, host), 'listening');
      return (httpServer.address() as AddressInfo).port;
    },
    broadcast(message) {
      for (const client of webSocketServer.clients) {
        client.send(message);
        terminateIfStalled(client);
      }
    },
    async close() {
      for (const client of webSocketServer.clients) client.terminate();
      httpServer.closeAllConnections();
      await once(httpServer.close(), 'close');
    },
  };
}
