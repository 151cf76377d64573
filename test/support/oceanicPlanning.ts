import { getAircraft } from '@thirty-west/core/aircraft';
import { resolveTracks, type OceanicTrack } from '@thirty-west/core/oceanic';
import type { PlanInputs, PlanningContext } from '@thirty-west/core/plan';
import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';
import type { WindForecast } from '@thirty-west/core/wind';

import { createNodeRouteFinder } from '../../dev/node/createNodeRouteFinder.ts';
import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';
import { createTrack } from './trackFixtures.ts';

const navDatabase = openNavDatabase();
const routeFinder = createNodeRouteFinder(navDatabase);

/** A flight that leaves New York at this time crosses 30°W inside `createTrack`'s window. */
export const PLANNING_TIME = new Date('2026-12-31T23:00:00Z');

export const NORTHERN_TRACK = createTrack('ELSIR 50/50 52/40 53/30 53/20 MALOT GISTI', { id: 'V' });
export const SOUTHERN_TRACK = createTrack('SUPRY 46/50 47/40 48/30 49/20 BEDRA NASBA', {
  id: 'Z',
  levels: [340, 360, 380],
});

/** Westerlies of 150 kt along the latitude `axisLat`. */
export function createJetStream(axisLat: number): WindForecast {
  return {
    issuedAt: PLANNING_TIME.toISOString(),
    sampleWind: ({ lat }) => ({
      eastKt: 150 * Math.exp(-(((lat - axisLat) / 4) ** 2)),
      northKt: 0,
    }),
  };
}

/** A 777 at FL350 between the two airports of `airportPair`. */
export async function createOceanicInputs(
  airportPair = 'KJFK EGLL',
  overrides: Partial<PlanInputs> = {},
): Promise<PlanInputs> {
  const [dep, dest] = await Promise.all(
    airportPair.split(' ').map((icao) => navDatabase.getAirport(icao)),
  );
  return {
    dep,
    dest,
    alternate: null,
    aircraft: getAircraft('B77W'),
    rules: 'IFR',
    routeType: 'OCEANIC',
    cruiseFt: 35_000,
    isCruiseManual: false,
    manualDepartAt: null,
    ...overrides,
  };
}

export function createPlanningContext(
  tracks: OceanicTrack[],
  { forecast = null, now = PLANNING_TIME }: { forecast?: WindForecast | null; now?: Date } = {},
): PlanningContext {
  return {
    routeFinder,
    reservePolicy: DEFAULT_SETTINGS,
    now,
    loadTracks: () => resolveTracks(tracks, navDatabase),
    loadForecast: async () => forecast,
  };
}
