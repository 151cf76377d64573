import { describe, expect, it } from 'vitest';

import { createFix, createFlightPlan } from '../../../test/support/planFixtures.ts';
import { createDraftFromPlan, insertWaypoint, moveWaypoint, removeWaypoint } from './index.ts';

const { route } = createDraftFromPlan(
  createFlightPlan({
    enroute: ['ONE', 'TWO', 'THREE', 'FOUR', 'FIVE'].map((ident, index) =>
      createFix(ident, { lon: index + 1, via: index === 0 ? null : 'J1' }),
    ),
  }),
);

const formatLegs = ({ points }) =>
  points
    .slice(1, -1)
    .map(({ via, ident }) => `${via ?? 'DCT'} ${ident}`)
    .join(' ');

describe('editing a route', () => {
  it('inserts a point where it adds least, and makes both of its legs direct', () => {
    expect(formatLegs(insertWaypoint(route, createFix('NEW', { lat: 0.2, lon: 2.5 })))).toBe(
      'DCT ONE J1 TWO DCT NEW DCT THREE J1 FOUR J1 FIVE',
    );
  });

  it('makes the leg that bridges a removed point direct', () => {
    expect(formatLegs(removeWaypoint(route, 2))).toBe('DCT ONE DCT THREE J1 FOUR J1 FIVE');
  });

  it('makes each leg that a move changes direct', () => {
    expect(formatLegs(moveWaypoint(route, 2, 3))).toBe(
      'DCT ONE DCT THREE DCT TWO DCT FOUR J1 FIVE',
    );
  });
});
