import { RADIANS_PER_DEGREE } from '@thirty-west/core/geo';
import {
  WEATHER_COLOR_SCALES,
  WEATHER_TILE_SIZE_PX,
  type WeatherLayer,
} from '@thirty-west/core/weather';
import sharp from 'sharp';

import { resampleField, type GlobalField } from '../grib/globalField.ts';
import { CHANNEL_COUNT, colorizeValues, createPalette, type Palette } from './palette.ts';
import type { TileFields } from './tileFields.ts';
import { drawWindArrow } from './windArrow.ts';

export interface Tile {
  layer: WeatherLayer;
  z: number;
  x: number;
  y: number;
}

const ARROW_SPACING_PX = 32;

const PALETTES: Record<WeatherLayer, Palette> = {
  precipitation: createPalette(WEATHER_COLOR_SCALES.precipitation),
  wind: createPalette(WEATHER_COLOR_SCALES.wind),
  clouds: createPalette(WEATHER_COLOR_SCALES.clouds),
};

/** Samples `field` at the centre of each square of `cellSizePx` in a Web Mercator tile. */
function sampleTile(field: GlobalField, { z, x, y }: Tile, cellSizePx: number): Float32Array {
  const cellCount = WEATHER_TILE_SIZE_PX / cellSizePx;
  const centers = Array.from({ length: cellCount }, (_, cell) => (cell + 0.5) / cellCount);
  const lons = centers.map((center) => ((x + center) / 2 ** z) * 360 - 180);
  const lats = centers
    .map((center) => Math.PI * (1 - (2 * (y + center)) / 2 ** z))
    .map((mercatorY) => Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE);
  return resampleField(field, lats, lons);
}

function drawWindArrows(pixels: Uint8ClampedArray, fields: TileFields, tile: Tile): void {
  const arrowsPerRow = WEATHER_TILE_SIZE_PX / ARROW_SPACING_PX;
  const northKts = sampleTile(fields.windNorthKt, tile, ARROW_SPACING_PX);
  sampleTile(fields.windEastKt, tile, ARROW_SPACING_PX).forEach((eastKt, index) => {
    const x = ((index % arrowsPerRow) + 0.5) * ARROW_SPACING_PX;
    const y = (Math.floor(index / arrowsPerRow) + 0.5) * ARROW_SPACING_PX;
    drawWindArrow(pixels, { x, y, eastKt, northKt: northKts[index]! });
  });
}

/** Returns the tile as a PNG. */
export function renderTile(fields: TileFields, tile: Tile): Promise<Buffer> {
  const pixels = colorizeValues(sampleTile(fields[tile.layer], tile, 1), PALETTES[tile.layer]);
  if (tile.layer === 'wind') drawWindArrows(pixels, fields, tile);
  const size = { width: WEATHER_TILE_SIZE_PX, height: WEATHER_TILE_SIZE_PX };
  return sharp(pixels, { raw: { ...size, channels: CHANNEL_COUNT } })
    .png()
    .toBuffer();
}
