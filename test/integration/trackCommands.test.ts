import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { answerPlanRequest } from '../../dev/commands/answerPlanRequest.ts';
import { createNodeRouteFinder } from '../../dev/node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { resolveTrackFixturePath, TRACK_FIXTURE_TIME } from '../support/trackFixtures.ts';

const NAT_PATH = resolveTrackFixturePath('nat');

describe('the tracks command', () => {
  const runTracks = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'dev/commands/tracks.ts', ...args], {
      encoding: 'utf8',
    });

  it('prints the resolved tracks as JSON', () => {
    const tracks = JSON.parse(
      runTracks(NAT_PATH, '--now', TRACK_FIXTURE_TIME.toISOString()).stdout,
    );
    expect(tracks.map(({ id }) => id)).toEqual(['A', 'B', 'C', 'Y', 'Z']);
    expect(tracks[3].points[0]).toMatchObject({ ident: 'ELSIR', lat: 49.5, lon: -52 });
  });

  it('rejects a malformed time', () => {
    expect(runTracks(NAT_PATH, '--now', 'tonight')).toMatchObject({
      status: 2,
      stderr: '--now must be an ISO 8601 time, got "tonight"\n',
    });
  });
});

describe('the plan command with a track', () => {
  const navDatabase = openNavDatabase();
  const services = { navDatabase, routeFinder: createNodeRouteFinder(navDatabase) };
  const REQUEST = {
    dep: 'KJFK',
    dest: 'EGLL',
    aircraft: 'B77W',
    trackFile: NAT_PATH,
    track: 'y',
    now: '2026-12-31T23:00:00Z',
  };
  const requestPlan = (changes) =>
    answerPlanRequest(JSON.stringify({ ...REQUEST, ...changes }), services);

  it('routes over the track at one of its levels', async () => {
    expect(await requestPlan({})).toMatchObject({
      cruiseFt: 34_000,
      routeText: expect.stringContaining('ELSIR/M084F340 NATY SOVED/N0484F340'),
    });
  });

  it('flags an active track that ends before the crossing', async () => {
    expect((await requestPlan({ now: '2027-01-01T07:00:00Z' })).note).toContain(
      'after NAT Y ends at 08:00Z',
    );
  });

  it.each([
    [{ now: '2027-01-01T09:00:00Z' }, 'NAT Y expired at 08:00Z.'],
    [{ now: '2026-12-31T15:00:00Z' }, /before NAT Y opens at 01:00Z\. Depart at 2026-12-31T21:/],
    [{ now: '2026-12-31T15:00:00Z', track: 'A' }, 'NAT A is westbound'],
    [{ track: 'Q' }, 'trackFile has no track "Q"'],
    [{ trackFile: undefined }, 'track requires trackFile'],
  ])('refuses %j', async (changes, message) => {
    await expect(requestPlan(changes)).rejects.toThrow(message);
  });
});
