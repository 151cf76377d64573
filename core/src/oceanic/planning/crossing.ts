import {
  computeDistanceNm,
  intersectMeridian,
  listLegs,
  normalizeLongitude,
  type Position,
} from '../../geo/index.ts';
import { TRACK_SYSTEMS, type TrackDirection, type TrackSystem } from '../track.ts';

/** A flight crosses an ocean when its great circle meets this stretch of meridian. */
export const MID_OCEAN_MERIDIANS = {
  NAT: { lon: -30, minLat: 25, maxLat: 80 },
  PACOTS: { lon: 180, minLat: 10, maxLat: 72 },
} satisfies Record<TrackSystem, unknown>;

export interface OceanCrossing {
  system: TrackSystem;
  direction: TrackDirection;
}

/** The distance along `route` to its first crossing of the meridian `lon`, if it has one. */
export function measureToMeridianNm(route: readonly Position[], lon: number): number | null {
  let distanceNm = 0;
  for (const [from, to] of listLegs(route)) {
    const intersection = intersectMeridian(from, to, lon);
    if (intersection) return distanceNm + computeDistanceNm(from, intersection);
    distanceNm += computeDistanceNm(from, to);
  }
  return null;
}

/** Null unless the flight crosses the North Atlantic or the North Pacific. */
export function findOceanCrossing(dep: Position, dest: Position): OceanCrossing | null {
  const system = TRACK_SYSTEMS.find((candidate) => {
    const { lon, minLat, maxLat } = MID_OCEAN_MERIDIANS[candidate];
    const intersection = intersectMeridian(dep, dest, lon);
    return intersection && intersection.lat >= minLat && intersection.lat <= maxLat;
  });
  const direction = normalizeLongitude(dest.lon - dep.lon) > 0 ? 'EAST' : 'WEST';
  return system ? { system, direction } : null;
}
