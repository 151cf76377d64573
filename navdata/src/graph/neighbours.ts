import { computeTrueCourseDeg, type Position } from '@thirty-west/core/geo';

import { createNearbyIndex } from '../nearbyIndex.ts';

const SECTOR_WIDTH_DEG = 60;
/** Above the diagonal of the relay lattice, so that every point has neighbours all around. */
const MAX_NEIGHBOUR_DISTANCE_NM = 330;

/** For each of `points`, the index of the nearest other point in each compass sector (a Yao graph). */
export function findNeighbours(points: Position[]): number[][] {
  const findNearby = createNearbyIndex(points, MAX_NEIGHBOUR_DISTANCE_NM);
  return points.map((point, pointIndex) => {
    const nearestBySector = new Map<number, { index: number; distanceNm: number }>();
    for (const candidate of findNearby(point)) {
      if (candidate.index === pointIndex) continue;
      const sector = Math.floor(computeTrueCourseDeg(point, candidate.position) / SECTOR_WIDTH_DEG);
      if (candidate.distanceNm < (nearestBySector.get(sector)?.distanceNm ?? Infinity)) {
        nearestBySector.set(sector, candidate);
      }
    }
    return Array.from(nearestBySector.values(), ({ index }) => index);
  });
}
