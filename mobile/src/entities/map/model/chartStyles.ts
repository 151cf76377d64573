import type { RoutePoint } from '@thirty-west/core/route';

import type { LabelStyle, LineStyle, SymbolStyle } from '@/shared/map/model';

type Shape = Pick<SymbolStyle, 'path' | 'radiusPx'>;
type PointKind = RoutePoint['kind'];

/** Returns the pen to the centre, so that another part of the symbol can follow. */
function formatCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `m-${radius} 0${arc} ${2 * radius} 0${arc} -${2 * radius} 0zm${radius} 0`;
}

function createCircle(radiusPx: number): Shape {
  return { path: formatCircle(radiusPx), radiusPx };
}

/** A round line cap turns each of these very short strokes into a dot. */
function formatDottedRing(radius: number, dotCount: number): string {
  return Array.from({ length: dotCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / dotCount;
    const [x, y] = [radius * Math.cos(angle), radius * Math.sin(angle)];
    return `m${x.toFixed(2)} ${y.toFixed(2)}h.1h-.1m${(-x).toFixed(2)} ${(-y).toFixed(2)}`;
  }).join('');
}

/** The symbols of ICAO charts. A coordinate has the four-pointed star of a waypoint. */
const SHAPES: Record<PointKind, Shape> = {
  AIRPORT: { path: `${formatCircle(4)}m0-4v-2m0 10v2m-4-6h-2m10 0h2`, radiusPx: 6 },
  VOR: { path: `${formatCircle(0.5)}m-5.5 0l2.75 4.75h5.5l2.75-4.75-2.75-4.75h-5.5z`, radiusPx: 6 },
  NDB: { path: formatCircle(1.8) + formatDottedRing(5, 12), radiusPx: 6 },
  FIX: { path: 'm0-4.4l4 7h-8z', radiusPx: 4.5 },
  COORDINATE: {
    path: 'm0-5.5l1.6 3.9 3.9 1.6-3.9 1.6-1.6 3.9-1.6-3.9-3.9-1.6 3.9-1.6z',
    radiusPx: 5.5,
  },
};

/** Nose up. */
const AIRCRAFT_SHAPE: Shape = {
  path: 'm0-16c1.8 0 2.8 2.4 2.8 5v5.5l12.7 8.5v4l-12.7-4v6.5l4.2 3.3v3.2l-7-1.8-7 1.8v-3.2l4.2-3.3v-6.5l-12.7 4v-4l12.7-8.5v-5.5c0-2.6 1-5 2.8-5z',
  radiusPx: 16,
};

function createSymbolSet(
  setName: string,
  getPaint: (kind: PointKind) => Pick<SymbolStyle, 'fill' | 'stroke' | 'strokeWidthPx'>,
): Record<PointKind, SymbolStyle> {
  const createSymbol = (kind: PointKind): SymbolStyle => ({
    name: `${setName}-${kind.toLowerCase()}`,
    ...SHAPES[kind],
    ...getPaint(kind),
  });
  return {
    AIRPORT: createSymbol('AIRPORT'),
    VOR: createSymbol('VOR'),
    NDB: createSymbol('NDB'),
    FIX: createSymbol('FIX'),
    COORDINATE: createSymbol('COORDINATE'),
  };
}

const CHART_SYMBOL_COLORS = {
  AIRPORT: 'secondary',
  VOR: 'airway',
  NDB: 'good',
  FIX: 'airway',
  COORDINATE: 'airway',
} as const;

export const CHART_SYMBOLS = createSymbolSet('chart', (kind) => ({
  fill: kind === 'NDB' ? null : 'land',
  stroke: CHART_SYMBOL_COLORS[kind],
  strokeWidthPx: kind === 'FIX' || kind === 'COORDINATE' ? 0.9 : 1.3,
}));

export const ROUTE_SYMBOLS = createSymbolSet('route', (kind) => ({
  fill: 'page',
  stroke: 'accent',
  strokeWidthPx: kind === 'AIRPORT' ? 2.2 : 1.6,
}));

export const LIST_SYMBOLS = createSymbolSet('list', () => ({
  fill: null,
  stroke: 'quiet',
  strokeWidthPx: 1.1,
}));

export const SYMBOLS = {
  smallAirport: {
    name: 'small-airport',
    ...createCircle(3),
    fill: 'land',
    stroke: 'quiet',
    strokeWidthPx: 1.1,
  },
  routeEnd: {
    name: 'route-end',
    ...createCircle(4.5),
    fill: 'page',
    stroke: 'accent',
    strokeWidthPx: 2.2,
  },
  selection: {
    name: 'selection',
    ...createCircle(13),
    fill: null,
    stroke: 'accent',
    strokeWidthPx: 2,
  },
  aircraft: {
    name: 'aircraft',
    ...AIRCRAFT_SHAPE,
    fill: 'text',
    stroke: 'page',
    strokeWidthPx: 1.2,
  },
  lostAircraft: {
    name: 'lost-aircraft',
    ...AIRCRAFT_SHAPE,
    fill: 'line',
    stroke: 'quiet',
    strokeWidthPx: 1.2,
  },
} satisfies Record<string, SymbolStyle>;

export const LINE_STYLES = {
  route: { name: 'route', color: 'accent', widthPx: 2.5, opacity: 1, isDashed: false },
  alternate: { name: 'alternate', color: 'accent', widthPx: 1.5, opacity: 0.8, isDashed: true },
  airway: { name: 'airway', color: 'airway', widthPx: 0.7, opacity: 0.4, isDashed: false },
  faintAirway: { name: 'airway', color: 'airway', widthPx: 0.6, opacity: 0.28, isDashed: false },
  track: { name: 'track', color: 'airway', widthPx: 1.4, opacity: 1, isDashed: false },
  faintTrack: { name: 'track', color: 'airway', widthPx: 0.9, opacity: 0.55, isDashed: false },
  mutedTrack: { name: 'muted-track', color: 'quiet', widthPx: 1.2, opacity: 0.6, isDashed: true },
  // Translucent, because it is drawn over the route and its labels.
  trail: { name: 'trail', color: 'good', widthPx: 7, opacity: 0.35, isDashed: false },
  headingVector: {
    name: 'heading-vector',
    color: 'text',
    widthPx: 1.6,
    opacity: 1,
    isDashed: true,
  },
} satisfies Record<string, LineStyle>;

export const LABEL_STYLES = {
  routeAirport: { color: 'text', fontSizePx: 13, isBold: true, background: 'halo' },
  routePoint: { color: 'accent', fontSizePx: 11, isBold: true, background: 'halo' },
  routeAirway: { color: 'accent', fontSizePx: 9, isBold: true, background: 'box' },
  airport: { color: 'secondary', fontSizePx: 11, isBold: true, background: 'halo' },
  minorAirport: { color: 'secondary', fontSizePx: 10, isBold: false, background: 'none' },
  vor: { color: 'airway', fontSizePx: 10, isBold: true, background: 'none' },
  ndb: { color: 'good', fontSizePx: 10, isBold: true, background: 'none' },
  fix: { color: 'quiet', fontSizePx: 10, isBold: false, background: 'none' },
  airway: { color: 'airway', fontSizePx: 9, isBold: false, background: 'box' },
  trackPoint: { color: 'quiet', fontSizePx: 10, isBold: false, background: 'halo' },
  track: { color: 'airway', fontSizePx: 11, isBold: true, background: 'halo' },
  mutedTrack: { color: 'quiet', fontSizePx: 11, isBold: true, background: 'halo' },
} satisfies Record<string, LabelStyle>;
