import { setImmediate } from 'node:timers/promises';

import { KT_PER_METRE_PER_SECOND } from '@thirty-west/core/units';
import { WIND_LAYER_PRESSURE_HPA, type WeatherLayer } from '@thirty-west/core/weather';
import { secondsInHour } from 'date-fns/constants';

import type { GfsFile } from '../gfs/gfsFeed.ts';
import { decodeGrib } from '../grib/decodeGrib.ts';
import type { GlobalField } from '../grib/globalField.ts';

export type TileMessages = Record<
  'precipitationRate' | 'cloudCover' | 'windEast' | 'windNorth',
  Buffer
>;

/** Each layer's field is in the unit of its colour scale. */
export type TileFields = Record<WeatherLayer | 'windEastKt' | 'windNorthKt', GlobalField>;

export async function fetchTileMessages(file: GfsFile): Promise<TileMessages> {
  return {
    precipitationRate: await file.fetchMessage('PRATE:surface'),
    cloudCover: await file.fetchMessage('TCDC:entire atmosphere'),
    windEast: await file.fetchMessage(`UGRD:${WIND_LAYER_PRESSURE_HPA} mb`),
    windNorth: await file.fetchMessage(`VGRD:${WIND_LAYER_PRESSURE_HPA} mb`),
  };
}

/** Yields first, so that requests wait for at most one field's decoding. */
async function decodeField(message: Buffer, unitFactor: number): Promise<GlobalField> {
  await setImmediate();
  const field = decodeGrib(message);
  for (let index = 0; index < field.values.length; index++) field.values[index]! *= unitFactor;
  return field;
}

function computeMagnitudes(east: GlobalField, north: GlobalField): GlobalField {
  const values = new Float32Array(east.values.length);
  for (let index = 0; index < values.length; index++) {
    const eastValue = east.values[index]!;
    const northValue = north.values[index]!;
    values[index] = Math.sqrt(eastValue * eastValue + northValue * northValue);
  }
  return { ...east, values };
}

export async function decodeTileFields(messages: TileMessages): Promise<TileFields> {
  const windEastKt = await decodeField(messages.windEast, KT_PER_METRE_PER_SECOND);
  const windNorthKt = await decodeField(messages.windNorth, KT_PER_METRE_PER_SECOND);
  return {
    // 1 kg of water on 1 m² is 1 mm deep, so kg/m²/s is mm/s.
    precipitation: await decodeField(messages.precipitationRate, secondsInHour),
    clouds: await decodeField(messages.cloudCover, 1),
    wind: computeMagnitudes(windEastKt, windNorthKt),
    windEastKt,
    windNorthKt,
  };
}
