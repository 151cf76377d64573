import { getTrackKey, type OceanicTrack, type PublishedTrack } from './track.ts';

export function createPastedTrack(track: PublishedTrack, now: Date): OceanicTrack {
  return { ...track, source: 'PASTED', fetchedAt: now.toISOString() };
}

/** Whether `track` belongs to a set that `other` reissues, as TMI 123A does to 123. */
function isReissuedBy(track: OceanicTrack, other: OceanicTrack): boolean {
  const isSameSet = track.direction === other.direction && track.validFrom === other.validFrom;
  return isSameSet && track.tmi !== null && other.tmi !== null && other.tmi > track.tmi;
}

/** A track pasted again replaces its earlier version, and a reissue replaces its whole set. */
export function mergePastedTracks(
  storedTracks: readonly OceanicTrack[],
  newTracks: readonly OceanicTrack[],
): OceanicTrack[] {
  const isReplaced = (track: OceanicTrack): boolean =>
    newTracks.some(
      (other) => getTrackKey(other) === getTrackKey(track) || isReissuedBy(track, other),
    );
  return [...storedTracks.filter((track) => !isReplaced(track)), ...newTracks];
}
