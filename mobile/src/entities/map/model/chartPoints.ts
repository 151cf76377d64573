import type { AirportSummary, Navpoint } from '@thirty-west/core/navdata';
import type { RoutePoint } from '@thirty-west/core/route';

import {
  clamp,
  type LabelContent,
  type Point,
  type Projection,
  type SymbolStyle,
} from '@/shared/map/model';

import type { ChartDetail } from './chartDetail';
import { CHART_SYMBOLS, LABEL_STYLES, ROUTE_SYMBOLS, SYMBOLS } from './chartStyles';
import { formatNavaidFrequency } from './pointText';
import { isSamePoint, type MapPoint } from './mapPoint';
import type { NavFeatures } from './navFeatures';

/** A point that is drawn, with its label, if there is room for it. It is also its own marker. */
export interface ChartPoint extends LabelContent {
  position: MapPoint;
  symbol: SymbolStyle;
  /** The clear distance that the symbol needs around it. */
  spacingPx: number;
  labelDirections?: Point[];
}

const NAVPOINT_LABEL_STYLES = {
  VOR: LABEL_STYLES.vor,
  NDB: LABEL_STYLES.ndb,
  FIX: LABEL_STYLES.fix,
};
const NAVPOINT_SPACINGS_PX = { VOR: 2, NDB: 10, FIX: 10 };
const ROUTE_POINT_SPACING_PX = 8;
const SMALL_AIRPORT_SPACING_PX = 10;
const BESIDE_RISING_LINE: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: 1 },
];
const BESIDE_FALLING_LINE: Point[] = [
  { x: 1, y: -1 },
  { x: -1, y: 1 },
];

/** Extra room for each symbol as the chart zooms out, which keeps an overview uncluttered. */
function computeOverviewSpacingPx(zoom: number): number {
  return clamp(12 * (6.75 - zoom), 0, 30);
}

/** "LON 113.60" */
function formatIdentWithFrequency(navpoint: Navpoint): string {
  const frequency = formatNavaidFrequency(navpoint);
  return frequency ? `${navpoint.ident} ${frequency.value}` : navpoint.ident;
}

export function createPlainChartPoint(point: MapPoint): ChartPoint {
  const style = point.kind === 'AIRPORT' ? LABEL_STYLES.airport : LABEL_STYLES.fix;
  return {
    position: point,
    symbol: CHART_SYMBOLS[point.kind],
    text: point.ident,
    style,
    spacingPx: 2,
  };
}

/** The corners around `path[index]` that the line through it leaves free. */
function selectLabelDirections(
  path: readonly MapPoint[],
  index: number,
  { projectPosition }: Projection,
): Point[] {
  const neighbours = path.slice(Math.max(0, index - 1), index + 2).map(projectPosition);
  const [first, last] = [neighbours[0], neighbours.at(-1)];
  const isRising = first && last && (last.x - first.x) * (last.y - first.y) < 0;
  return isRising ? BESIDE_RISING_LINE : BESIDE_FALLING_LINE;
}

export function listTrackPoints(points: readonly MapPoint[], projection: Projection): ChartPoint[] {
  return points.map((point, index) => ({
    ...createPlainChartPoint(point),
    style: LABEL_STYLES.trackPoint,
    labelDirections: selectLabelDirections(points, index, projection),
  }));
}

/** The departure and the destination. Each is labelled on the side away from the route. */
export function listRouteEndPoints(route: readonly RoutePoint[]): ChartPoint[] {
  return [
    [route[0], route[Math.ceil(route.length / 4)]],
    [route.at(-1), route.at(-1 - Math.ceil(route.length / 4))],
  ].flatMap(([airport, inward]) => {
    if (!airport || !inward) return [];
    const y = inward.lat > airport.lat ? 1 : -1;
    return {
      position: airport,
      symbol: ROUTE_SYMBOLS[airport.kind],
      text: airport.ident,
      style: LABEL_STYLES.routeAirport,
      spacingPx: 0,
      labelDirections: [
        { x: 0, y },
        { x: 1, y: 0 },
        { x: -1, y: 0 },
        { x: 0, y: -y },
      ],
    };
  });
}

/** The points between the airports, navaids first, with their frequencies where known. */
export function listRoutePoints(
  route: readonly RoutePoint[],
  projection: Projection,
  frequencySources: readonly Navpoint[],
): ChartPoint[] {
  const navaids = frequencySources.filter(({ freq }) => freq !== null);
  const points = route.slice(1, -1).map((point, index): ChartPoint => {
    const navaid = navaids.find((candidate) => isSamePoint(candidate, point));
    return {
      position: point,
      symbol: ROUTE_SYMBOLS[point.kind],
      text: navaid ? formatIdentWithFrequency(navaid) : point.ident,
      style: LABEL_STYLES.routePoint,
      spacingPx: ROUTE_POINT_SPACING_PX,
      labelDirections: selectLabelDirections(route, index + 1, projection),
    };
  });
  const isFix = ({ position }: ChartPoint): boolean => position.kind === 'FIX';
  return [...points.filter((point) => !isFix(point)), ...points.filter(isFix)];
}

/** Airports, navaids and fixes, in the order in which they get room. */
export function listNavPoints(
  features: NavFeatures,
  detail: ChartDetail,
  zoom: number,
): ChartPoint[] {
  const overviewSpacingPx = computeOverviewSpacingPx(zoom);

  function listAirports(size: AirportSummary['size']): ChartPoint[] {
    if (!detail.airportSizes.includes(size)) return [];
    const isSmall = size === 'SMALL';
    return features.airports
      .filter((airport) => airport.size === size)
      .map(({ icao, lat, lon }) => ({
        position: { ident: icao, kind: 'AIRPORT', lat, lon },
        symbol: isSmall ? SYMBOLS.smallAirport : CHART_SYMBOLS.AIRPORT,
        text: icao,
        style: size === 'LARGE' ? LABEL_STYLES.airport : LABEL_STYLES.minorAirport,
        spacingPx: isSmall ? SMALL_AIRPORT_SPACING_PX : overviewSpacingPx,
      }));
  }

  function listNavpoints(kind: Navpoint['kind']): ChartPoint[] {
    if (!detail.navpointKinds.includes(kind)) return [];
    return features.navpoints
      .filter((navpoint) => navpoint.kind === kind)
      .map((navpoint) => ({
        position: navpoint,
        symbol: CHART_SYMBOLS[kind],
        text: detail.hasFrequencies ? formatIdentWithFrequency(navpoint) : navpoint.ident,
        style: NAVPOINT_LABEL_STYLES[kind],
        spacingPx: NAVPOINT_SPACINGS_PX[kind] + overviewSpacingPx,
      }));
  }

  return [
    ...listAirports('LARGE'),
    ...listNavpoints('VOR'),
    ...listAirports('MEDIUM'),
    ...listNavpoints('NDB'),
    ...listNavpoints('FIX'),
    ...listAirports('SMALL'),
  ];
}
