import type { Position } from '@thirty-west/core/geo';

import type { Viewport } from './camera';
import { formatPoint, type Point } from './geometry';
import { computeWorldSizePx, projectToWorld, wrapWorldDelta } from './mercator';
import { buildMercatorBasemap } from './mercatorBasemap';
import type { Projection } from './projection';

export function createMercatorProjection(viewport: Viewport): Projection {
  const { camera, size } = viewport;
  const worldSizePx = computeWorldSizePx(camera.zoom);
  const { width, height } = size;

  function projectPosition(position: Position): Point {
    const point = projectToWorld(position);
    point.x = wrapWorldDelta(point.x - camera.x) * worldSizePx + width / 2;
    point.y = (point.y - camera.y) * worldSizePx + height / 2;
    return point;
  }

  /** On the far side of the world, a segment's ends are projected to opposite edges. */
  function isSegmentVisible(from: Point, to: Point): boolean {
    return (
      (from.x >= 0 || to.x >= 0) &&
      (from.x <= width || to.x <= width) &&
      (from.y >= 0 || to.y >= 0) &&
      (from.y <= height || to.y <= height) &&
      Math.abs(to.x - from.x) <= worldSizePx / 2
    );
  }

  function formatPath(positions: readonly Position[]): string {
    let path = '';
    let isPenDown = false;
    let from: Point | undefined;
    for (let index = 0; index < positions.length; index++) {
      const to = projectPosition(positions[index] as Position);
      if (from && isSegmentVisible(from, to)) {
        if (!isPenDown) path += `M${formatPoint(from.x, from.y)}`;
        path += `L${formatPoint(to.x, to.y)}`;
        isPenDown = true;
      } else {
        isPenDown = false;
      }
      from = to;
    }
    return path;
  }

  return { size, projectPosition, formatPath, getBasemap: () => buildMercatorBasemap(viewport) };
}
