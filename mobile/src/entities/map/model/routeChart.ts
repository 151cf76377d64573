import type { Position } from '@thirty-west/core/geo';

import {
  createLabelLayout,
  findTapTarget,
  fitProjection,
  sampleGreatCircles,
  type Point,
  type Projection,
  type Scene,
  type Size,
} from '@/shared/map/model';

import { LINE_STYLES, SYMBOLS } from './chartStyles';
import { buildTrackLines, placeTrackLabels, type ChartTrack } from './trackLayer';

/** The top inset leaves room for a card's pill. */
const INSETS = { top: 44, right: 32, bottom: 28, left: 32 };
/** Shown when there is neither a route nor a track. */
const NORTH_ATLANTIC: Position[] = [
  { lat: 38, lon: -70 },
  { lat: 60, lon: 0 },
];

export function buildRouteChart(
  route: readonly Position[],
  tracks: readonly ChartTrack[],
  size: Size,
  alsoInView: readonly Position[] = [],
): { projection: Projection; scene: Scene } {
  const routeLine = { style: LINE_STYLES.route, paths: [sampleGreatCircles(route)] };
  const lines = [...buildTrackLines(tracks), routeLine];
  const positions = lines.flatMap(({ paths }) => paths.flat()).concat(alsoInView);
  const projection = fitProjection(positions.length > 0 ? positions : NORTH_ATLANTIC, {
    size,
    insets: INSETS,
  });

  const markers = [...route.slice(0, 1), ...route.slice(-1)].map((position) => ({
    position,
    symbol: SYMBOLS.routeEnd,
  }));
  const layout = createLabelLayout(projection);
  markers.forEach(layout.reserveMarker);
  return {
    projection,
    scene: { lines, markers, labels: placeTrackLabels(tracks, layout, projection) },
  };
}

export function findTrackKeyAt(
  tap: Point,
  tracks: readonly ChartTrack[],
  { projectPosition }: Projection,
): string | null {
  const samples = tracks.flatMap(({ key, points }) =>
    sampleGreatCircles(points).map((position) => ({ key, point: projectPosition(position) })),
  );
  return findTapTarget(samples, tap)?.key ?? null;
}
