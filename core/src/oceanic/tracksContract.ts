import type { TrackSystem } from './track.ts';

export const TRACKS_PATH = '/tracks';

/**
 * Response headers of `GET /tracks` that hold the ISO time of each feed's last good read.
 * A system whose header is absent is unavailable, which differs from having no tracks.
 */
export const TRACK_UPDATED_AT_HEADERS: Record<TrackSystem, string> = {
  NAT: 'tracks-nat-updated-at',
  PACOTS: 'tracks-pacots-updated-at',
};
