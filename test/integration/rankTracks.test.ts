import { getAircraft } from '@thirty-west/core/aircraft';
import { computeNavLog } from '@thirty-west/core/flight';
import { computeDistanceNm, computeLegDistancesNm } from '@thirty-west/core/geo';
import { OCEANIC_GATEWAYS } from '@thirty-west/core/navdata';
import { findFastestTrack, findOceanSpan } from '@thirty-west/core/oceanic';
import { rankTracksForPlan } from '@thirty-west/core/plan';
import { describe, expect, it } from 'vitest';

import {
  createJetStream,
  createOceanicInputs,
  createPlanningContext,
  NORTHERN_TRACK,
  PLANNING_TIME,
  SOUTHERN_TRACK,
} from '../support/oceanicPlanning.ts';
import { createTrack } from '../support/trackFixtures.ts';

const BOTH_TRACKS = [NORTHERN_TRACK, SOUTHERN_TRACK];
const PACIFIC_TRACK = createTrack(
  'KALNA 42N160E 44N170E 45N180E 45N170W 45N160W 44N150W 43N140W 41N130W TRYSH',
  { id: '2', system: 'PACOTS', levels: [] },
);

async function createRanking(tracks, { airportPair, inputs, control, ...context } = {}) {
  return rankTracksForPlan(
    await createOceanicInputs(airportPair, inputs),
    createPlanningContext(tracks, context),
    control,
  );
}

const listIds = ({ trackOptions }) => trackOptions.map(({ track }) => track.id);
const getCrossingMin = ({ crossingAt }) => (crossingAt - PLANNING_TIME) / 60_000;
const getElapsedMin = ({ flight }, ident) =>
  computeNavLog(flight).find(({ point }) => point.ident === ident).elapsedMin;

function listOceanPoints({ waypoints }) {
  const { entryIndex, exitIndex } = findOceanSpan(waypoints, null);
  return waypoints.slice(entryIndex, exitIndex + 1);
}

