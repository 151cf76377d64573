import { secondsInHour } from 'date-fns/constants';

import { computeDistanceNm } from '../geo/index.ts';
import type { SimSample } from './sample.ts';

/** MSFS's highest simulation rate: the seconds flown between two samples one second apart. */
const MAX_SIMULATION_RATE = 128;
/** After a longer gap between samples, a straight line no longer shows the path flown. */
const MAX_SAMPLE_GAP_S = 15 * 60;
const TOLERANCE_NM = 0.25;

/** True when the aircraft cannot have flown straight from `previous` to `sample`. */
export function isTeleport(previous: SimSample, sample: SimSample): boolean {
  const gapS = Math.max(0, sample.ts.getTime() - previous.ts.getTime()) / 1000;
  const flightTimeS = Math.min(gapS, MAX_SAMPLE_GAP_S) + MAX_SIMULATION_RATE;
  // The lower speed, so that a flight left in cruise does not connect to the next one's gate.
  const rangeNm = (Math.min(previous.gsKt, sample.gsKt) * flightTimeS) / secondsInHour;
  return computeDistanceNm(previous, sample) > rangeNm + TOLERANCE_NM;
}
