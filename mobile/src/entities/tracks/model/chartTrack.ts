import { getSourcedTrackKey, type ResolvedTrack, type TrackPoint } from '@thirty-west/core/oceanic';

import type { ChartTrack } from '@/entities/map';

export function createChartTrack(
  track: ResolvedTrack,
  tone: ChartTrack['tone'],
): ChartTrack<TrackPoint> {
  return { key: getSourcedTrackKey(track), label: track.id, points: track.points, tone };
}
