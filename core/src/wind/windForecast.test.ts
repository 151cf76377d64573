import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { createWindGrid } from '../../../test/support/windGrids.ts';
import { decodeWindForecast, encodeWindGrid } from './index.ts';

const START_MS = Date.parse('2027-01-08T00:00:00Z');
const FT_AT_250_HPA = 33_999;
const FT_AT_200_HPA = 38_662;

function createForecast(computeWind, box = { south: 40, west: -20, north: 60, east: 20 }) {
  const grid = createWindGrid(
    { box, timesMs: [START_MS, START_MS + 6 * millisecondsInHour] },
    computeWind,
  );
  return decodeWindForecast(encodeWindGrid(grid).buffer);
}

describe('sampleWind', () => {
  const position = { lat: 50, lon: 0 };

  it('interpolates between grid points', () => {
    const forecast = createForecast(({ lat, lon }) => ({ eastKt: 2 * lat, northKt: 4 * lon }));
    expect(forecast.sampleWind({ lat: 50.25, lon: -3.5 }, FT_AT_250_HPA, START_MS)).toEqual({
      eastKt: 100.5,
      northKt: -14,
    });
  });

  it('interpolates between levels', () => {
    const forecast = createForecast(({ pressureHpa }) => ({
      eastKt: pressureHpa === 250 ? 100 : 60,
      northKt: 0,
    }));
    const wind = forecast.sampleWind(position, (FT_AT_250_HPA + FT_AT_200_HPA) / 2, START_MS);
    expect(wind?.eastKt).toBeCloseTo(80);
  });

  it('interpolates between times', () => {
    const forecast = createForecast(({ timeMs }) => ({
      eastKt: timeMs === START_MS ? 0 : 60,
      northKt: 0,
    }));
    expect(
      forecast.sampleWind(position, FT_AT_250_HPA, START_MS + millisecondsInHour)?.eastKt,
    ).toBeCloseTo(10);
  });

  it('halves the lowest level at sea level', () => {
    const forecast = createForecast(() => ({ eastKt: 40, northKt: 0 }));
    expect(forecast.sampleWind(position, 0, START_MS)?.eastKt).toBe(20);
  });

  it('samples the far corner at the last time above the top level', () => {
    const forecast = createForecast(({ lat, lon }) => ({ eastKt: lat, northKt: lon }));
    expect(
      forecast.sampleWind({ lat: 60, lon: 20 }, 60_000, START_MS + 6 * millisecondsInHour),
    ).toEqual({
      eastKt: 60,
      northKt: 20,
    });
  });

  it.each([
    [179.5, 50],
    [180, 100],
    [-180, 100],
    [-179.75, 75],
  ])('samples longitude %d of a box that spans 180°', (lon, expectedKt) => {
    const box = { south: 40, west: 170, north: 60, east: -170 };
    const forecast = createForecast(
      (point) => ({ eastKt: point.lon === -180 ? 100 : 0, northKt: 0 }),
      box,
    );
    expect(forecast.sampleWind({ lat: 50, lon }, FT_AT_250_HPA, START_MS)?.eastKt).toBe(expectedKt);
  });

  it.each([
    ['west of the box', { lat: 50, lon: -20.1 }, START_MS],
    ['north of the box', { lat: 60.1, lon: 0 }, START_MS],
    ['before the first time', position, START_MS - 1],
    ['after the last time', position, START_MS + 7 * millisecondsInHour],
  ])('returns null %s', (_name, point, timeMs) => {
    const forecast = createForecast(() => ({ eastKt: 40, northKt: 0 }));
    expect(forecast.sampleWind(point, FT_AT_250_HPA, timeMs)).toBeNull();
  });
});

describe('decodeWindForecast', () => {
  it.each(['', '<html>Sign in to this network</html>'.repeat(5)])(
    'rejects a body that is not a grid',
    (text) => {
      expect(() => decodeWindForecast(new TextEncoder().encode(text).buffer)).toThrow(
        'format version 1',
      );
    },
  );

  it('rejects a truncated grid', () => {
    const box = { south: 0, west: 0, north: 5, east: 5 };
    const grid = createWindGrid({ box, timesMs: [START_MS] }, () => ({ eastKt: 0, northKt: 0 }));
    expect(() => decodeWindForecast(encodeWindGrid(grid).buffer.slice(0, -1))).toThrow(
      '656 bytes, got 655',
    );
  });
});
