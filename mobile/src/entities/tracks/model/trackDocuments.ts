import {
  NO_TRACK_CORRECTIONS,
  oceanicTrackSchema,
  trackCorrectionsSchema,
  type OceanicTrack,
  type TrackCorrections,
} from '@thirty-west/core/oceanic';

import type { StoredDocument } from '@/shared/storage';

export const pastedTracksDocument: StoredDocument<OceanicTrack[]> = {
  key: 'pastedTracks',
  schema: oceanicTrackSchema.array(),
  defaultValue: [],
};

export const trackCorrectionsDocument: StoredDocument<TrackCorrections> = {
  key: 'trackCorrections',
  schema: trackCorrectionsSchema,
  defaultValue: NO_TRACK_CORRECTIONS,
};
