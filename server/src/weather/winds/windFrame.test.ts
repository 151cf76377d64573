import { KT_PER_METRE_PER_SECOND } from '@thirty-west/core/units';
import { createWindForecast } from '@thirty-west/core/wind';
import { describe, expect, it } from 'vitest';

import { createField } from '../../../../dev/feeds/gfs/createField.ts';
import { encodeGrib } from '../../../../dev/feeds/gfs/encodeGrib.ts';
import { cropWindFrames, fetchWindFrame } from './windFrame.ts';

const TIME = new Date('2027-01-08T00:00:00Z');
const FT_AT_250_HPA = 33_999;

/** Passes the wind in `modelsKt` through GRIB2, a frame and a crop. Other fields are calm. */
async function sampleCroppedWind(modelsKt, box, position) {
  const fetchMessage = async (name) => {
    const model = (lon) => (lat) => (modelsKt[name]?.({ lat, lon }) ?? 0) / KT_PER_METRE_PER_SECOND;
    return encodeGrib(createField(model, 10), { decimalScale: 2 });
  };
  const frame = await fetchWindFrame({ issuedAt: TIME, validAt: TIME, fetchMessage });
  const grid = cropWindFrames([frame], { ...box, minLevel: 4, maxLevel: 6 });
  return createWindForecast(grid).sampleWind(position, FT_AT_250_HPA, TIME.getTime());
}

describe('wind frames', () => {
  const world = { south: -90, west: -180, north: 90, east: 180 };

  it.each([
    ['west of 0°', { south: 40, west: -20, north: 60, east: 20 }, { lat: 52, lon: -2 }],
    ['east of 0°', { south: 40, west: -20, north: 60, east: 20 }, { lat: 60, lon: 20 }],
    ['across 180°', { south: -50, west: 150, north: -20, east: -150 }, { lat: -36, lon: -164 }],
    ['in the whole globe', world, { lat: 90, lon: 166 }],
  ])('keeps each value at its position %s', async (_name, box, position) => {
    const modelsKt = { 'UGRD:250 mb': ({ lon }) => lon, 'VGRD:250 mb': ({ lat }) => lat };
    expect(await sampleCroppedWind(modelsKt, box, position)).toEqual({
      eastKt: position.lon,
      northKt: position.lat,
    });
  });

  it('clamps a wind beyond the range of a byte instead of reversing it', async () => {
    const wind = await sampleCroppedWind({ 'UGRD:250 mb': () => 300 }, world, { lat: 0, lon: 0 });
    expect(wind.eastKt).toBe(254);
  });
});
