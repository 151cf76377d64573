import { expect, it } from 'vitest';

import { getFaaCycle } from './cycle.ts';

it.each([
  ['2026-09-03T09:00:59Z', '2608'],
  ['2026-09-03T09:01:00Z', '2609'],
  ['2027-01-07T00:00:00Z', '2613'],
  ['2027-01-21T09:01:00Z', '2701'],
  ['2020-01-30T09:01:00Z', '2002'],
  ['2021-01-01T00:00:00Z', '2014'],
])('the cycle at %s is %s', (time, expectedCycle) => {
  expect(getFaaCycle(new Date(time))).toBe(expectedCycle);
});