describe('ranking', () => {
  it('puts the shorter track first in still air', async () => {
    expect(listIds(await createRanking(BOTH_TRACKS))).toEqual(['V', 'Z']);
  });

  it('puts a longer track first when it follows the jet stream', async () => {
    const [first, second] = (await createRanking(BOTH_TRACKS, { forecast: createJetStream(47) }))
      .trackOptions;
    expect(first.track.id).toBe('Z');
    expect(first.flight.profile.distanceNm).toBeGreaterThan(second.flight.profile.distanceNm + 50);
  });

  it('flies every option in still air when the forecast misses one of them', async () => {
    const jetStream = createJetStream(52);
    const sampleWind = (position) =>
      position.lat < 49 && Math.abs(position.lon + 30) < 5 ? null : jetStream.sampleWind(position);
    const { trackOptions } = await createRanking(BOTH_TRACKS, {
      forecast: { ...jetStream, sampleWind },
    });
    expect(trackOptions.map(({ flight }) => flight.meanTailwindKt)).toEqual([null, null]);
  });

  it('never calls a track fastest whose window the crossing misses', async () => {
    const lateTrack = { ...NORTHERN_TRACK, validFrom: '2027-01-01T06:00:00.000Z' };
    const ranking = await createRanking([lateTrack, SOUTHERN_TRACK]);
    expect(findFastestTrack(ranking, PLANNING_TIME).track.id).toBe('Z');
  });

  it('rejects when it is cancelled', async () => {
    const ranking = createRanking(BOTH_TRACKS, { control: { signal: AbortSignal.abort() } });
    await expect(ranking).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('a track option', () => {
  it('runs from airport to airport through every fix in order', async () => {
    const [{ waypoints }] = (await createRanking([NORTHERN_TRACK])).trackOptions;
    expect(waypoints.map(({ ident }) => ident).join(' ')).toMatch(
      /^KJFK .+ ELSIR 50N050W 52N040W 53N030W 53N020W MALOT GISTI .+ EGLL$/,
    );
  });

  it('uses only airways that are open at its own level', async () => {
    const { trackOptions } = await createRanking([
      NORTHERN_TRACK,
      { ...SOUTHERN_TRACK, levels: [120] },
    ]);
    const closedLegs = trackOptions.flatMap(({ waypoints, cruiseFt }) =>
      waypoints.filter(
        ({ band }) => band && (cruiseFt < band.minAltFt || cruiseFt > band.maxAltFt),
      ),
    );
    expect(trackOptions.map(({ cruiseFt }) => cruiseFt).sort()).toEqual([12_000, 35_000]);
    expect(closedLegs).toEqual([]);
  });

  it('is timed at 30°W in the North Atlantic', async () => {
    const [option] = (await createRanking([NORTHERN_TRACK], { forecast: createJetStream(50) }))
      .trackOptions;
    expect(getCrossingMin(option)).toBeCloseTo(getElapsedMin(option, '53N030W'), 2);
  });

  it('is timed at its entry in the Pacific', async () => {
    const [option] = (await createRanking([PACIFIC_TRACK], { airportPair: 'RJTT KSFO' }))
      .trackOptions;
    expect(getCrossingMin(option)).toBeCloseTo(getElapsedMin(option, 'KALNA'), 2);
  });
});

describe('an unsuitable track', () => {
  it.each([
    [
      'EXPIRED',
      { ...NORTHERN_TRACK, validFrom: '2026-12-31T01:00:00Z', validTo: '2026-12-31T08:00:00Z' },
      {},
    ],
    ['OTHER_OCEAN', PACIFIC_TRACK, {}],
    ['OPPOSITE_DIRECTION', NORTHERN_TRACK, { airportPair: 'EGLL KJFK' }],
    [
      'ABOVE_CEILING',
      NORTHERN_TRACK,
      { inputs: { aircraft: getAircraft('C172'), cruiseFt: 9000 } },
    ],
    ['UNPLACED_FIX', createTrack('QQQQQ 50/50 52/40 53/30 53/20 MALOT'), {}],
    ['LARGE_DETOUR', SOUTHERN_TRACK, { airportPair: 'KJFK BIKF' }],
  ])('is reported as %s', async (reason, track, options) => {
    expect(await createRanking([track], options)).toMatchObject({
      trackOptions: [],
      unsuitableTracks: [{ reason }],
    });
  });
});

describe('the route off the tracks', () => {
  const AIRPORT_PAIRS = [
    'KJFK EGLL',
    'EDDF KORD',
    'LEMD KMIA',
    'RJTT KSFO',
    'KLAX RJAA',
    'RJTT PHNL',
  ];
  const gatewayIdents = OCEANIC_GATEWAYS.map(({ ident }) => ident);

  it.each(AIRPORT_PAIRS)(
    '%s follows the 10° meridians between two gateways',
    async (airportPair) => {
      const points = listOceanPoints((await createRanking([], { airportPair })).offTrackOption);
      expect(gatewayIdents).toEqual(expect.arrayContaining([points[0].ident, points.at(-1).ident]));
      expect(
        points
          .slice(1, -1)
          .map(({ ident }) => ident)
          .join(' '),
      ).toMatch(/^(\d\dN\d\d0[EW] ?){4,}$/);
    },
  );

  it.each(AIRPORT_PAIRS)('%s stays near the great circle in still air', async (airportPair) => {
    const { waypoints, flight } = (await createRanking([], { airportPair })).offTrackOption;
    expect(flight.profile.distanceNm).toBeLessThan(
      computeDistanceNm(waypoints[0], waypoints.at(-1)) * 1.02,
    );
  });

  it.each([
    ['KJFK EGLL', 46, 49],
    ['EGLL KJFK', 55, 60],
  ])(
    '%s in a jet stream along 47N crosses 30°W between %dN and %dN',
    async (airportPair, minLat, maxLat) => {
      const { offTrackOption } = await createRanking([], {
        airportPair,
        forecast: createJetStream(47),
      });
      const { lat } = offTrackOption.waypoints.find(({ lon }) => lon === -30);
      expect(lat).toBeGreaterThanOrEqual(minLat);
      expect(lat).toBeLessThanOrEqual(maxLat);
    },
  );

  it.each(['PHNL PGUM', 'PAOM UHMA'])(
    '%s makes no detour to reach a gateway',
    async (airportPair) => {
      const { waypoints, flight } = (await createRanking([], { airportPair })).offTrackOption;
      const greatCircleNm = computeDistanceNm(waypoints[0], waypoints.at(-1));
      expect(flight.profile.distanceNm / greatCircleNm).toBeLessThan(1.08);
    },
  );

  it('has no leg over 700 nm where the meridians are far apart', async () => {
    const { waypoints } = (await createRanking([], { airportPair: 'PHNL RJAA' })).offTrackOption;
    expect(Math.max(...computeLegDistancesNm(waypoints))).toBeLessThanOrEqual(700);
  });

  it.each(['KJFK LPLA', 'EGLL LFPG', 'KLAX YSSY'])(
    '%s gets a route without gateways',
    async (airportPair) => {
      const { waypoints } = (await createRanking([], { airportPair })).offTrackOption;
      expect(`${waypoints[0].ident} ${waypoints.at(-1).ident}`).toBe(airportPair);
    },
  );
});
