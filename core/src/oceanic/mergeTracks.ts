import { getTrackKey, type PublishedTrack } from './track.ts';

/** Whether `track` belongs to a set that `other` reissues, as TMI 123A does to 123. */
function isReissuedBy(track: PublishedTrack, other: PublishedTrack): boolean {
  const isSameSet = track.direction === other.direction && track.validFrom === other.validFrom;
  return isSameSet && track.tmi !== null && other.tmi !== null && other.tmi > track.tmi;
}

/** A new track replaces its stored version, and a reissue replaces its whole set. */
export function mergeTracks<Track extends PublishedTrack>(
  storedTracks: readonly Track[],
  newTracks: readonly Track[],
): Track[] {
  const isReplaced = (track: Track): boolean =>
    newTracks.some(
      (other) => getTrackKey(other) === getTrackKey(track) || isReissuedBy(track, other),
    );
  return [...storedTracks.filter((track) => !isReplaced(track)), ...newTracks];
}
