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

function scaleField(field: GlobalField, factor: number): GlobalField {
  return { ...field, values: field.values.map((value) => value * factor) };
}

export function decodeTileFields(messages: TileMessages): TileFields {
  const windEastKt = scaleField(decodeGrib(messages.windEast), KT_PER_METRE_PER_SECOND);
  const windNorthKt = scaleField(decodeGrib(messages.windNorth), KT_PER_METRE_PER_SECOND);
  const speedsKt = windEastKt.values.map((eastKt, index) =>
    Math.sqrt(eastKt ** 2 + windNorthKt.values[index]! ** 2),
  );
  return {
    // 1 kg of water on 1 m² is 1 mm deep, so kg/m²/s is mm/s.
    precipitation: scaleField(decodeGrib(messages.precipitationRate), secondsInHour),
    clouds: decodeGrib(messages.cloudCover),
    wind: { ...windEastKt, values: speedsKt },
    windEastKt,
    windNorthKt,
  };
}
