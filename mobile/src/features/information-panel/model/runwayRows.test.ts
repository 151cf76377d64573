import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';

import { listRunwayRows } from './runwayRows';

const RUNWAYS = [
  { ident: '09', lengthFt: 10_000, headingDeg: 90 },
  { ident: '27', lengthFt: 10_000, headingDeg: 270 },
  { ident: '36', lengthFt: 6000, headingDeg: 0 },
];
const NORTHWEST_WIND = { directionDeg: 300, speedKt: 20, gustKt: null };

test('resolves the wind along and across each runway', () => {
  expect(listRunwayRows(RUNWAYS, NORTHWEST_WIND, DEFAULT_SETTINGS)).toMatchObject([
    { wind: { along: 'Tailwind 17 kt', across: 'Crosswind 10 kt from left' } },
    { wind: { along: 'Headwind 17 kt', across: 'Crosswind 10 kt from right' } },
    { wind: { along: 'Headwind 10 kt', across: 'Crosswind 17 kt from left' } },
  ]);
});

test('favours the runway with the most headwind', () => {
  const rows = listRunwayRows(RUNWAYS, NORTHWEST_WIND, DEFAULT_SETTINGS);
  expect(rows.map(({ isFavoured }) => isFavoured)).toEqual([false, true, false]);
});

test.each([null, { directionDeg: null, speedKt: 4, gustKt: null }])(
  'shows no components for the wind %j',
  (wind) => {
    expect(listRunwayRows(RUNWAYS, wind, DEFAULT_SETTINGS)[0]).toMatchObject({
      wind: null,
      isFavoured: false,
    });
  },
);

test('shows only the length of a runway without a heading', () => {
  const runways = [{ ident: null, lengthFt: 10_000, headingDeg: null }];
  expect(listRunwayRows(runways, NORTHWEST_WIND, { ...DEFAULT_SETTINGS, altUnit: 'm' })).toEqual([
    { title: 'Runway', hint: '3,048 m', wind: null, isFavoured: false },
  ]);
});
