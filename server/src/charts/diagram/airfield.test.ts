import { describe, expect, it } from 'vitest';

import { createAirfield } from './airfield.ts';

const METRES_PER_DEGREE = 111_195;
/** The runways cross the antimeridian. */
const ORIGIN = { lat: 0, lon: 179.99 };
const GROUND = { pavedAreas: ['m0 0l9 9l-9 0'] };

/** Runs east, from `eastM` and `northM` of the origin. */
function createRunway({
  eastM = 0,
  northM = 0,
  lengthM = 3_000,
  surface = 'asphalt',
  ident = '09',
} = {}) {
  const createEnd = (distanceM: number) => ({
    ident,
    lat: northM / METRES_PER_DEGREE,
    lon: ORIGIN.lon + (eastM + distanceM) / METRES_PER_DEGREE,
  });
  return { lengthFt: lengthM / 0.3048, surface, ends: [createEnd(0), createEnd(lengthM)] };
}

function joinSources(currentRunways, olderRunways, unplacedRunwayLengthsFt = []) {
  return createAirfield(
    {
      ...ORIGIN,
      runways: currentRunways.map(createRunway),
      unplacedRunwayLengthsFt,
      frequencies: [],
    },
    olderRunways && {
      origin: ORIGIN,
      runways: olderRunways.map(createRunway),
      frequencies: [],
      ground: GROUND,
    },
  );
}

describe('createAirfield', () => {
  it.each([
    ['built', [{}, { northM: 200 }], [{}]],
    ['closed', [{}], [{}, { northM: 1_000 }]],
    ['replaced by a longer parallel one', [{ northM: 200, lengthM: 3_500 }], [{}]],
    ['moved far along its centreline', [{ eastM: 2_000 }], [{}]],
  ])('leaves out the ground features when a runway was %s', (_, current, older) => {
    const airfield = joinSources(current, older);
    expect(airfield).toMatchObject({ ground: null, isGroundOutdated: true });
    expect(airfield.runways).toHaveLength(current.length);
  });

  it.each([
    ['a runway was extended a little', [{ lengthM: 3_400 }], [{}]],
    ['a grass strip was closed', [{}], [{}, { northM: 500, surface: 'grass' }]],
  ])('keeps the ground features when %s', (_, current, older) => {
    const airfield = joinSources(current, older);
    expect(airfield.ground).toBe(GROUND);
    expect(airfield.runways).toMatchObject(current.map(createRunway));
  });

  it('draws a renumbered, resurveyed runway where the older taxiways meet it', () => {
    const [runway] = joinSources([{ northM: 180, ident: '10' }], [{}]).runways;
    expect(runway.ends[0].ident).toBe('10');
    expect(runway.centerline[1]).toEqual({ x: expect.closeTo(3_000, 0), y: expect.closeTo(0, 0) });
  });

  it('places a runway that is now known only by its length', () => {
    const { runways } = joinSources([{}], [{}, { northM: 1_000, lengthM: 2_000 }], [6_500]);
    expect(runways[1].centerline[0].y).toBeCloseTo(-1_000, 0);
  });

  it('is null without any runway position', () => {
    expect(joinSources([], null, [6_500])).toBeNull();
  });
});
