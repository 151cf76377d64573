import { z } from 'zod';

export const WEATHER_LAYERS = ['precipitation', 'wind', 'clouds'] as const;
export type WeatherLayer = (typeof WEATHER_LAYERS)[number];

/** Tiles are Web Mercator PNGs in the XYZ scheme. */
export const WEATHER_TILE_SIZE_PX = 256;
export const WEATHER_TILE_MIN_ZOOM = 0;
export const WEATHER_TILE_MAX_ZOOM = 10;

/** The wind layer shows this pressure level, about FL340, where the jet streams are. */
export const WIND_LAYER_PRESSURE_HPA = 250;

export const WEATHER_TILE_SET_PATH = '/weather/tiles';

/** The body of `GET /weather/tiles`: the forecast that the tiles show at present. */
export const weatherTileSetSchema = z.object({
  validAt: z.iso.datetime(),
  /** The start of the model run. */
  issuedAt: z.iso.datetime(),
  /** Changes whenever the tiles do. */
  version: z.string(),
});
export type WeatherTileSet = z.infer<typeof weatherTileSetSchema>;

/** A path with `{z}`, `{x}` and `{y}` placeholders. The version keeps cached tiles from mixing. */
export function createWeatherTileTemplate(layer: WeatherLayer, tileSet: WeatherTileSet): string {
  return `${WEATHER_TILE_SET_PATH}/${layer}/{z}/{x}/{y}?v=${encodeURIComponent(tileSet.version)}`;
}
