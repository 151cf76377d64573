/** Cloud and rain: drifting noise, wettest in the tropics and storm belts, curled around lows. */
import { normalizeLongitude, RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import { secondsInHour } from 'date-fns/constants';
import { createNoise3D } from 'simplex-noise';

import type { FieldModel } from './createField.ts';
import { computeGaussian } from './jetStream.ts';

const DRIFT_DEG_PER_HOUR = 0.4;
const OCTAVE_COUNT = 4;
const LOW_SPACING_DEG = 60;
const LOW_LAT = 52;
const LOW_RADIUS_DEG = 7.5;
const LOW_CURL_RADIANS = 2.5;

let noiseSeed = 30;
/** The Park-Miller generator: the same weather on every run. */
const computeNoise = createNoise3D(
  () => (noiseSeed = (noiseSeed * 16_807) % 2_147_483_647) / 2_147_483_647,
);

function computeFractalNoise(lat: number, lon: number): number {
  const radius = Math.cos(lat * RADIANS_PER_DEGREE);
  const x = radius * Math.cos(lon * RADIANS_PER_DEGREE);
  const y = radius * Math.sin(lon * RADIANS_PER_DEGREE);
  const z = 1.6 * Math.sin(lat * RADIANS_PER_DEGREE);
  let sum = 0;
  for (let octave = 0, frequency = 3.5, amplitude = 0.55; octave < OCTAVE_COUNT; octave++) {
    sum += amplitude * computeNoise(x * frequency, y * frequency, z * frequency);
    frequency *= 2.2;
    amplitude *= 0.52;
  }
  return sum;
}

/** About -1 in the driest air and 1 in the wettest. */
function createMoistureModel(epochHour: number): FieldModel {
  return (lon) => {
    const driftedLon = normalizeLongitude(lon - epochHour * DRIFT_DEG_PER_HOUR);
    const lowLon = Math.round(driftedLon / LOW_SPACING_DEG) * LOW_SPACING_DEG;
    const lonScale = Math.cos(LOW_LAT * RADIANS_PER_DEGREE);
    const eastDeg = (driftedLon - lowLon) * lonScale;

    return (lat) => {
      const polewardDeg = Math.abs(lat) - LOW_LAT;
      const lowFraction = computeGaussian(
        Math.sqrt(eastDeg * eastDeg + polewardDeg * polewardDeg),
        LOW_RADIUS_DEG,
      );
      const sin = Math.sin(LOW_CURL_RADIANS * lowFraction);
      const cos = Math.cos(LOW_CURL_RADIANS * lowFraction);
      const noise = computeFractalNoise(
        Math.sign(lat) * (LOW_LAT + polewardDeg * cos - eastDeg * sin),
        lowLon + (eastDeg * cos + polewardDeg * sin) / lonScale,
      );
      const tropics = 0.25 * computeGaussian(lat - 4, 6);
      const subtropics = -0.35 * computeGaussian(Math.abs(lat) - 23, 11);
      const poles = -0.35 * computeGaussian(Math.abs(lat) - 90, 20);
      return noise + tropics + subtropics + poles + 0.3 * lowFraction;
    };
  };
}

function mapModel(model: FieldModel, convert: (value: number) => number): FieldModel {
  return (lon) => {
    const computeValue = model(lon);
    return (lat) => convert(computeValue(lat));
  };
}

/** Cloud cover in percent. */
export function createCloudModel(epochHour: number): FieldModel {
  return mapModel(createMoistureModel(epochHour), (moisture) =>
    Math.max(0, Math.min(30 + 160 * moisture, 100)),
  );
}

/** The precipitation rate in kg/m²/s. Rain falls only under thick cloud. */
export function createRainModel(epochHour: number): FieldModel {
  return mapModel(createMoistureModel(epochHour), (moisture) => {
    const excess = Math.max(0, moisture - 0.22);
    return (30 * excess * excess) / secondsInHour;
  });
}
