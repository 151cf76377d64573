import { getAircraft } from '@thirty-west/core/aircraft';
import { formatRouteText } from '@thirty-west/core/export';
import { computeFlight, computeNavLog } from '@thirty-west/core/flight';
import { createOceanicClearance, formatClearanceRequest } from '@thirty-west/core/oceanic';
import {
  buildFlightPlan,
  checkTrack,
  generateRoute,
  insertWaypoint,
  moveWaypoint,
  removeWaypoint,
} from '@thirty-west/core/plan';
import { createCoordinatePoint } from '@thirty-west/core/route';
import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';
import { describe, expect, it } from 'vitest';

import {
  createOceanicInputs,
  createPlanningContext,
  NORTHERN_TRACK,
  PLANNING_TIME,
  SOUTHERN_TRACK,
} from '../support/oceanicPlanning.ts';
import { createTrack } from '../support/trackFixtures.ts';

const BOTH_TRACKS = [NORTHERN_TRACK, SOUTHERN_TRACK];
/** A departure from New York at this time reaches 30°W before the tracks open. */
const AFTERNOON = new Date('2026-12-31T18:00:00Z');

async function generateProposal(tracks, { airportPair, inputs, chosenTrack, now } = {}) {
  const [resolvedTrack = null] = await createPlanningContext(
    chosenTrack ? [chosenTrack] : [],
  ).loadTracks();
  return generateRoute(
    await createOceanicInputs(airportPair, inputs),
    resolvedTrack,
    createPlanningContext(tracks, { now }),
  );
}

const buildPlan = ({ inputs, route }) =>
  buildFlightPlan({ id: 'plan' }, inputs, route, PLANNING_TIME);

const proposal = await generateProposal(BOTH_TRACKS);
const plan = buildPlan(proposal);
const findIndex = (ident) => proposal.route.points.findIndex((point) => point.ident === ident);

describe('generating an oceanic route', () => {
  it('takes the fastest track', () => {
    expect(proposal).toMatchObject({ route: { track: { id: 'V' } }, note: null });
  });

  it('moves the cruise level to the track and says so', async () => {
    expect(await generateProposal([SOUTHERN_TRACK])).toMatchObject({
      inputs: { cruiseFt: 34_000 },
      note: 'Cruise moved from FL350 to FL340, the nearest level that NAT Z and this aircraft allow.',
    });
  });

  it.each([
    ['No tracks are available', [], {}],
    ['No track suits this flight', BOTH_TRACKS, { airportPair: 'EGLL KJFK' }],
    ['No track is open when this flight crosses', BOTH_TRACKS, { now: AFTERNOON }],
    ['Every track takes at least', [NORTHERN_TRACK], { airportPair: 'KMIA LEMD' }],
    ['No track system covers this flight', BOTH_TRACKS, { airportPair: 'EGLL LFPG' }],
  ])('routes off the tracks with the note "%s"', async (note, tracks, options) => {
    expect(await generateProposal(tracks, options)).toMatchObject({
      route: { track: null },
      note: expect.stringContaining(note),
    });
  });

  it('offers the fastest track at a later departure when none is open yet', async () => {
    const { alternative } = await generateProposal(BOTH_TRACKS, { now: AFTERNOON });
    const laterPlan = buildPlan(alternative);
    expect(laterPlan.trackId).toBe('V');
    expect(checkTrack({ ...laterPlan, departAt: new Date(laterPlan.departAt) }, AFTERNOON)).toEqual(
      [],
    );
  });
});

describe('generating with a track that the pilot chose', () => {
  it('keeps it although another is faster', async () => {
    expect(
      (await generateProposal(BOTH_TRACKS, { chosenTrack: SOUTHERN_TRACK })).route.track.id,
    ).toBe('Z');
  });

  it('uses the copy in the plan when no tracks are loaded', async () => {
    expect((await generateProposal([], { chosenTrack: NORTHERN_TRACK })).route.track.id).toBe('V');
  });

  it('moves an unset departure time into its window', async () => {
    const { note } = await generateProposal(BOTH_TRACKS, {
      chosenTrack: NORTHERN_TRACK,
      now: AFTERNOON,
    });
    expect(note).toMatch(/^Departure set to 21:\d\dZ, so that you cross while NAT V is open\.$/);
  });

  it('never moves a departure time that the pilot set', async () => {
    const inputs = { manualDepartAt: AFTERNOON.toISOString() };
    const options = { chosenTrack: NORTHERN_TRACK, now: AFTERNOON, inputs };
    expect(await generateProposal(BOTH_TRACKS, options)).toMatchObject({
      inputs,
      route: { track: null },
    });
  });

  it('replaces it once it has expired and says so', async () => {
    const chosenTrack = {
      ...SOUTHERN_TRACK,
      validFrom: '2026-12-31T01:00:00Z',
      validTo: '2026-12-31T08:00:00Z',
    };
    expect((await generateProposal(BOTH_TRACKS, { chosenTrack })).note).toBe(
      'NAT Z expired at 08:00Z. This route follows the fastest current track, NAT V.',
    );
  });
});

