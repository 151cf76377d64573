import basemapData from './basemap.generated.json';
import { getViewportBounds, type Viewport } from './camera';
import { formatPoint, type Bounds } from './geometry';
import { computeWorldSizePx, projectToWorld } from './mercator';
import type { Basemap } from './projection';
import { listTiles } from './tiles';

const MAX_GRATICULE_LAT = 80;

function getGraticuleStepDeg(zoom: number): number {
  if (zoom >= 6) return 1;
  if (zoom >= 3.5) return 5;
  return zoom >= 1 ? 10 : 20;
}

function formatGraticule(bounds: Bounds, worldUnits: number, stepDeg: number): string {
  const width = Math.ceil((bounds.maxX - bounds.minX) * worldUnits);
  const height = Math.ceil((bounds.maxY - bounds.minY) * worldUnits);
  const stepX = stepDeg / 360;
  let path = '';
  for (let x = Math.ceil(bounds.minX / stepX) * stepX; x < bounds.maxX; x += stepX) {
    path += `M${formatPoint((x - bounds.minX) * worldUnits, 0)}v${height}`;
  }
  for (let lat = -MAX_GRATICULE_LAT; lat <= MAX_GRATICULE_LAT; lat += stepDeg) {
    const y = (projectToWorld({ lat, lon: 0 }).y - bounds.minY) * worldUnits;
    if (y >= 0 && y <= height) path += `M${formatPoint(0, y)}h${width}`;
  }
  return path;
}

/** Continues Antarctica from the projection's southern edge to the bottom of the canvas. */
function formatSouthernCap({ minX, minY, maxX, maxY }: Bounds, worldUnits: number): string {
  if (maxY <= 1) return '';
  const width = Math.ceil((maxX - minX) * worldUnits);
  const overlap = worldUnits / 1000;
  const top = (1 - minY) * worldUnits - overlap;
  return `M${formatPoint(0, top)}h${width}V${Math.ceil((maxY - minY) * worldUnits)}h-${width}z`;
}

/** Joins the precompiled tiles that cover `viewport`. No vertex is projected at run time. */
export function buildMercatorBasemap(viewport: Viewport): Basemap {
  const { zoom } = viewport.camera;
  const { tileUnits, levels } = basemapData;
  const level = levels.find(({ minZoom }) => zoom >= minZoom);
  if (!level) throw new RangeError(`No basemap level for zoom ${zoom}`);

  const bounds = getViewportBounds(viewport);
  const worldUnits = tileUnits * 2 ** level.tileZoom;
  const tiles = listTiles(viewport, level.tileZoom);
  const joinTiles = (tilePaths: string[]): string =>
    tiles
      .map(({ column, x, y }) => {
        const tilePath = tilePaths[y * 2 ** level.tileZoom + x];
        const left = column * tileUnits - bounds.minX * worldUnits;
        const top = y * tileUnits - bounds.minY * worldUnits;
        return tilePath ? `M${formatPoint(left, top)}${tilePath}` : '';
      })
      .join('');

  return {
    land: joinTiles(level.land) + formatSouthernCap(bounds, worldUnits),
    lakes: joinTiles(level.lakes),
    borders: joinTiles(level.borders),
    graticule: formatGraticule(bounds, worldUnits, getGraticuleStepDeg(zoom)),
    origin: { x: 0, y: 0 },
    rotationDeg: 0,
    pxPerUnit: computeWorldSizePx(zoom) / worldUnits,
  };
}
