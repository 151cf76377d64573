import { computeDistanceNm, formatIcaoCoordinate } from '@thirty-west/core/geo';
import { OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';
import { addDirectAirway, NO_TRACK_CORRECTIONS, resolveTracks } from '@thirty-west/core/oceanic';
import { describe, expect, it } from 'vitest';

import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { createTrack } from '../support/trackFixtures.ts';

async function resolveFixes(fixes, corrections = {}) {
  const [track] = await resolveTracks([createTrack(fixes)], openNavDatabase(), {
    ...NO_TRACK_CORRECTIONS,
    ...corrections,
  });
  return { ...track, idents: track.points.map(({ ident }) => ident).join(' ') };
}

describe('coordinates', () => {
  it.each([
    ['54/20', '54N020W', 54, -20],
    ['5430/20', '5430N02000W', 54.5, -20],
    ['H5420', '5430N02000W', 54.5, -20],
    ['N7420', '7430N02000W', 74.5, -20],
    ['41N60', '41N160W', 41, -160],
    ['42N180E', '42N180E', 42, 180],
  ])('computes %s', async (token, ident, lat, lon) => {
    const { points } = await resolveFixes(token);
    expect(points).toEqual([{ ident, kind: 'COORDINATE', lat, lon }]);
  });
});

describe('named fixes', () => {
  it('resolves every gateway to its current position', async () => {
    const tracks = OCEANIC_GATEWAYS.map(({ ident, lat, lon }) =>
      createTrack(`${ident} ${formatIcaoCoordinate({ lat: lat - 2, lon })}`),
    );
    const errorsNm = (await resolveTracks(tracks, openNavDatabase())).map(({ points }, index) =>
      computeDistanceNm(points[0], OCEANIC_GATEWAYS[index]),
    );
    expect(Math.max(...errorsNm)).toBeLessThan(1);
  });

  it('resolves ELSIR off Newfoundland, not near Vancouver', async () => {
    const { points } = await resolveFixes('ELSIR 50/50 53/40');
    expect(points[0]).toMatchObject({ lat: 49.5, lon: -52 });
  });

  it('prefers a VOR to the NDB of the same ident', async () => {
    const { points } = await resolveFixes('54N180E SYA AAMYY');
    expect(points[1].kind).toBe('VOR');
  });

  it('resolves a track without coordinates', async () => {
    expect((await resolveFixes('NANDY NATES NIKLL')).unplaced).toEqual([]);
  });

  it.each([
    ['an unknown name', 'QQQQQ 50/50 53/40', 'QQQQQ'],
    ['a distant namesake', 'KALNA 50/50 53/40', 'KALNA'],
    ['a nearby namesake that reverses the course', '55/30 55/20 55/12 RESNO', 'RESNO'],
    ['a nearby namesake beside the track', '55/30 55/20 ETIKI 55/10', 'ETIKI'],
  ])('reports %s as unplaced', async (_, fixes, ident) => {
    expect((await resolveFixes(fixes)).unplaced).toEqual([ident]);
  });
});

describe('typed positions', () => {
  it('completes a track', async () => {
    const typedFixes = [{ ident: 'QQQQQ', lat: 49, lon: -53 }];
    expect(await resolveFixes('QQQQQ 50/50 53/40', { typedFixes })).toMatchObject({
      idents: 'QQQQQ 50N050W 53N040W',
      unplaced: [],
    });
  });

  it('rejects a position in the wrong hemisphere', async () => {
    const typedFixes = [{ ident: 'QQQQQ', lat: 49, lon: 53 }];
    expect((await resolveFixes('QQQQQ 50/50 53/40', { typedFixes })).unplaced).toEqual(['QQQQQ']);
  });
});

describe('airways inside a track', () => {
  it.each([
    ['ADGOR R591 AKISU 49N170E', 'ADGOR AGEDI AKISU 49N170E'],
    ['49N170E AKISU R591 ADGOR', '49N170E AKISU AGEDI ADGOR'],
  ])('expands %s', async (fixes, expectedIdents) => {
    expect((await resolveFixes(fixes)).idents).toBe(expectedIdents);
  });

  it('reports an airway that does not connect its two fixes', async () => {
    expect((await resolveFixes('ADGOR J62 AKISU 49N170E')).unplaced).toEqual(['J62']);
  });

  it('flies an unknown airway direct once the pilot has chosen to', async () => {
    const fixes = 'ADGOR J62 AKISU 49N170E';
    const track = await resolveFixes(
      fixes,
      addDirectAirway(NO_TRACK_CORRECTIONS, createTrack(fixes), 'J62'),
    );
    expect(track).toMatchObject({ idents: 'ADGOR AKISU 49N170E', unplaced: [] });
  });
});
