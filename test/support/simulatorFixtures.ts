import {
  computeDistanceNm,
  computeTrueCourseDeg,
  offsetPosition,
  type Position,
} from '@thirty-west/core/geo';
import type { SimSample } from '@thirty-west/core/simulator';

export const SAMPLE_TIME = new Date(1_730_000_000_000);
export const HEATHROW_STATE = { lat: 51.47, lon: -0.45, altFt: 3200, hdgDeg: 271, gsKt: 180 };
export const HEATHROW_SAMPLE = { ...HEATHROW_STATE, ts: SAMPLE_TIME };
export const HEATHROW_LINE =
  '{"t":"pos","lat":51.47,"lon":-0.45,"alt":3200,"hdg":271,"gs":180,"ts":1730000000}\n';

/** The samples of a flight through `path`, `intervalS` apart. */
export function createPathSamples(path: Position[], gsKt = 180, intervalS = 2): SimSample[] {
  const stepNm = (gsKt * intervalS) / 3600;
  const samples: SimSample[] = [];
  let position = { lat: path[0].lat, lon: path[0].lon };
  for (const target of path) {
    while (computeDistanceNm(position, target) > stepNm) {
      const hdgDeg = computeTrueCourseDeg(position, target);
      const ts = new Date(SAMPLE_TIME.getTime() + samples.length * intervalS * 1000);
      samples.push({ ...position, altFt: 5000, hdgDeg, gsKt, ts });
      position = offsetPosition(position, hdgDeg, stepNm);
    }
  }
  return samples;
}
