import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { generate } from 'selfsigned';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createFeeds } from './feeds.ts';
import { parseSettings } from './settings.ts';

const UNTRUSTED_CODE = 'DEPTH_ZERO_SELF_SIGNED_CERT';

const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test authority' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const directory = mkdtempSync(join(tmpdir(), 'thirty-west-'));
const server = createServer({ cert, key }, (request, response) => {
  if (request.url === '/moved') response.writeHead(307, { Location: '/' });
  response.end('{"group":[]}');
}).listen(0, '127.0.0.1');
await once(server, 'listening');

afterAll(() => {
  server.close();
  rmSync(directory, { recursive: true });
});

/** Points both track feeds at the test's own HTTPS server. */
function createTrackFeeds(authority, path = '/') {
  const url = `https://127.0.0.1:${server.address().port}${path}`;
  const caFile = authority && join(directory, 'authority.pem');
  if (caFile) writeFileSync(caFile, authority);
  const feeds = createFeeds(
    parseSettings({
      DATABASE_URL: 'postgres://127.0.0.1/unused',
      NAT_TRACKS_URL: url,
      PACIFIC_TRACKS_URL: url,
      PACIFIC_TRACKS_CA_FILE: caFile,
    }),
  );
  onTestFinished(feeds.close);
  const [nat, pacific] = feeds.tracks;
  return { nat, pacific };
}

describe('PACIFIC_TRACKS_CA_FILE', () => {
  it('is trusted by the Pacific feed', async () => {
    expect(await createTrackFeeds(cert).pacific.fetchTracks(new Date())).toMatchObject({
      tracks: [],
    });
  });

  it('is not trusted by another feed', async () => {
    await expect(createTrackFeeds(cert).nat.fetchTracks(new Date())).rejects.toHaveProperty(
      'cause.cause.code',
      UNTRUSTED_CODE,
    );
  });

  it('does not extend to the target of a redirect', async () => {
    await expect(
      createTrackFeeds(cert, '/moved').pacific.fetchTracks(new Date()),
    ).rejects.toHaveProperty('cause.cause.message', 'unexpected redirect');
  });

  it('leaves verification on when unset', async () => {
    await expect(createTrackFeeds().pacific.fetchTracks(new Date())).rejects.toHaveProperty(
      'cause.cause.code',
      UNTRUSTED_CODE,
    );
  });

  it('must be in PEM format', () => {
    expect(() => createTrackFeeds('not a certificate')).toThrow('PEM format');
  });
});
