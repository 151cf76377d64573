import {
  getTrackStatus,
  type ResolvedTrack,
  type TrackDirection,
  type TrackStatus,
} from '@thirty-west/core/oceanic';

const STATUS_ORDER: TrackStatus[] = ['ACTIVE', 'UPCOMING', 'EXPIRED'];

export interface DirectionGroup {
  direction: TrackDirection;
  /** Active tracks first, then upcoming ones, then expired ones. */
  tracks: ResolvedTrack[];
  /** Those of the tracks that have not expired. */
  tmis: string[];
}

/** The direction that can be flown soonest comes first. `tracks` are in order of their windows. */
export function groupByDirection(tracks: readonly ResolvedTrack[], now: Date): DirectionGroup[] {
  const sortedTracks = STATUS_ORDER.flatMap((status) =>
    tracks.filter((track) => getTrackStatus(track, now) === status),
  );
  const directions = new Set(sortedTracks.map(({ direction }) => direction));
  return [...directions].map((direction) => {
    const groupTracks = sortedTracks.filter((track) => track.direction === direction);
    const tmis = groupTracks
      .filter((track) => getTrackStatus(track, now) !== 'EXPIRED')
      .flatMap(({ tmi }) => tmi ?? []);
    return { direction, tracks: groupTracks, tmis: [...new Set(tmis)] };
  });
}
