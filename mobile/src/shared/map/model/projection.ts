import type { Position } from '@thirty-west/core/geo';

import type { Point, Size } from './geometry';

/** SVG path data in the basemap's own units, and the transform from those units to pixels. */
export interface Basemap {
  land: string;
  lakes: string;
  borders: string;
  graticule: string;
  origin: Point;
  rotationDeg: number;
  pxPerUnit: number;
}

/** Maps positions to the pixels of one canvas. */
export interface Projection {
  size: Size;
  projectPosition(position: Position): Point;
  /** SVG path data that joins the positions of `path` with straight lines. */
  formatPath(path: readonly Position[]): string;
  getBasemap(): Basemap;
}

/** For a scene that changes often but keeps most of its paths: each is projected only once. */
export function addPathCache(projection: Projection): Projection {
  const cache = new WeakMap<readonly Position[], string>();
  return {
    ...projection,
    formatPath(positions) {
      let path = cache.get(positions);
      if (path === undefined) {
        path = projection.formatPath(positions);
        cache.set(positions, path);
      }
      return path;
    },
  };
}
