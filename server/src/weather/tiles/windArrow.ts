import { WEATHER_TILE_SIZE_PX } from '@thirty-west/core/weather';

import { CHANNEL_COUNT } from './palette.ts';

export interface WindArrow {
  /** The centre, in whole pixels from the tile's top left corner. */
  x: number;
  y: number;
  eastKt: number;
  northKt: number;
}

const MIN_SPEED_KT = 3;
const FULL_LENGTH_SPEED_KT = 120;
const MIN_HALF_LENGTH_PX = 4;
const MAX_HALF_LENGTH_PX = 9;
const HEAD_LENGTH_PX = 3.6;
const HEAD_HALF_WIDTH_PX = 2.6;
/** Half the stroke's width, plus the half pixel over which its edge fades. */
const STROKE_REACH_PX = 1.2;
const EXTENT_PX = Math.floor(MAX_HALF_LENGTH_PX + STROKE_REACH_PX);

/** A mid grey, which has contrast with both the light and the dark chart. */
const LIGHT_WIND_RGB = [116, 131, 155];
/** Over the stronger colours of the scale the chart is hidden, and a dark stroke reads better. */
const STRONG_WIND_RGB = [24, 36, 56];
const STRONG_WIND_KT = 70;

/** The distance from (x, y) to the segment from the origin to (endX, endY). */
function measureSegmentDistance(x: number, y: number, endX: number, endY: number): number {
  const fraction = Math.max(0, Math.min((x * endX + y * endY) / (endX * endX + endY * endY), 1));
  const offsetX = x - endX * fraction;
  const offsetY = y - endY * fraction;
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** Source-over compositing with straight alpha. */
function blendPixel(pixels: Uint8ClampedArray, offset: number, rgb: number[], alpha: number): void {
  const backgroundAlpha = (pixels[offset + 3]! / 255) * (1 - alpha);
  const totalAlpha = alpha + backgroundAlpha;
  for (let channel = 0; channel < rgb.length; channel++) {
    const background = pixels[offset + channel]! * backgroundAlpha;
    pixels[offset + channel] = (rgb[channel]! * alpha + background) / totalAlpha;
  }
  pixels[offset + 3] = totalAlpha * 255;
}

/** Draws an antialiased arrow that points downwind and lengthens with the speed. */
export function drawWindArrow(
  pixels: Uint8ClampedArray,
  { x, y, eastKt, northKt }: WindArrow,
): void {
  const speedKt = Math.hypot(eastKt, northKt);
  if (speedKt < MIN_SPEED_KT) return;
  const lengthFraction = Math.min(speedKt / FULL_LENGTH_SPEED_KT, 1);
  const halfLengthPx =
    MIN_HALF_LENGTH_PX + (MAX_HALF_LENGTH_PX - MIN_HALF_LENGTH_PX) * lengthFraction;
  const rgb = speedKt < STRONG_WIND_KT ? LIGHT_WIND_RGB : STRONG_WIND_RGB;
  const directionX = eastKt / speedKt;
  const directionY = -northKt / speedKt;

  for (let dy = -EXTENT_PX; dy <= EXTENT_PX; dy++) {
    for (let dx = -EXTENT_PX; dx <= EXTENT_PX; dx++) {
      const besideShaftPx = Math.abs(dx * directionY - dy * directionX);
      if (besideShaftPx > HEAD_HALF_WIDTH_PX + STROKE_REACH_PX) continue;
      const behindTipPx = halfLengthPx - (dx * directionX + dy * directionY);
      const distancePx = Math.min(
        measureSegmentDistance(behindTipPx, besideShaftPx, 2 * halfLengthPx, 0),
        measureSegmentDistance(behindTipPx, besideShaftPx, HEAD_LENGTH_PX, HEAD_HALF_WIDTH_PX),
      );
      const coverage = Math.min(STROKE_REACH_PX - distancePx, 1);
      const offset = ((y + dy) * WEATHER_TILE_SIZE_PX + x + dx) * CHANNEL_COUNT;
      if (coverage > 0) blendPixel(pixels, offset, rgb, coverage);
    }
  }
}
