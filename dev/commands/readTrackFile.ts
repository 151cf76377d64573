import { readFile } from 'node:fs/promises';

import {
  createPastedTrack,
  parseTrackText,
  resolveTracks,
  type ResolvedTrack,
  type TrackProblem,
} from '@thirty-west/core/oceanic';

import { openNavDatabase } from '../node/openNavDatabase.ts';

/** Parses and resolves a saved feed response or message, as the app does with pasted text. */
export async function readTrackFile(
  path: string,
  now: Date,
): Promise<{ tracks: ResolvedTrack[]; problems: TrackProblem[] }> {
  const { tracks, problems } = parseTrackText(await readFile(path, 'utf8'), now);
  const pastedTracks = tracks.map((track) => createPastedTrack(track, now));
  return { tracks: await resolveTracks(pastedTracks, openNavDatabase()), problems };
}