describe('editing a route over a track', () => {
  it.each([
    ['removing its entry', (route) => removeWaypoint(route, findIndex('ELSIR'))],
    ['removing its exit', (route) => removeWaypoint(route, findIndex('GISTI'))],
    [
      'reordering its points',
      (route) => moveWaypoint(route, findIndex('MALOT'), findIndex('GISTI')),
    ],
    [
      'inserting a point',
      (route) => insertWaypoint(route, createCoordinatePoint({ lat: 53, lon: -35 })),
    ],
  ])('makes it a plain route by %s', (_, editRoute) => {
    const route = editRoute(proposal.route);
    expect(route.track).toBeNull();
    expect(route.points.map(({ via }) => via)).not.toContain('NATV');
  });

  it('keeps the track when the point before its entry is removed', () => {
    expect(removeWaypoint(proposal.route, findIndex('ELSIR') - 1).track.id).toBe('V');
  });
});

describe('checkTrack', () => {
  const listRemedies = (changes, now = PLANNING_TIME) =>
    checkTrack({ ...plan, departAt: PLANNING_TIME, ...changes }, now).map(({ remedy }) => remedy);

  it('accepts a freshly generated plan', () => {
    expect(listRemedies({})).toEqual([]);
  });

  it('offers the nearest level when the track lacks the cruise level', () => {
    expect(listRemedies({ cruiseFt: 31_000 })).toEqual([{ kind: 'SET_CRUISE', cruiseFt: 34_000 }]);
  });

  it('offers a departure time when the crossing misses the window', () => {
    const [{ departAt }] = listRemedies({ departAt: new Date('2027-01-01T07:00:00Z') });
    expect(listRemedies({ departAt })).toEqual([]);
  });

  it('offers to re-plan when the track has expired', () => {
    expect(listRemedies({}, new Date('2027-01-01T08:01:00Z'))).toEqual([{ kind: 'REPLAN' }]);
  });
});

describe('route text', () => {
  it('files a whole NAT track by its designator, at a Mach number', () => {
    expect(formatRouteText(plan)).toMatch(/^N0484F350 .+ ELSIR\/M084F350 NATV GISTI\/N0484F350 /);
  });

  it('files an edited track point by point', () => {
    const route = removeWaypoint(proposal.route, findIndex('52N040W'));
    expect(formatRouteText(buildPlan({ ...proposal, route }))).toContain(
      'ELSIR/M084F350 DCT 50N050W 53N030W 53N020W DCT MALOT/N0484F350 DCT GISTI',
    );
  });

  it('files a Pacific track point by point', async () => {
    const fixes = 'KALNA 42N160E 44N170E 45N180E 45N170W 45N160W 44N150W 43N140W 41N130W TRYSH';
    const track = createTrack(fixes, {
      id: '2',
      system: 'PACOTS',
      levels: [],
      validFrom: PLANNING_TIME.toISOString(),
    });
    expect(
      formatRouteText(buildPlan(await generateProposal([track], { airportPair: 'RJTT KSFO' }))),
    ).toContain(
      'KALNA/M084F350 DCT 42N160E 44N170E 45N180E 45N170W 45N160W 44N150W 43N140W 41N130W DCT TRYSH/N0484F350',
    );
  });

  it('starts at a Mach number from an airport in mid-ocean', async () => {
    const azoresPlan = buildPlan(await generateProposal([], { airportPair: 'LPLA KJFK' }));
    expect(formatRouteText(azoresPlan)).toMatch(/^M084F350 .+\/N0484F350 /);
  });

  it('keeps the Mach number along the whole airway that crosses the ocean', async () => {
    const guamPlan = buildPlan(await generateProposal([], { airportPair: 'PHNL PGUM' }));
    expect(formatRouteText(guamPlan)).toContain('KATHS/M084F350 A450 BAGBE/N0484F350');
  });

  it('gives a turboprop no Mach number', async () => {
    const inputs = { aircraft: getAircraft('PC12'), cruiseFt: 28_000 };
    const turbopropPlan = buildPlan(
      await generateProposal([{ ...NORTHERN_TRACK, levels: [280] }], { inputs }),
    );
    expect(formatRouteText(turbopropPlan)).toContain(' ELSIR NATV GISTI ');
  });
});

describe('the clearance request', () => {
  const flight = computeFlight(plan, DEFAULT_SETTINGS);

  it('names the track, both estimates, Mach, level and TMI', () => {
    expect(formatClearanceRequest(createOceanicClearance(plan, flight))).toMatch(
      /^REQUEST OCEANIC CLEARANCE VIA NAT V, ENTRY ELSIR AT 01\d\dZ, EXIT GISTI AT 04\d\dZ, MACH \.84, FL350, TMI 001$/,
    );
  });

  it('estimates the entry as the nav log does', () => {
    const { entry } = createOceanicClearance(plan, flight);
    const { elapsedMin } = computeNavLog(flight)[findIndex('ELSIR')];
    expect((entry.time - PLANNING_TIME) / 60_000).toBeCloseTo(elapsedMin, 2);
  });

  it.each([
    [350, true],
    [360, false],
  ])('at FL350 under a PBCS band from FL%d has requiresPbcs %s', (minLevel, expected) => {
    const track = { ...plan.track, pbcs: { minLevel, maxLevel: 390 } };
    expect(createOceanicClearance({ ...plan, track }, flight).requiresPbcs).toBe(expected);
  });
});
