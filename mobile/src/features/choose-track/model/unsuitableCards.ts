import {
  describeUnsuitableTrack,
  getTrackStatus,
  type TrackRanking,
  type TrackSystem,
} from '@thirty-west/core/oceanic';

import { createTrackCardModel, type TrackCardModel } from '@/entities/tracks';

/** The tracks of `system` that the flight cannot use, those in its own direction first. */
export function createUnsuitableCards(
  ranking: TrackRanking,
  system: TrackSystem,
  now: Date,
): TrackCardModel[] {
  const newlyExpired = ranking.trackOptions
    .filter(({ track }) => getTrackStatus(track, now) === 'EXPIRED')
    .map(({ track }) => ({ track, reason: 'EXPIRED' as const }));
  const entries = [...newlyExpired, ...ranking.unsuitableTracks].filter(
    ({ track }) => track.system === system,
  );
  const direction = ranking.crossing?.direction;
  return [
    ...entries.filter(({ track }) => track.direction === direction),
    ...entries.filter(({ track }) => track.direction !== direction),
  ].map(({ track, reason }) => {
    const card = createTrackCardModel(track, now);
    // These two reasons are on every card of such a track already.
    const isStated = reason === 'EXPIRED' || reason === 'UNPLACED_FIX';
    return isStated ? card : { ...card, note: describeUnsuitableTrack(track, reason) };
  });
}
