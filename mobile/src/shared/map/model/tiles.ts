import { getViewportBounds, type Viewport } from './camera';

interface Tile {
  /** Not wrapped: negative, or past the last column, in a neighbouring copy of the world. */
  column: number;
  /** `column` wrapped into the tile grid. */
  x: number;
  y: number;
}

/** The Web Mercator tiles of level `zoom` that cover `viewport`. */
export function listTiles(viewport: Viewport, zoom: number): Tile[] {
  const columnCount = 2 ** zoom;
  const { minX, minY, maxX, maxY } = getViewportBounds(viewport);
  const endRow = Math.min(1, maxY) * columnCount;
  const tiles: Tile[] = [];
  for (let y = Math.max(0, Math.floor(minY * columnCount)); y < endRow; y++) {
    for (let column = Math.floor(minX * columnCount); column < maxX * columnCount; column++) {
      tiles.push({ column, x: ((column % columnCount) + columnCount) % columnCount, y });
    }
  }
  return tiles;
}
