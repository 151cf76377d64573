import {
  formatTrackName,
  type PublishedTrack,
  type TrackIdentity,
  type ValidityWindow,
} from '../track.ts';

/** One message's normalized text, with what its envelope says about it. */
export interface TrackMessage {
  text: string;
  /** Takes precedence over a window in `text`. */
  window?: ValidityWindow;
  /** The issuing centre's ICAO code. */
  issuer?: string;
  issuedAtMs?: number;
  notamNumber?: string;
}

/** `description` is shown to the pilot. */
export interface TrackProblem {
  kind: 'REJECTED_TRACK' | 'MISSING_PART' | 'UNREADABLE_INPUT';
  description: string;
}

export interface ParsedTracks {
  tracks: PublishedTrack[];
  problems: TrackProblem[];
}

export function acceptTrack(track: PublishedTrack): ParsedTracks {
  return { tracks: [track], problems: [] };
}

export function reportProblem(kind: TrackProblem['kind'], description: string): ParsedTracks {
  return { tracks: [], problems: [{ kind, description }] };
}

/** `reason` completes a sentence whose subject is the track. */
export function rejectTrack(track: TrackIdentity, reason: string): ParsedTracks {
  return reportProblem('REJECTED_TRACK', `${formatTrackName(track)} ${reason}.`);
}

export function mergeParsedTracks(results: ParsedTracks[]): ParsedTracks {
  return {
    tracks: results.flatMap(({ tracks }) => tracks),
    problems: results.flatMap(({ problems }) => problems),
  };
}
