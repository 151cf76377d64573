import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { computeRouteWinds } from './index.ts';

const DEPART_AT = new Date('2027-01-08T00:00:00Z');

/** Flies a 777 at FL350 along the equator through each of `lons`. */
function computeEquatorWinds(lons, sampleWind) {
  const airport = { elevationFt: 0 };
  const input = {
    aircraftId: 'B77W',
    cruiseFt: 35_000,
    airports: { dep: airport, dest: airport, alternate: null },
    waypoints: lons.map((lon) => ({ lat: 0, lon })),
    winds: null,
  };
  return computeRouteWinds(input, DEPART_AT, { issuedAt: DEPART_AT.toISOString(), sampleWind });
}

const sampleWesterly = () => ({ eastKt: 50, northKt: 0 });

describe('computeRouteWinds', () => {
  it('makes a westerly a tailwind eastbound and a headwind westbound', () => {
    const { legs } = computeEquatorWinds([0, 20, 1], sampleWesterly);
    expect(legs.map(({ tailwindKt }) => Math.round(tailwindKt))).toEqual([50, -50]);
  });

  it('samples the climb at its own altitudes', () => {
    const { legs } = computeEquatorWinds([0, 0.5, 10, 20, 30], (_position, altitudeFt) => ({
      eastKt: altitudeFt > 20_000 ? 100 : 10,
      northKt: 0,
    }));
    expect(legs[0].tailwindKt).toBeCloseTo(10);
    expect(legs[2].tailwindKt).toBeCloseTo(100);
  });

  it('reaches a later leg at the time that the headwind before it gives', () => {
    // 1,200 nm takes about 2.6 h in still air, and 4.5 h into this wind.
    const { legs } = computeEquatorWinds([0, 20, 21, 40], (_position, _altitudeFt, timeMs) => ({
      eastKt: timeMs < DEPART_AT.getTime() + 3.5 * millisecondsInHour ? -200 : 30,
      northKt: 0,
    }));
    expect(legs[1].tailwindKt).toBeCloseTo(30);
  });

  it('weights a headwind more than an equal tailwind over the same distance', () => {
    const { legs } = computeEquatorWinds([-20, -9.9, 9.9, 20], ({ lon }) => ({
      eastKt: lon < 0 ? 100 : -100,
      northKt: 0,
    }));
    expect(legs[1].tailwindKt).toBeCloseTo(-(100 ** 2) / 484, 0);
  });

  it('does not cancel crosswinds from opposite sides', () => {
    const { legs } = computeEquatorWinds([-10, 10], ({ lon }) => ({
      eastKt: 0,
      northKt: lon < 0 ? 80 : -80,
    }));
    expect(Math.abs(legs[0].crosswindKt)).toBeCloseTo(80);
  });

  it('gives a leg of zero length no wind', () => {
    expect(computeEquatorWinds([0, 10, 10, 20], sampleWesterly).legs[1]).toEqual({
      tailwindKt: 0,
      crosswindKt: 0,
    });
  });

  it('returns null when the flight leaves the forecast', () => {
    expect(
      computeEquatorWinds([0, 20], ({ lon }) => (lon < 15 ? sampleWesterly() : null)),
    ).toBeNull();
  });
});
