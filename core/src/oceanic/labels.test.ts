import { expect, it } from 'vitest';

import { formatTrackLevels, formatTrackWindow } from './labels.ts';

it.each([
  [[340, 350, 360], 'FL340–360'],
  [[340, 350, 360, 400], 'FL340–360, 400'],
  [[340, 360, 380], 'FL340, 360, 380'],
  [[], 'Any level'],
])('formatTrackLevels writes %j as "%s"', (levels, expected) => {
  expect(formatTrackLevels({ levels })).toBe(expected);
});

it.each([
  ['2027-01-01T00:30:00Z', '01:00–08:00Z'],
  ['2026-12-31T21:00:00Z', 'Tomorrow 01:00–08:00Z'],
])('formatTrackWindow at %s writes "%s"', (now, expected) => {
  const window = { validFrom: '2027-01-01T01:00:00Z', validTo: '2027-01-01T08:00:00Z' };
  expect(formatTrackWindow(window, new Date(now))).toBe(expected);
});
