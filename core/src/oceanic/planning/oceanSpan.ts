import { addMinutes } from 'date-fns/addMinutes';

import type { Flight } from '../../flight/index.ts';
import { computePathDistanceNm, intersectMeridian, listLegs } from '../../geo/index.ts';
import { sampleProfile } from '../../profile/index.ts';
import { createDirectPoint, type RoutePoint } from '../../route/index.ts';
import { formatTrackDesignator, type ResolvedTrack, type TrackSystem } from '../track.ts';
import { findOceanCrossing, measureToMeridianNm, MID_OCEAN_MERIDIANS } from './crossing.ts';

/** The oceanic part of a route, as indexes into its waypoints. */
export interface OceanSpan {
  system: TrackSystem;
  entryIndex: number;
  exitIndex: number;
}

export type FlownRoute = Pick<Flight, 'waypoints' | 'profile'>;

/** Null unless `waypoints` hold every point of `track`, in order and with nothing between them. */
export function findTrackSpan(
  waypoints: readonly RoutePoint[],
  track: ResolvedTrack,
): OceanSpan | null {
  const entryIndex = waypoints.findIndex((_, startIndex) =>
    track.points.every(({ lat, lon }, offset) => {
      const waypoint = waypoints[startIndex + offset];
      return waypoint?.lat === lat && waypoint.lon === lon;
    }),
  );
  if (entryIndex === -1) return null;
  return { system: track.system, entryIndex, exitIndex: entryIndex + track.points.length - 1 };
}

/** The airway or run of coordinates around mid-ocean, with the named point at each end of it. */
function findOffTrackSpan(waypoints: readonly RoutePoint[]): OceanSpan | null {
  const crossing = findOceanCrossing(waypoints[0]!, waypoints.at(-1)!);
  if (!crossing) return null;
  const { lon } = MID_OCEAN_MERIDIANS[crossing.system];
  let entryIndex = listLegs(waypoints).findIndex(([from, to]) => intersectMeridian(from, to, lon));
  if (entryIndex === -1) return null;

  let exitIndex = entryIndex + 1;
  const airway = waypoints[exitIndex]!.via;
  if (airway) {
    while (waypoints[entryIndex]?.via === airway) entryIndex--;
    while (waypoints[exitIndex + 1]?.via === airway) exitIndex++;
  }
  while (waypoints[entryIndex]?.kind === 'COORDINATE') entryIndex--;
  while (waypoints[exitIndex]?.kind === 'COORDINATE') exitIndex++;
  return { system: crossing.system, entryIndex, exitIndex };
}

/** Null when the route crosses neither ocean. */
export function findOceanSpan(
  waypoints: readonly RoutePoint[],
  track: ResolvedTrack | null,
): OceanSpan | null {
  return track ? findTrackSpan(waypoints, track) : findOffTrackSpan(waypoints);
}

/** Makes the legs of `track` direct legs: its designator is valid only when all of it is flown. */
export function detachTrack(waypoints: readonly RoutePoint[], track: ResolvedTrack): RoutePoint[] {
  const designator = formatTrackDesignator(track);
  return waypoints.map((point) => (point.via === designator ? createDirectPoint(point) : point));
}

export function estimateWaypointTime(route: FlownRoute, index: number, departAt: Date): Date {
  const distanceNm = computePathDistanceNm(route.waypoints.slice(0, index + 1));
  return addMinutes(departAt, sampleProfile(route.profile, distanceNm).elapsedMin);
}

/** The time to which a track's window applies: at 30°W for NAT, at the entry for PACOTS. */
export function estimateCrossingTime(route: FlownRoute, span: OceanSpan, departAt: Date): Date {
  const distanceNm =
    span.system === 'NAT'
      ? measureToMeridianNm(route.waypoints, MID_OCEAN_MERIDIANS.NAT.lon)
      : null;
  return distanceNm === null
    ? estimateWaypointTime(route, span.entryIndex, departAt)
    : addMinutes(departAt, sampleProfile(route.profile, distanceNm).elapsedMin);
}
