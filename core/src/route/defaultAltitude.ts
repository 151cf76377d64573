import { computeDistanceNm } from '../geo/index.ts';
import type { NavDatabase } from '../navdata/index.ts';
import { MINUTES_PER_HOUR } from '../units/index.ts';
import { getMaxCruiseFt, listCruiseAltitudesFt } from './cruiseLevels.ts';
import {
  estimateTerrainMinimumFt,
  MAX_TERRAIN_MINIMUM_FT,
  MIN_HEIGHT_ABOVE_AIRPORT_FT,
} from './highGround.ts';
import type { CruiseAltitudeRequest } from './routeFinder.ts';

const MAX_CLIMB_AND_DESCENT_SHARE = 0.8;

/** The altitude at which climb and descent take their greatest allowed share of the route. */
function computeReachableFt({ dep, dest, aircraft }: CruiseAltitudeRequest): number {
  const climbNmPerFt = aircraft.climbKtas / MINUTES_PER_HOUR / aircraft.climbFpm;
  const descentNmPerFt = aircraft.descentKtas / MINUTES_PER_HOUR / aircraft.descentFpm;
  const availableNm = MAX_CLIMB_AND_DESCENT_SHARE * computeDistanceNm(dep, dest);
  const savedByElevationNm = dep.elevationFt * climbNmPerFt + dest.elevationFt * descentNmPerFt;
  return (availableNm + savedByElevationNm) / (climbNmPerFt + descentNmPerFt);
}

export async function computeDefaultCruiseFt(
  navDatabase: NavDatabase,
  request: CruiseAltitudeRequest,
): Promise<number> {
  const { dep, dest, aircraft } = request;
  const altitudesFt = listCruiseAltitudesFt(request);
  const preferredLimitFt = Math.min(aircraft.typicalCruiseFt, computeReachableFt(request));
  const preferredFt = Math.max(
    0,
    ...altitudesFt.filter((altitudeFt) => altitudeFt <= preferredLimitFt),
  );
  const elevationFt = Math.max(dep.elevationFt, dest.elevationFt);
  const terrainMinimumFt =
    preferredFt < MAX_TERRAIN_MINIMUM_FT
      ? await estimateTerrainMinimumFt(navDatabase, dep, dest)
      : 0;

  const requiredFt = Math.max(
    preferredFt,
    elevationFt + MIN_HEIGHT_ABOVE_AIRPORT_FT,
    terrainMinimumFt,
  );
  const cruiseFt =
    altitudesFt.find((altitudeFt) => altitudeFt >= requiredFt) ?? Math.max(...altitudesFt);
  // At the highest airports, a light aircraft's last semicircular level can be underground.
  return cruiseFt > elevationFt ? cruiseFt : getMaxCruiseFt(request);
}
