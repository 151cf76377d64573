import type { OceanicOption, TrackOption, TrackRanking } from './rankTracks.ts';
import { getTrackStatus, isInWindow } from './trackWindow.ts';

/** A track that takes this much longer than the route off the tracks serves other traffic. */
const MAX_COMPETITIVE_TIME_RATIO = 1.08;

export function isCompetitive({ flight }: TrackOption, { offTrackOption }: TrackRanking): boolean {
  return flight.fuel.eteMin <= offTrackOption.flight.fuel.eteMin * MAX_COMPETITIVE_TIME_RATIO;
}

/** The fastest track that has not expired and whose window holds the flight's crossing. */
export function findFastestTrack({ trackOptions }: TrackRanking, now: Date): TrackOption | null {
  const isUsable = ({ track, crossingAt }: TrackOption): boolean =>
    isInWindow(track, crossingAt) && getTrackStatus(track, now) !== 'EXPIRED';
  return trackOptions.find(isUsable) ?? null;
}

/** The fastest track or, when none is both usable and competitive, the route off the tracks. */
export function recommendOption(ranking: TrackRanking, now: Date): OceanicOption {
  const fastestTrack = findFastestTrack(ranking, now);
  return fastestTrack && isCompetitive(fastestTrack, ranking)
    ? fastestTrack
    : ranking.offTrackOption;
}
