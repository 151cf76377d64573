import type { PublishedTrack, ValidityWindow } from '../track.ts';
import { findFixListError } from './fixList.ts';
import { acceptTrack, rejectTrack, type ParsedTracks } from './message.ts';

interface PacificTrackFields extends Pick<
  PublishedTrack,
  'id' | 'fixes' | 'feederRoutes' | 'remarks'
> {
  window: ValidityWindow;
  /** Whether the text ends inside the list of fixes. */
  isTruncated: boolean;
}

/** Validates the fields that the Oakland and Fukuoka formats share. */
export function buildPacificTrack(fields: PacificTrackFields): ParsedTracks {
  const { id, fixes, feederRoutes, remarks, window, isTruncated } = fields;
  const identity = { system: 'PACOTS', id } as const;
  // Numbered tracks are eastbound and lettered ones westbound, whichever centre issues them.
  const direction = /^\d/.test(id) ? 'EAST' : 'WEST';
  const fixListError = findFixListError(fixes, direction);
  if (fixListError) return rejectTrack(identity, fixListError);
  if (isTruncated) {
    return rejectTrack(identity, 'is cut off before its last point');
  }

  return acceptTrack({
    ...identity,
    ...window,
    direction,
    fixes,
    levels: [],
    tmi: null,
    pbcs: null,
    narRoutes: [],
    feederRoutes,
    remarks,
  });
}
