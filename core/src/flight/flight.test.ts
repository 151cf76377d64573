import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAirport, createFix, createFlightPlan } from '../../../test/support/planFixtures.ts';
import { AIRCRAFT_TYPES, getAircraft } from '../aircraft/index.ts';
import { computeFuelResult } from '../fuel/index.ts';
import { computePathDistanceNm, offsetPosition } from '../geo/index.ts';
import { applyWinds } from '../plan/index.ts';
import { DEFAULT_SETTINGS } from '../settings/index.ts';
import { computeFlight, computeNavLog } from './index.ts';

const ISSUED_AT = '2027-01-08T06:00:00.000Z';
const flyPlan = (options) => computeFlight(createFlightPlan(options), DEFAULT_SETTINGS);
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

describe('trip fuel', () => {
  it.each([
    ['C172', 100, 6500, 22, 55],
    ['A320', 2500, 36_000, 14_914, 346],
    ['B77W', 7000, 35_000, 126_459, 879],
  ])('of a %s over %i nm', (aircraftId, distanceNm, cruiseFt, tripKg, eteMin) => {
    const { fuel } = flyPlan({ aircraftId, distanceNm, cruiseFt });
    expect([fuel.tripKg, fuel.eteMin].map(Math.round)).toEqual([tripKg, eteMin]);
  });
});

describe('computeFuelResult', () => {
  const input = { aircraft: getAircraft('A320'), tripKg: 1000, eteMin: 30, alternateNm: 224 };
  const fuel = computeFuelResult(input, { contingencyPct: 10, reserveMin: 45 });

  it.each([
    ['contingencyKg', 100],
    ['alternateKg', 1150],
    ['reserveKg', 1725],
    ['totalKg', 207 + 1000 + 100 + 1150 + 1725],
  ])('computes %s', (field, expectedKg) => {
    expect(fuel[field]).toBe(expectedKg);
  });
});

describe('the profile', () => {
  it('measures the climb from the departure elevation', () => {
    const { trip } = flyPlan({ dep: createAirport('AAAA', { elevationFt: 3600 }) });
    expect(trip.phases[0].durationMin).toBeCloseTo((35_000 - 3600) / 1570);
  });

  it('starts the descent by its rate and ground speed', () => {
    const plan = applyWinds(createFlightPlan(), {
      issuedAt: ISSUED_AT,
      legs: [{ tailwindKt: 33, crosswindKt: 0 }],
    });
    const { profile } = computeFlight(plan, DEFAULT_SETTINGS);
    expect(profile.topOfDescentNm).toBeCloseTo(1000 - ((35_000 / 1380) * (327 + 33)) / 60);
  });

  it('peaks where climb and descent meet on a short flight', () => {
    const { profile } = flyPlan({ distanceNm: 100 });
    expect(profile.peakFt).toBeCloseTo((100 * 60) / (358 / 1570 + 327 / 1380));
  });

  it('allows the time to climb to a much higher airport nearby', () => {
    const dest = createAirport('BBBB', { lon: 0.05, elevationFt: 5600 });
    expect(flyPlan({ aircraftId: 'C172', dest, cruiseFt: 7500 }).fuel.eteMin).toBeCloseTo(10);
  });
});

describe('every aircraft', () => {
  const RUN_COUNT_PER_AIRCRAFT = 20;
  const legArbitrary = fc.record({
    distanceNm: fc.oneof(fc.nat(20), fc.nat(1500)),
    courseDeg: fc.nat(359),
    wind: fc.record({ tailwindKt: fc.integer({ min: -200, max: 200 }), crosswindKt: fc.nat(150) }),
  });
  const elevationArbitrary = fc.integer({ min: -1200, max: 11_000 });
  const routeArbitrary = fc.record({
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 8 }),
    elevationsFt: fc.tuple(elevationArbitrary, elevationArbitrary),
    ceilingPct: fc.nat(100),
  });

  const flights = AIRCRAFT_TYPES.flatMap((aircraft, seed) =>
    fc
      .sample(routeArbitrary, { numRuns: RUN_COUNT_PER_AIRCRAFT, seed })
      .map(({ legs, elevationsFt, ceilingPct }) => {
        let position = { lat: 0, lon: 0 };
        const positions = legs.map(
          ({ courseDeg, distanceNm }) =>
            (position = offsetPosition(position, courseDeg, distanceNm)),
        );
        const stillAirPlan = createFlightPlan({
          aircraft,
          dep: createAirport('AAAA', { elevationFt: elevationsFt[0] }),
          dest: createAirport('BBBB', { ...position, elevationFt: elevationsFt[1] }),
          enroute: positions.slice(0, -1).map((fix) => createFix('FIX', fix)),
          cruiseFt: Math.max(
            1000,
            ...elevationsFt,
            Math.round((aircraft.ceilingFt * ceilingPct) / 100),
          ),
        });
        const plan = applyWinds(stillAirPlan, {
          issuedAt: ISSUED_AT,
          legs: legs.map(({ wind }) => wind),
        });
        const flight = computeFlight(plan, DEFAULT_SETTINGS);
        return { plan, ...flight, navLog: computeNavLog(flight) };
      }),
  );

  const listFailures = (isValid) =>
    flights
      .filter((flight) => !isValid(flight))
      .map(({ plan }) => plan)
      .slice(0, 1);
  const isClose = (left, right) => Math.abs(left - right) < 1e-4;

  it('has finite figures that are not negative', () => {
    const failures = listFailures(({ fuel, trip, navLog }) =>
      [
        ...Object.values(fuel),
        ...trip.phases.flatMap(({ durationMin, fuelKg }) => [durationMin, fuelKg]),
        ...navLog.flatMap(({ leg, fuelRemainingKg }) => [
          fuelRemainingKg,
          ...Object.values(leg ?? {}),
        ]),
      ].every((value) => Number.isFinite(value) && value >= 0),
    );
    expect(failures).toEqual([]);
  });

  it('has a profile as long as the route', () => {
    const failures = listFailures(({ plan, profile }) =>
      isClose(
        sumValues(profile.segments.map(({ startNm, endNm }) => endNm - startNm)),
        computePathDistanceNm(plan.waypoints),
      ),
    );
    expect(failures).toEqual([]);
  });

  it('keeps each waypoint between the lower airport and the cruise altitude', () => {
    const failures = listFailures(({ plan: { waypoints, airports, cruiseFt } }) => {
      const lowestFt = Math.min(airports.dep.elevationFt, airports.dest.elevationFt);
      return waypoints.every(({ altFt }) => altFt >= lowestFt && altFt <= cruiseFt);
    });
    expect(failures).toEqual([]);
  });

  it('ends the nav log at the time enroute', () => {
    expect(
      listFailures(({ navLog, fuel }) => isClose(navLog.at(-1).elapsedMin, fuel.eteMin)),
    ).toEqual([]);
  });

  it('ends the nav log with exactly the reserves left', () => {
    const failures = listFailures(({ navLog, fuel }) =>
      isClose(
        navLog.at(-1).fuelRemainingKg,
        fuel.contingencyKg + fuel.alternateKg + fuel.reserveKg,
      ),
    );
    expect(failures).toEqual([]);
  });

  it('has a trip that is the sum of phase time by phase burn', () => {
    const failures = listFailures(({ trip, fuel }) =>
      isClose(
        sumValues(
          trip.phases.map(({ phase, durationMin }) => (durationMin / 60) * trip.burnsKgh[phase]),
        ),
        fuel.tripKg,
      ),
    );
    expect(failures).toEqual([]);
  });
});
