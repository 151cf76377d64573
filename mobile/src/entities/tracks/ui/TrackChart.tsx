import { computeTrueCourseDeg, offsetPosition, type Position } from '@thirty-west/core/geo';
import { getSourcedTrackKey, type ResolvedTrack, type TrackPoint } from '@thirty-west/core/oceanic';
import { useMemo, type ReactElement } from 'react';

import { RouteChart, type ChartTrack } from '@/entities/map';
import { Card } from '@/shared/ui';

const DEFAULT_HEIGHT = 204;
/** Tracks start and end offshore. This much beyond them brings both coasts into view. */
const COAST_MARGIN_NM = 330;
const NO_ROUTE: Position[] = [];

interface TrackChartProps {
  tracks: readonly ChartTrack[];
  route?: readonly Position[];
  height?: number;
  onPressTrack?: (trackKey: string) => void;
  accessibilityLabel: string;
}

export function createChartTrack(
  track: ResolvedTrack,
  tone: ChartTrack['tone'],
): ChartTrack<TrackPoint> {
  return { key: getSourcedTrackKey(track), label: track.id, points: track.points, tone };
}

function listCoastPositions({ points }: ChartTrack): Position[] {
  const [entry, exit] = [points[0], points.at(-1)];
  if (!entry || !exit) return [];
  const extendBeyond = (end: Position, otherEnd: Position): Position =>
    offsetPosition(end, computeTrueCourseDeg(end, otherEnd), -COAST_MARGIN_NM);
  return [extendBeyond(entry, exit), extendBeyond(exit, entry)];
}

export function TrackChart({
  tracks,
  route = NO_ROUTE,
  height = DEFAULT_HEIGHT,
  ...chartProps
}: TrackChartProps): ReactElement {
  const hasRoute = route.length > 0;
  const coastPositions = useMemo(
    () => (hasRoute ? [] : tracks.flatMap(listCoastPositions)),
    [hasRoute, tracks],
  );
  return (
    <Card padding="none">
      <RouteChart
        height={height}
        route={route}
        tracks={tracks}
        alsoInView={coastPositions}
        {...chartProps}
      />
    </Card>
  );
}
