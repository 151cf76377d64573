/** Compiles Natural Earth to projected SVG path data, which the app draws without parsing it. */
import { writeFileSync } from 'node:fs';

import { geoAzimuthalEquidistant, geoEquirectangular, geoGraticule } from 'd3-geo';
import type { MultiLineString, MultiPolygon } from 'geojson';
import GeoJSONVT from 'geojson-vt';

import { formatRelativePath, projectGeometry } from './paths.ts';
import { readBasemapSource, type SourceScale } from './sources.ts';

interface LevelOptions {
  /** The lowest map zoom that uses this level. */
  minZoom: number;
  scale: SourceScale;
  tileZoom: number;
  /** The simplification tolerance, in tile units. */
  tolerance: number;
}

const OUTPUT_URL = new URL(
  '../../../mobile/src/shared/map/model/basemap.generated.json',
  import.meta.url,
);
const TILE_UNITS = 4096;
/** Tiles overlap by this much, so that a neighbour's fill hides the outline of each cut. */
const TILE_BUFFER_UNITS = 32;
const LEVELS: LevelOptions[] = [
  { minZoom: 4.75, scale: '10m', tileZoom: 5, tolerance: 1.5 },
  { minZoom: 2.75, scale: '50m', tileZoom: 3, tolerance: 2 },
  { minZoom: 1, scale: '50m', tileZoom: 2, tolerance: 5 },
  { minZoom: -10, scale: '110m', tileZoom: 0, tolerance: 2 },
];
const POLAR_UNITS_PER_DEGREE = 16;
const POLAR_RADIUS_DEG = 140;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Keeps longitude and latitude as they are, but cuts geometry at the antimeridian. */
const planarProjection = geoEquirectangular()
  .scale(DEGREES_PER_RADIAN)
  .translate([0, 0])
  .reflectY(true)
  .precision(0);

/** One path for each tile, in row-major order. */
function compileTiles(geometry: MultiPolygon | MultiLineString, level: LevelOptions): string[] {
  const polylines = projectGeometry(geometry, planarProjection);
  const index = new GeoJSONVT(
    geometry.type === 'MultiPolygon'
      ? { type: 'MultiPolygon', coordinates: polylines.map((ring) => [ring]) }
      : { type: 'MultiLineString', coordinates: polylines },
    { extent: TILE_UNITS, buffer: TILE_BUFFER_UNITS, tolerance: level.tolerance },
  );
  const columnCount = 2 ** level.tileZoom;
  return Array.from({ length: columnCount ** 2 }, (_, tileIndex) => {
    const [column, row] = [tileIndex % columnCount, Math.floor(tileIndex / columnCount)];
    const features = index.getTile(level.tileZoom, column, row)?.features ?? [];
    return formatRelativePath(features.flatMap((item) => (item.type === 1 ? [] : item.geometry)));
  });
}

function compileLevel(level: LevelOptions): object {
  const { land, lakes, borders } = readBasemapSource(level.scale);
  return {
    minZoom: level.minZoom,
    tileZoom: level.tileZoom,
    land: compileTiles(land, level),
    lakes: compileTiles(lakes, level),
    borders: compileTiles(borders, level),
  };
}

/** The pole is the origin. Greenwich runs down from the North Pole and up from the South Pole. */
function compilePolarChart(poleLat: number): object {
  const projection = geoAzimuthalEquidistant()
    .rotate([0, -poleLat])
    .scale(POLAR_UNITS_PER_DEGREE * DEGREES_PER_RADIAN)
    .translate([0, 0])
    .clipAngle(POLAR_RADIUS_DEG);
  const layers = { ...readBasemapSource('110m'), graticule: geoGraticule().stepMinor([30, 20])() };
  return Object.fromEntries(
    Object.entries(layers).map(([name, geometry]) => [
      name,
      formatRelativePath(projectGeometry(geometry, projection)),
    ]),
  );
}

const basemap = {
  tileUnits: TILE_UNITS,
  levels: LEVELS.map(compileLevel),
  polarUnitsPerDegree: POLAR_UNITS_PER_DEGREE,
  northPole: compilePolarChart(90),
  southPole: compilePolarChart(-90),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(basemap, null, 1)}\n`);
