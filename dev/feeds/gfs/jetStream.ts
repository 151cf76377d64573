/** A meandering jet stream in each hemisphere, over weak westerlies and tropical easterlies. */
import { normalizeLongitude, RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import { KT_PER_METRE_PER_SECOND } from '@thirty-west/core/units';

import type { FieldModel } from './createField.ts';

/** The northern jet's standing troughs and ridges, which put it along the eastbound tracks. */
const NORTHERN_AXIS = [
  { lon: -230, lat: 33 },
  { lon: -160, lat: 46 },
  { lon: -90, lat: 37 },
  { lon: -12, lat: 54 },
  { lon: 45, lat: 38 },
  { lon: 85, lat: 43 },
  { lon: 130, lat: 33 },
  { lon: 200, lat: 46 },
];
const JET_HALF_WIDTH_DEG = 7.5;
const JET_PRESSURE_HPA = 250;
const WAVE_DRIFT_DEG_PER_HOUR = 0.4;

function computeSine(angleDeg: number): number {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE);
}

/** 1 at an `offset` of 0, falling to 0.37 at `halfWidth`. */
export function computeGaussian(offset: number, halfWidth: number): number {
  const ratio = offset / halfWidth;
  return Math.exp(-ratio * ratio);
}

function computeNorthernAxisLat(lon: number, driftDeg: number): number {
  const index = NORTHERN_AXIS.findIndex((point) => point.lon > lon);
  const [west, east] = [NORTHERN_AXIS[index - 1]!, NORTHERN_AXIS[index]!];
  const fraction = computeSine((90 * (lon - west.lon)) / (east.lon - west.lon)) ** 2;
  return west.lat + (east.lat - west.lat) * fraction + 2 * computeSine(6 * (lon - driftDeg));
}

function computeNorthernCoreKt(lon: number): number {
  const pacificKt = 75 * computeGaussian(normalizeLongitude(lon - 165), 38);
  const atlanticKt = 60 * computeGaussian(normalizeLongitude(lon + 45), 30);
  return 62 + pacificKt + atlanticKt;
}

const JETS = [
  { computeAxisLat: computeNorthernAxisLat, computeCoreKt: computeNorthernCoreKt },
  {
    computeAxisLat: (lon: number, driftDeg: number) =>
      -46 + 6 * computeSine(4 * (lon - driftDeg)) + 4 * computeSine(lon),
    computeCoreKt: (lon: number) => 85 + 25 * computeSine(3 * lon),
  },
];

/** One component of the wind in m/s, at `epochHour` hours since 1970. */
export function createWindModel(
  component: 'east' | 'north',
  pressureHpa: number,
  epochHour: number,
): FieldModel {
  const driftDeg = epochHour * WAVE_DRIFT_DEG_PER_HOUR;
  const levelFraction =
    0.15 + 0.85 * computeGaussian(Math.log(pressureHpa / JET_PRESSURE_HPA), 0.75);
  const mpsPerKt = levelFraction / KT_PER_METRE_PER_SECOND;

  return (lon) => {
    const jets = JETS.map(({ computeAxisLat, computeCoreKt }) => {
      const axisLat = computeAxisLat(lon, driftDeg);
      const northwardDeg = computeAxisLat(lon + 1, driftDeg) - axisLat;
      const angle = Math.atan2(northwardDeg, computeSine(90 - axisLat));
      const share = component === 'east' ? Math.cos(angle) : Math.sin(angle);
      return { axisLat, coreKt: computeCoreKt(lon) * share };
    });
    const [tropicalKt, midLatitudeKt] =
      component === 'east' ? [-12, 36] : [0, 9 * computeSine(5 * (lon - driftDeg))];

    return (lat) => {
      const midLatitudeFraction = computeSine(2 * lat);
      let speedKt = tropicalKt + midLatitudeKt * midLatitudeFraction * midLatitudeFraction;
      for (const jet of jets)
        speedKt += jet.coreKt * computeGaussian(lat - jet.axisLat, JET_HALF_WIDTH_DEG);
      return speedKt * mpsPerKt;
    };
  };
}
