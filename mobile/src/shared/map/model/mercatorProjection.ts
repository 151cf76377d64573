import { getViewportBounds, type Viewport } from './camera';
import { computeBounds, formatPoint, type Point } from './geometry';
import { computeWorldSizePx, projectPathToWorld, projectToWorld, wrapWorldDelta } from './mercator';
import { buildMercatorBasemap } from './mercatorBasemap';
import type { Projection } from './projection';

export function createMercatorProjection(viewport: Viewport): Projection {
  const { camera, size } = viewport;
  const worldSizePx = computeWorldSizePx(camera.zoom);
  const { minX, minY, maxX, maxY } = getViewportBounds(viewport);

  /** Leaves out segments beyond the canvas, or more than half the world from its centre. */
  function formatWorldCopy(points: Point[], copyIndex: number): string {
    const originX = minX - copyIndex;
    const left = Math.max(minX, camera.x - 0.5) - copyIndex;
    const right = Math.min(maxX, camera.x + 0.5) - copyIndex;
    let path = '';
    let isPenDown = false;
    for (let index = 1; index < points.length; index++) {
      const from = points[index - 1] as Point;
      const to = points[index] as Point;
      const isVisible =
        (from.x >= left || to.x >= left) &&
        (from.x <= right || to.x <= right) &&
        (from.y >= minY || to.y >= minY) &&
        (from.y <= maxY || to.y <= maxY);
      if (isVisible && !isPenDown) {
        path += `M${formatPoint((from.x - originX) * worldSizePx, (from.y - minY) * worldSizePx)}`;
      }
      if (isVisible) {
        path += `L${formatPoint((to.x - originX) * worldSizePx, (to.y - minY) * worldSizePx)}`;
      }
      isPenDown = isVisible;
    }
    return path;
  }

  return {
    size,
    projectPosition(position) {
      const { x, y } = projectToWorld(position);
      return {
        x: wrapWorldDelta(x - camera.x) * worldSizePx + size.width / 2,
        y: (y - minY) * worldSizePx,
      };
    },
    formatPath(positions) {
      const points = projectPathToWorld(positions);
      const bounds = computeBounds(points);
      let path = '';
      for (let copy = Math.ceil(minX - bounds.maxX); copy <= maxX - bounds.minX; copy++) {
        path += formatWorldCopy(points, copy);
      }
      return path;
    },
    getBasemap: () => buildMercatorBasemap(viewport),
  };
}
