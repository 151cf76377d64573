import { getAircraft } from '../../aircraft/index.ts';
import { computeDistanceNm, computePathDistanceNm } from '../../geo/index.ts';
import type { ResolvedTrack } from '../track.ts';
import { findOceanCrossing } from './crossing.ts';
import type { OceanicRequest } from './request.ts';
import { selectTrackCruiseFt } from './trackLevel.ts';
import { getTrackStatus } from './trackWindow.ts';

/** No jet stream repays a route this much longer than the great circle. */
const MAX_DISTANCE_RATIO = 1.18;

export type UnsuitableReason =
  | 'EXPIRED'
  | 'OTHER_OCEAN'
  | 'OPPOSITE_DIRECTION'
  | 'ABOVE_CEILING'
  | 'UNPLACED_FIX'
  | 'LARGE_DETOUR';

/** The first reason why the flight cannot use `track`, or null when it can. */
export function findUnsuitableReason(
  track: ResolvedTrack,
  { airports: { dep, dest }, aircraftId, cruiseFt, now }: OceanicRequest,
): UnsuitableReason | null {
  const crossing = findOceanCrossing(dep, dest);
  if (getTrackStatus(track, now) === 'EXPIRED') return 'EXPIRED';
  if (track.system !== crossing?.system) return 'OTHER_OCEAN';
  if (track.direction !== crossing.direction) return 'OPPOSITE_DIRECTION';
  if (selectTrackCruiseFt(track, getAircraft(aircraftId), cruiseFt) === null)
    return 'ABOVE_CEILING';
  if (track.unplaced.length > 0) return 'UNPLACED_FIX';

  const distanceNm = computePathDistanceNm([dep, ...track.points, dest]);
  return distanceNm > computeDistanceNm(dep, dest) * MAX_DISTANCE_RATIO ? 'LARGE_DETOUR' : null;
}
