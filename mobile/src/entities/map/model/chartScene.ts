import { listLegs, type Position } from '@thirty-west/core/geo';
import type { RoutePoint } from '@thirty-west/core/route';

import {
  addOverscan,
  computeGreatCircleStepDeg,
  createLabelLayout,
  createMercatorProjection,
  findTapTarget,
  sampleGreatCircles,
  type Label,
  type LineGroup,
  type Marker,
  type Scene,
  type Viewport,
} from '@/shared/map/model';

import { buildAirwayLines, placeLegLabels, type NamedLeg } from './airwayLayer';
import { selectChartDetail, type AirwayLayer, type ChartDetail } from './chartDetail';
import {
  createPlainChartPoint,
  listNavPoints,
  listRouteEndPoints,
  listRoutePoints,
  listTrackPoints,
  type ChartPoint,
} from './chartPoints';
import { LABEL_STYLES, LINE_STYLES, SYMBOLS } from './chartStyles';
import { isSamePoint, type MapPoint } from './mapPoint';
import type { NavFeatures } from './navFeatures';
import {
  buildTrackLines,
  isTrackNearCanvas,
  placeTrackLabels,
  type ChartTrack,
} from './trackLayer';

export interface ChartContent {
  /** Empty without a plan. */
  route: readonly RoutePoint[];
  alternate: MapPoint | null;
  tracks: readonly ChartTrack<MapPoint>[];
  /** Null while the enroute layer is off. */
  airwayLayer: AirwayLayer | null;
  selectedPoint: MapPoint | null;
}

export interface ChartScene extends Scene {
  /** The points that are drawn, and so can be tapped. */
  points: MapPoint[];
}

function buildRouteLines({ route, alternate }: ChartContent, stepDeg: number): LineGroup[] {
  const diversion = alternate ? [...route.slice(-1), alternate] : [];
  return [
    { style: LINE_STYLES.alternate, paths: [sampleGreatCircles(diversion, stepDeg)] },
    { style: LINE_STYLES.route, paths: [sampleGreatCircles(route, stepDeg)] },
  ];
}

function listRouteLegs(route: readonly RoutePoint[], detail: ChartDetail): NamedLeg[] {
  if (!detail.hasLegNames) return [];
  return listLegs(route).flatMap(([from, to]) =>
    to.via ? { from, to, text: to.via, style: LABEL_STYLES.routeAirway } : [],
  );
}

function listTrackLegs(tracks: readonly ChartTrack[]): NamedLeg[] {
  return tracks.flatMap(({ points, label }) =>
    listLegs(points).map(([from, to]) => ({ from, to, text: label, style: LABEL_STYLES.airway })),
  );
}

function listAirwayLegs({ segments }: NavFeatures, detail: ChartDetail): NamedLeg[] {
  if (!detail.airwayLayer || !detail.hasAirwayNames) return [];
  return segments.map(({ from, to, names }) => ({
    from,
    to,
    text: names.slice(0, 2).join('/'),
    style: LABEL_STYLES.airway,
  }));
}

/** Decides what the map shows in `viewport`. Whatever is placed first has priority for room. */
export function buildChartScene(
  viewport: Viewport,
  content: ChartContent,
  features: NavFeatures,
): ChartScene {
  const { route, alternate, selectedPoint } = content;
  const { zoom } = viewport.camera;
  const detail = selectChartDetail(zoom, content.airwayLayer);
  const projection = createMercatorProjection(addOverscan(viewport));
  const layout = createLabelLayout(projection);
  const tracks = content.tracks.filter((track) => isTrackNearCanvas(track, projection, zoom));

  const endPoints = listRouteEndPoints(route);
  const routePoints = [
    ...(alternate ? [createPlainChartPoint(alternate)] : []),
    ...listRoutePoints(route, projection, detail.hasFrequencies ? features.navpoints : []),
  ];
  const otherPoints = [
    ...(detail.hasTrackPoints ? tracks : []).flatMap(({ points }) =>
      listTrackPoints(points, projection),
    ),
    ...listNavPoints(features, detail, zoom),
  ];
  const selection =
    selectedPoint &&
    ([...endPoints, ...routePoints, ...otherPoints].find(({ position }) =>
      isSamePoint(position, selectedPoint),
    ) ??
      createPlainChartPoint(selectedPoint));
  const selectionRing = selection && { position: selection.position, symbol: SYMBOLS.selection };

  // The selection and the route's ends are drawn even where they overlap.
  const placedPoints = [...new Set([...(selection ? [selection] : []), ...endPoints])];
  const getFootprint = (point: ChartPoint): Marker =>
    (point === selection && selectionRing) || point;
  const labels: Label[] = [];

  function placePointLabel(point: ChartPoint): void {
    const label = layout.placeLabelBeside(getFootprint(point), point, point.labelDirections);
    if (label) labels.push(label);
  }

  function placePoint(point: ChartPoint): void {
    if (!layout.placeMarker(point, point.spacingPx)) return;
    placedPoints.push(point);
    placePointLabel(point);
  }

  function placeLeg(leg: NamedLeg): void {
    labels.push(...placeLegLabels(leg, layout, projection));
  }

  placedPoints.map(getFootprint).forEach(layout.reserveMarker);
  placedPoints.forEach(placePointLabel);
  routePoints.forEach(placePoint);
  listRouteLegs(route, detail).forEach(placeLeg);
  otherPoints.forEach(placePoint);
  if (detail.hasLegNames) listTrackLegs(tracks).forEach(placeLeg);
  else if (detail.hasTrackNames) labels.push(...placeTrackLabels(tracks, layout, projection));
  listAirwayLegs(features, detail).forEach(placeLeg);

  const stepDeg = computeGreatCircleStepDeg(zoom);
  return {
    lines: [
      buildAirwayLines(detail.airwayLayer ? features.segments : [], zoom),
      ...buildTrackLines(
        tracks,
        detail.hasTrackNames ? LINE_STYLES.track : LINE_STYLES.faintTrack,
        stepDeg,
      ),
      ...buildRouteLines(content, stepDeg),
    ],
    markers: selectionRing ? [...placedPoints, selectionRing] : placedPoints,
    labels,
    points: placedPoints.map(({ position }) => position),
  };
}

/** The drawn point under a tap at `position`. */
export function findPointAt(
  position: Position,
  scene: ChartScene,
  viewport: Viewport,
): MapPoint | null {
  const { projectPosition } = createMercatorProjection(viewport);
  const targets = scene.points.map((mapPoint) => ({ mapPoint, point: projectPosition(mapPoint) }));
  return findTapTarget(targets, projectPosition(position))?.mapPoint ?? null;
}
