import { describe, expect, it } from 'vitest';

import { createTrack } from '../../../test/support/trackFixtures.ts';
import { mergeTracks } from './mergeTracks.ts';

const TRACK_V = createTrack('50/50 52/40', { id: 'V' });
const TRACK_W = createTrack('49/50 51/40', { id: 'W' });

describe('mergeTracks', () => {
  it('adds a second part of the same message', () => {
    expect(mergeTracks([TRACK_V], [TRACK_W])).toEqual([TRACK_V, TRACK_W]);
  });

  it('replaces the stored version of a track', () => {
    const correctedTrack = { ...TRACK_V, levels: [350] };
    expect(mergeTracks([TRACK_V], [correctedTrack])).toEqual([correctedTrack]);
  });

  it('drops a track that a reissue no longer has', () => {
    const reissuedTrack = { ...TRACK_V, tmi: '001A' };
    expect(mergeTracks([TRACK_V, TRACK_W], [reissuedTrack])).toEqual([reissuedTrack]);
  });
});
