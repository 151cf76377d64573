import { expect, test } from 'vitest';

import { buildNetwork } from './buildNetwork.ts';

const segment = {
  from: { ident: 'ABC', lat: 10, lon: 10 },
  to: { ident: 'DELTA', lat: 11, lon: 10 },
  names: ['V1'],
};
const sources = { navaids: [], dmes: [], fixes: [], gateways: [], segments: [segment] };
const createStation = (ident, lat) => ({ ident, kind: 'VOR', lat, lon: 10 });

test('an airway end is the namesake beside it, not the first of that ident', () => {
  const navaids = [createStation('ABC', 40), createStation('ABC', 10.01)];
  expect(buildNetwork({ ...sources, navaids }).segments[0].from).toBe(navaids[1]);
});

test('an airway end with no namesake beside it becomes a fix', () => {
  const { segments } = buildNetwork({ ...sources, navaids: [createStation('ABC', 40)] });
  expect(segments[0].from).toMatchObject({ ident: 'ABC', kind: 'FIX', lat: 10 });
});

test('a standalone DME is kept only on an airway', () => {
  const { navpoints } = buildNetwork({
    ...sources,
    dmes: [createStation('ABC', 10), createStation('XYZ', 20)],
  });
  expect(navpoints.map(({ ident }) => ident)).toEqual(['ABC', 'DELTA']);
});
