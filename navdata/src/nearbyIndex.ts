import { computeDistanceNm, EARTH_RADIUS_NM, type Position } from '@thirty-west/core/geo';
import { convertToUnitVector } from '@thirty-west/core/route';

import { groupBy } from './groupBy.ts';

interface NearbyPoint {
  index: number;
  position: Position;
  distanceNm: number;
}

const CELL_OFFSETS = [-1, 0, 1];

/**
 * Returns a function that lists the `points` within `radiusNm` of a position, in no order.
 * Its cells are cubes in space, so the poles and the antimeridian need no special case.
 */
export function createNearbyIndex(
  points: Position[],
  radiusNm: number,
): (center: Position) => NearbyPoint[] {
  function getCell(position: Position): [number, number, number] {
    const { x, y, z } = convertToUnitVector(position);
    const scale = EARTH_RADIUS_NM / radiusNm;
    return [Math.floor(x * scale), Math.floor(y * scale), Math.floor(z * scale)];
  }
  const cells = groupBy(points.entries(), ([, point]) => getCell(point).join());

  return (center) => {
    const [x, y, z] = getCell(center);
    const cellKeys = CELL_OFFSETS.flatMap((dx) =>
      CELL_OFFSETS.flatMap((dy) => CELL_OFFSETS.map((dz) => [x + dx, y + dy, z + dz].join())),
    );
    const nearbyPoints: NearbyPoint[] = [];
    for (const key of cellKeys) {
      for (const [index, position] of cells.get(key) ?? []) {
        const distanceNm = computeDistanceNm(center, position);
        if (distanceNm <= radiusNm) nearbyPoints.push({ index, position, distanceNm });
      }
    }
    return nearbyPoints;
  };
}
