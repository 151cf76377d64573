import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import RBush, { type BBox } from 'rbush';

import { computeCenter, type Point, type Rectangle } from '../plane.ts';

export interface Size {
  width: number;
  height: number;
}

export interface Placement {
  center: Point;
  /** Clockwise about the centre. */
  angleDeg?: number;
}

export type Box = Size & Placement;

/** The part of the map that labels may still use. */
export interface LabelSpace {
  reserve(box: Box): void;
  /** Reserves and returns the first placement that is inside the frame and overlaps nothing. */
  reserveFirstFree(size: Size, placements: Iterable<Placement>): Box | null;
}

const MIN_GAP = 0.5;

export function convertToBox(rectangle: Rectangle): Box {
  return { center: computeCenter(rectangle), width: rectangle.width, height: rectangle.height };
}

/** Half the length of the box's projection on an axis. */
function measureHalfExtent({ width, height, angleDeg = 0 }: Box, axisDeg: number): number {
  const angle = (angleDeg - axisDeg) * RADIANS_PER_DEGREE;
  return (width * Math.abs(Math.cos(angle)) + height * Math.abs(Math.sin(angle))) / 2;
}

function measureCenterDistance(first: Box, second: Box, axisDeg: number): number {
  const axis = axisDeg * RADIANS_PER_DEGREE;
  const [dx, dy] = [second.center.x - first.center.x, second.center.y - first.center.y];
  return Math.abs(dx * Math.cos(axis) + dy * Math.sin(axis));
}

/** The separating axis test: two boxes are apart if they are so along one of their four sides. */
function areApart(first: Box, second: Box): boolean {
  return [first, second]
    .flatMap(({ angleDeg = 0 }) => [angleDeg, angleDeg + 90])
    .some(
      (axisDeg) =>
        measureCenterDistance(first, second, axisDeg) >=
        measureHalfExtent(first, axisDeg) + measureHalfExtent(second, axisDeg) + MIN_GAP,
    );
}

function computeExtent(box: Box): BBox {
  const { x, y } = box.center;
  const halfWidth = measureHalfExtent(box, 0) + MIN_GAP / 2;
  const halfHeight = measureHalfExtent(box, 90) + MIN_GAP / 2;
  return { minX: x - halfWidth, maxX: x + halfWidth, minY: y - halfHeight, maxY: y + halfHeight };
}

function isInside({ minX, maxX, minY, maxY }: BBox, { x, y, width, height }: Rectangle): boolean {
  return minX >= x && maxX <= x + width && minY >= y && maxY <= y + height;
}

export function createLabelSpace(frame: Rectangle): LabelSpace {
  const reservations = new RBush<BBox & { box: Box }>();

  function isFree(candidate: Box): boolean {
    const extent = computeExtent(candidate);
    return (
      isInside(extent, frame) &&
      reservations.search(extent).every(({ box }) => areApart(candidate, box))
    );
  }

  function reserve(box: Box): void {
    reservations.insert({ ...computeExtent(box), box });
  }

  return {
    reserve,
    reserveFirstFree({ width, height }, placements) {
      for (const { center, angleDeg } of placements) {
        const box = { center, angleDeg, width, height };
        if (!isFree(box)) continue;
        reserve(box);
        return box;
      }
      return null;
    },
  };
}
