import { RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';

import { createNearbyIndex } from '../nearbyIndex.ts';

const SPACING_DEG = 3;
const MIN_CLEARANCE_NM = 90;

/** An even lattice over the oceans, poles and deserts where `airwayPoints` has nothing near. */
export function createRelayPoints(airwayPoints: Position[]): Position[] {
  const findNearby = createNearbyIndex(airwayPoints, MIN_CLEARANCE_NM);
  const lattice: Position[] = [];
  for (let lat = -90; lat <= 90; lat += SPACING_DEG) {
    const columnCount = Math.ceil((360 * Math.cos(lat * RADIANS_PER_DEGREE)) / SPACING_DEG);
    for (let column = 0; column < columnCount; column++) {
      lattice.push({ lat, lon: (360 * column) / columnCount - 180 });
    }
  }
  return lattice.filter((point) => findNearby(point).length === 0);
}
