import { geoStream, type GeoProjection } from 'd3-geo';
import type { MultiLineString, MultiPolygon } from 'geojson';

export type Polyline = [x: number, y: number][];

/** Projects `geometry`, cut along the projection's edge. Rings are returned closed. */
export function projectGeometry(
  geometry: MultiPolygon | MultiLineString,
  projection: GeoProjection,
): Polyline[] {
  const polylines: Polyline[] = [];
  const ignoreEvent = (): void => {};
  geoStream(
    geometry,
    projection.stream({
      lineStart: () => polylines.push([]),
      point: (x, y) => polylines.at(-1)?.push([x, y]),
      lineEnd: ignoreEvent,
      polygonStart: ignoreEvent,
      polygonEnd: ignoreEvent,
    }),
  );
  return geometry.type === 'MultiPolygon'
    ? polylines.map((ring) => [...ring, ...ring.slice(0, 1)])
    : polylines;
}

/**
 * SVG path data in whole units and relative commands only, so that the app positions it by
 * prefixing one absolute move.
 */
export function formatRelativePath(polylines: Polyline[]): string {
  let [penX, penY] = [0, 0];
  return polylines
    .map((polyline) => {
      const steps = polyline.map(([x, y]) => {
        const step = `${Math.round(x) - penX} ${Math.round(y) - penY}`;
        [penX, penY] = [Math.round(x), Math.round(y)];
        return step;
      });
      return `m${steps.filter((step, index) => index === 0 || step !== '0 0').join(' ')}`;
    })
    .join('')
    .replaceAll(' -', '-');
}
