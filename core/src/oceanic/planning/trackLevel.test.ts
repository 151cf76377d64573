import { expect, it } from 'vitest';

import { selectTrackCruiseFt } from './trackLevel.ts';

it.each([
  ['keeps a level of the track', [340, 350], 43_000, 35_000, 35_000],
  ['moves up to the nearest level', [360, 380], 43_000, 35_000, 36_000],
  ['takes the lower of two equally near levels', [340, 360], 43_000, 35_000, 34_000],
  ['skips a nearer level above the ceiling', [340, 400], 39_000, 39_000, 34_000],
  ['returns null when every level is above the ceiling', [340], 31_000, 27_000, null],
  ['keeps any level on a track that lists none', [], 31_000, 27_000, 27_000],
])('selectTrackCruiseFt %s', (_, levels, ceilingFt, cruiseFt, expectedFt) => {
  expect(selectTrackCruiseFt({ levels }, { ceilingFt }, cruiseFt)).toBe(expectedFt);
});
