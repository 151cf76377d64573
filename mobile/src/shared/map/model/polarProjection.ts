import { RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';

import basemapData from './basemap.generated.json';
import {
  computeBounds,
  computeFitScale,
  formatPoint,
  getBoundsCenter,
  getFrameCenter,
  type Frame,
  type Point,
} from './geometry';
import type { Projection } from './projection';

export type Pole = 'northPole' | 'southPole';

/** The polar basemap is too coarse to enlarge further. */
const MAX_PX_PER_DEGREE = 16;

/** Azimuthal equidistant, in degrees of arc from the pole, turned clockwise by `rotationRad`. */
function projectAroundPole({ lat, lon }: Position, pole: Pole, rotationRad: number): Point {
  const sign = pole === 'northPole' ? 1 : -1;
  const radiusDeg = 90 - sign * lat;
  const angleRad = sign * (90 - lon) * RADIANS_PER_DEGREE + rotationRad;
  return { x: radiusDeg * Math.cos(angleRad), y: radiusDeg * Math.sin(angleRad) };
}

/** Fits `positions` into `frame`, turned so that they run from left to right. */
export function fitPolarProjection(
  positions: readonly Position[],
  pole: Pole,
  frame: Frame,
): Projection {
  const unrotatedPoints = positions.map((position) => projectAroundPole(position, pole, 0));
  const [first, last] = [unrotatedPoints[0], unrotatedPoints.at(-1)];
  const rotationRad = first && last ? -Math.atan2(last.y - first.y, last.x - first.x) : 0;

  const bounds = computeBounds(
    positions.map((position) => projectAroundPole(position, pole, rotationRad)),
  );
  const pxPerDegree = Math.min(MAX_PX_PER_DEGREE, computeFitScale(bounds, frame));
  const [frameCenter, boundsCenter] = [getFrameCenter(frame), getBoundsCenter(bounds)];
  const origin = {
    x: frameCenter.x - boundsCenter.x * pxPerDegree,
    y: frameCenter.y - boundsCenter.y * pxPerDegree,
  };

  function projectPosition(position: Position): Point {
    const { x, y } = projectAroundPole(position, pole, rotationRad);
    return { x: origin.x + x * pxPerDegree, y: origin.y + y * pxPerDegree };
  }

  return {
    size: frame.size,
    projectPosition,
    formatPath: (path) =>
      path
        .map(projectPosition)
        .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`)
        .join(''),
    getBasemap: () => ({
      ...basemapData[pole],
      origin,
      rotationDeg: rotationRad / RADIANS_PER_DEGREE,
      pxPerUnit: pxPerDegree / basemapData.polarUnitsPerDegree,
    }),
  };
}
