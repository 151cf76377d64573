import { computeDistanceNm, type Position } from '@thirty-west/core/geo';
import { METRES_PER_FT, METRES_PER_NM } from '@thirty-west/core/units';
import type { RunwayEnd, RunwayRecord } from '@thirty-west/server/charts/diagram/data/records';

import { isHelipadIdent, padRunwayIdent } from '../airports/facilities.ts';

/** Anything shorter is a helipad or an error in the source. */
export const MIN_RUNWAY_LENGTH_FT = 300;

/** Keeps only the fields of a `RunwayEnd`, with its position rounded to about 10 cm. */
export function createRunwayEnd(end: RunwayEnd): RunwayEnd {
  return {
    ident: padRunwayIdent(end.ident),
    lat: Number(end.lat.toFixed(6)),
    lon: Number(end.lon.toFixed(6)),
    displacedThresholdFt: Math.round(end.displacedThresholdFt),
    elevationFt: end.elevationFt,
  };
}

export function measureLengthFt([first, second]: [Position, Position]): number {
  return Math.round((computeDistanceNm(first, second) * METRES_PER_NM) / METRES_PER_FT);
}

export function isDrawableRunway({ ends }: RunwayRecord): boolean {
  return measureLengthFt(ends) >= MIN_RUNWAY_LENGTH_FT && !isHelipadIdent(ends[0].ident);
}
