import { describe, expect, it } from 'vitest';

import { createPathSamples, HEATHROW_SAMPLE } from '../../../test/support/simulatorFixtures.ts';
import { computeRouteProgress, createTrackedLegs } from './routeProgress.ts';

/** Near the equator, where a minute of either coordinate is a nautical mile. */
function createPosition([eastNm, northNm]: number[]) {
  return { lat: northNm / 60, lon: 30 + eastNm / 60 };
}

/** "0,0 60,0" is a path 60 nm eastwards. Its points are named A, B, C… */
function parsePath(text: string) {
  return text.split(' ').map((point, index) => ({
    ident: String.fromCharCode(65 + index),
    ...createPosition(point.split(',').map(Number)),
  }));
}

/** The next waypoints in the order in which they were shown, such as "BCD". */
function listNextWaypoints(route, samples) {
  const legs = createTrackedLegs(route);
  let progress = null;
  let idents = '';
  for (const sample of samples) {
    progress = computeRouteProgress(legs, progress, sample);
    if (!idents.endsWith(progress.nextWaypoint.ident)) idents += progress.nextWaypoint.ident;
  }
  return idents;
}

function flyPath(routeText: string, pathText: string = routeText) {
  return listNextWaypoints(parsePath(routeText), createPathSamples(parsePath(pathText)));
}

describe('distance and time remaining', () => {
  const legs = createTrackedLegs(parsePath('0,0 60,0 60,60'));
  const sample = { ...HEATHROW_SAMPLE, ...createPosition([30, 0]), hdgDeg: 90, gsKt: 180 };

  it('follows the remaining route, not the direct line', () => {
    expect(computeRouteProgress(legs, null, sample)).toMatchObject({
      nextWaypoint: { ident: 'B' },
      nextWaypointDistanceNm: expect.closeTo(30, 0),
      remainingDistanceNm: expect.closeTo(90, 0),
      remainingMin: expect.closeTo(30, 1),
    });
  });

  it.each([0, 20])('has no time at %d kt', (gsKt) => {
    expect(computeRouteProgress(legs, null, { ...sample, gsKt }).remainingMin).toBeNull();
  });

  it('is null without a route', () => {
    expect(computeRouteProgress(createTrackedLegs([]), null, sample)).toBeNull();
  });

  it('takes the short way across 180°', () => {
    const route = [179, -179, -178].map((lon) => ({ ident: String(lon), lat: 0, lon }));
    const progress = computeRouteProgress(createTrackedLegs(route), null, {
      ...sample,
      lat: 0,
      lon: 179.5,
    });
    expect(progress.remainingDistanceNm).toBeCloseTo(150, 0);
  });
});

describe('the next waypoint', () => {
  it.each([
    ['a zigzag', '0,0 20,10 40,0 60,10'],
    ['a route that returns along its first leg', '0,0 40,0 1,0.2'],
    ['a route that crosses itself', '0,0 40,0 40,20 20,20 20,-20'],
  ])('passes in order along %s', (_name, route) => {
    expect(flyPath(route)).toBe('BCDE'.slice(0, route.split(' ').length - 1));
  });

  it('passes in order on a parallel offset', () => {
    expect(flyPath('0,0 30,0 60,0 90,0', '0,8 90,8')).toBe('BCD');
  });

  it('advances when the aircraft cuts a corner', () => {
    expect(flyPath('0,0 30,0 20,30', '0,0 26,0 28,5')).toBe('BC');
  });

  it('reaches the destination on a shortcut past several waypoints', () => {
    expect(flyPath('0,0 0,40 30,40 30,0', '0,0 30,0')).toBe('BD');
  });

  it('starts on the nearest leg when tracking begins in flight', () => {
    expect(flyPath('0,0 30,0 60,0 90,0', '40,0 50,0')).toBe('C');
  });

  it('starts on the leg of the same direction where two overlap', () => {
    expect(flyPath('0,0 40,0 1,0.2', '30,0 20,0')).toBe('C');
  });

  it('stays the first after a take-off in the opposite direction', () => {
    expect(flyPath('0,0 40,0 1,0.2', '0,0 -3,0 -3,-2 10,0')).toBe('B');
  });

  it('stays the destination in a circuit that overflies the last waypoint', () => {
    expect(flyPath('0,0 26,0 30,0', '0,0 31,0 31,1 22,1 22,0 30,0')).toBe('BC');
  });

  it('stays the destination through a go-around and a long final', () => {
    expect(flyPath('0,0 52,0 60,0', '0,0 64,0 64,5 42,5 42,0 60,0')).toBe('BC');
  });

  it('returns to an earlier leg that the aircraft rejoins far from the active one', () => {
    expect(flyPath('0,0 60,0 90,0', '0,0 70,0 70,10 20,10 20,0 40,0')).toBe('BCB');
  });

  it('starts again after a teleport to the departure', () => {
    const route = parsePath('0,0 10,0 20,0');
    const samples = createPathSamples(route);
    expect(listNextWaypoints(route, [...samples, samples[0]])).toBe('BCB');
  });

  it('skips a waypoint at the same position as the one before', () => {
    expect(flyPath('0,0 0,-20 0,-20 0,-40')).toBe('BD');
  });
});
