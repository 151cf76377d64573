import { once } from 'node:events';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';

import {
  createBroadcastServer,
  HEARTBEAT_INTERVAL_MS,
  MAX_CLIENT_COUNT,
  MAX_MESSAGE_BYTES,
} from './broadcastServer.ts';

let server;
let port;

beforeEach(async () => {
  server = createBroadcastServer(() => null);
  port = await server.listen({ host: '127.0.0.1', port: 0 });
});

afterEach(async () => {
  await server.close();
  vi.useRealTimers();
});

async function connectClient(options = {}) {
  const client = new WebSocket(`ws://127.0.0.1:${port}`, options);
  await once(client, 'open');
  return client;
}

function connectMaxClients() {
  return Promise.all(Array.from({ length: MAX_CLIENT_COUNT }, () => connectClient()));
}

async function readMessage(client) {
  const [message] = await once(client, 'message');
  return String(message);
}

/** Resolves when the server has processed everything that `client` sent. */
async function waitForRoundTrip(client) {
  client.ping();
  await once(client, 'pong');
}

it('sends a message to every client', async () => {
  const clients = await connectMaxClients();
  server.broadcast('sample');
  expect(await Promise.all(clients.map(readMessage))).toEqual(clients.map(() => 'sample'));
});

it('refuses a client over the limit', async () => {
  await connectMaxClients();
  await expect(connectClient()).rejects.toThrow();
});

it('frees the slot of a client that left', async () => {
  const [client] = await connectMaxClients();
  client.close();
  const newClient = await vi.waitFor(() => connectClient(), 10_000);
  expect(newClient.readyState).toBe(WebSocket.OPEN);
});

it('relays nothing that a client sends', async () => {
  const [sender, receiver] = [await connectClient(), await connectClient()];
  const firstMessage = readMessage(receiver);
  sender.send('from a client');
  await waitForRoundTrip(sender);
  server.broadcast('from the server');
  expect(await firstMessage).toBe('from the server');
});

it('disconnects only the client that sends an oversized message', async () => {
  const [sender, receiver] = [await connectClient(), await connectClient()];
  sender.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  await once(sender, 'close');
  server.broadcast('sample');
  expect(await readMessage(receiver)).toBe('sample');
});

it('disconnects a client that stops reading, and queues no more for it', async () => {
  // 64 MB, which is more than the operating system buffers.
  const [messageCount, message] = [1000, 'x'.repeat(64_000)];
  const client = await connectClient();
  const onMessage = vi.fn();
  client.on('message', onMessage).pause();
  for (let index = 0; index < messageCount; index++) server.broadcast(message);
  client.resume();
  await once(client, 'close');
  expect(onMessage.mock.calls.length).toBeLessThan(messageCount);
});

it('disconnects only the client that does not answer a ping', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const silentClient = await connectClient({ autoPong: false });
  const liveClient = await connectClient();

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(liveClient, 'ping');
  await waitForRoundTrip(liveClient);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(silentClient, 'close');

  server.broadcast('sample');
  expect(await readMessage(liveClient)).toBe('sample');
});

it('tells a browser that the bridge is running', async () => {
  const response = await fetch(`http://127.0.0.1:${port}`);
  expect(await response.text()).toMatch(/bridge is running/);
});

it('rejects a port that is in use', async () => {
  const secondServer = createBroadcastServer(() => null);
  await expect(secondServer.listen({ host: '127.0.0.1', port })).rejects.toThrow(/EADDRINUSE/);
});
