import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createHttpClient } from './httpClient.ts';

async function startExchange(handleRequest, timeoutMs = 10_000) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createHttpClient({ userAgent: 'Test/1', timeoutMs });
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { client, server, result: client.request({ url, maxBytes: 1_000 }) };
}

describe('createHttpClient', () => {
  it('sends its user agent', async () => {
    const { result } = await startExchange((request, response) =>
      response.end(request.headers['user-agent']),
    );
    expect((await result).body.toString()).toBe('Test/1');
  });

  it('rejects with the status of a refusal', async () => {
    const { result } = await startExchange((_request, response) =>
      response.writeHead(403).end('Forbidden'),
    );
    await expect(result).rejects.toMatchObject({ name: 'UpstreamError', status: 403 });
  });

  it('applies maxBytes to the decompressed body', async () => {
    const { result } = await startExchange((_request, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(100_000))),
    );
    await expect(result).rejects.toHaveProperty('cause.message', 'The body exceeds 1000 bytes');
  });

  it('times out on a body that never ends', async () => {
    const { result } = await startExchange((_request, response) => response.write('['), 100);
    await expect(result).rejects.toHaveProperty('cause.name', 'TimeoutError');
  });

  it('aborts a pending request when closed', async () => {
    const { client, server, result } = await startExchange(() => {});
    await once(server, 'request');
    void client.close();
    await expect(result).rejects.toHaveProperty('cause.cause.code', 'UND_ERR_DESTROYED');
  });
});
