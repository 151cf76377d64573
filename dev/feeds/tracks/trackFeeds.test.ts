import { parseCoordinateToken } from '@thirty-west/core/geo';
import { OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';
import { parseNatFeed, parsePacificFeed } from '@thirty-west/core/oceanic';
import { describe, expect, it } from 'vitest';

import { createNatFeed } from './natFeed.ts';
import { createPacificFeed } from './pacificFeed.ts';

async function readTracks(time, schedule) {
  const now = new Date(time);
  const args = [{ now: () => now }, () => schedule];
  const nat = await createNatFeed(...args).router.request('/nat.json');
  const pacific = await createPacificFeed(...args).router.request('/query', {
    method: 'POST',
    body: '{"type":"PACIFIC_TRACKS"}',
  });
  const results = [
    parseNatFeed(await nat.text(), now),
    parsePacificFeed(await pacific.text(), now),
  ];
  expect(results.flatMap(({ problems }) => problems)).toEqual([]);
  return results.flatMap(({ tracks }) => tracks);
}

async function listStates(time, schedule) {
  const states = (await readTracks(time, schedule)).map(
    ({ system, direction, validFrom, validTo }) => {
      if (new Date(validTo) < new Date(time)) return `${system} expired`;
      return `${system} ${new Date(validFrom) > new Date(time) ? 'upcoming' : direction}`;
    },
  );
  return [...new Set(states)].sort();
}

describe('the stand-in track feeds', () => {
  it.each(['2026-12-31T23:59Z', '2027-01-01T00:00Z', '2027-02-28T09:30Z', '2027-06-15T20:59Z'])(
    'have valid, upcoming and expired tracks in both oceans at %s',
    async (time) => {
      expect(await listStates(time, 'continuous')).toEqual(
        ['NAT', 'PACOTS'].flatMap((system) =>
          ['EAST', 'WEST', 'expired', 'upcoming'].map((state) => `${system} ${state}`),
        ),
      );
    },
  );

  it.each([
    ['2027-01-08T03:00Z', ['NAT EAST', 'NAT upcoming']],
    ['2027-01-08T09:00Z', ['NAT expired', 'NAT upcoming']],
    ['2027-01-08T15:00Z', ['NAT WEST', 'NAT upcoming']],
    ['2027-01-08T21:00Z', ['NAT upcoming']],
  ])('keep the real Atlantic windows at %s on the daily schedule', async (time, expected) => {
    expect((await listStates(time, 'daily')).filter((state) => state.startsWith('NAT'))).toEqual(
      expected,
    );
  });

  it('use only coordinates and bundled gateways', async () => {
    const gatewayIdents = new Set(OCEANIC_GATEWAYS.map(({ ident }) => ident));
    const fixes = (await readTracks('2027-01-08T12:00Z', 'continuous')).flatMap(
      (track) => track.fixes,
    );
    expect(fixes.filter((fix) => !gatewayIdents.has(fix) && !parseCoordinateToken(fix))).toEqual(
      [],
    );
  });
});
