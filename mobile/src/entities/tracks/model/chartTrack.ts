import { getSourcedTrackKey, type ResolvedTrack } from '@thirty-west/core/oceanic';

import type { ChartTrack } from '@/entities/map';

export function createChartTrack(track: ResolvedTrack, tone: ChartTrack['tone']): ChartTrack {
  return { key: getSourcedTrackKey(track), label: track.id, points: track.points, tone };
}
