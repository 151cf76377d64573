import type { ColorScale, ColorStop } from '@thirty-west/core/weather';

const COLOR_COUNT = 512;
export const CHANNEL_COUNT = 4;

/** A colour scale as a lookup table from 0 to its last stop. */
export interface Palette {
  /** Each element holds the four bytes of one RGBA pixel. */
  colors: Uint32Array;
  colorsPerUnit: number;
}

function listChannels({ color, opacity }: ColorStop): number[] {
  return [...Buffer.from(color.slice(1), 'hex'), opacity * 255];
}

function interpolateChannels(stops: readonly ColorStop[], value: number): number[] {
  const lower = stops.findLast((stop) => stop.value <= value) ?? stops[0]!;
  const upper = stops.find((stop) => stop.value > value) ?? lower;
  const fraction = upper === lower ? 0 : (value - lower.value) / (upper.value - lower.value);
  const upperChannels = listChannels(upper);
  return listChannels(lower).map(
    (channel, index) => channel + (upperChannels[index]! - channel) * fraction,
  );
}

export function createPalette({ stops }: ColorScale): Palette {
  const colorsPerUnit = (COLOR_COUNT - 1) / stops.at(-1)!.value;
  const channels = Array.from({ length: COLOR_COUNT }, (_, index) =>
    interpolateChannels(stops, index / colorsPerUnit),
  );
  return { colors: new Uint32Array(Uint8ClampedArray.from(channels.flat()).buffer), colorsPerUnit };
}

/** Returns one RGBA pixel for each of `values`. */
export function colorizeValues(values: Float32Array, palette: Palette): Uint8ClampedArray {
  const { colors, colorsPerUnit } = palette;
  const pixels = new Uint32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    // Math.round would take longer than the rest of the loop.
    const colorIndex = (values[index]! * colorsPerUnit + 0.5) | 0;
    pixels[index] = colors[Math.max(0, Math.min(colorIndex, COLOR_COUNT - 1))]!;
  }
  return new Uint8ClampedArray(pixels.buffer);
}
