import { computeMagneticVariationDeg, type Position } from '@thirty-west/core/geo';
import { formatInteger, METRES_PER_FT } from '@thirty-west/core/units';

import { convertToBox } from './labelSpace.ts';
import type { MapCanvas } from './mapCanvas.ts';
import { COLORS } from './style.ts';
import { drawText } from './text.ts';

/** The strip along the bottom of the map that holds the scale bar and the north arrow. */
export const ORIENTATION_STRIP_HEIGHT = 38;

const MAX_SCALE_BAR_WIDTH = 150;
const SCALE_BAR_HEIGHT = 2.2;
const SCALE_BAR_DIVISION_COUNT = 4;

/** The largest 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((factor) => factor * power <= value) ?? 1);
}

/** Feet above the line and metres below it. */
function drawScaleBar({ document, pointsPerMetre }: MapCanvas, left: number, y: number): void {
  const scales = [
    { unit: 'ft', pointsPerUnit: pointsPerMetre * METRES_PER_FT, side: -1 },
    { unit: 'm', pointsPerUnit: pointsPerMetre, side: 1 },
  ];
  document.lineWidth(0.4);
  for (const { unit, pointsPerUnit, side } of scales) {
    const length = roundDownToStep(MAX_SCALE_BAR_WIDTH / pointsPerUnit);
    const width = length * pointsPerUnit;
    const divisionWidth = width / SCALE_BAR_DIVISION_COUNT;
    for (let index = 0; index < SCALE_BAR_DIVISION_COUNT; index++) {
      document
        .rect(left + index * divisionWidth, y + side, divisionWidth, side * SCALE_BAR_HEIGHT)
        .fillAndStroke(index % 2 === 0 ? COLORS.foreground : COLORS.background, COLORS.foreground);
    }
    ['0', formatInteger(length / 2), `${formatInteger(length)} ${unit}`].forEach((text, index) => {
      const anchor = { x: left + (index * width) / 2, y: y + side * 7.5 };
      drawText(document, text, anchor, { size: 5.5, align: 'center' });
    });
  }
}

/** True north is up. The thinner arrow is magnetic north. */
function drawNorthArrow({ document }: MapCanvas, x: number, y: number, position: Position): void {
  const variationDeg = computeMagneticVariationDeg(position);
  document.save().translate(x, y + 3);
  document.lineWidth(0.4).circle(0, 0, 10).stroke(COLORS.border);
  document.polygon([0, -10], [3.6, 7], [0, 4], [-3.6, 7]).fill(COLORS.foreground);
  document.rotate(variationDeg).polygon([0, -10], [0.7, 0], [-0.7, 0]).fill(COLORS.accent);
  document.restore();

  const variation = `VAR ${Math.abs(variationDeg).toFixed(1)}° ${variationDeg < 0 ? 'W' : 'E'}`;
  const style = { size: 6, isBold: true };
  drawText(document, 'N', { x, y: y - 11.5 }, { ...style, align: 'center' });
  drawText(
    document,
    variation,
    { x: x - 15, y: y + 3 },
    { ...style, align: 'right', color: COLORS.accent },
  );
}

export function drawOrientationStrip(canvas: MapCanvas, position: Position): void {
  const { frame, labelSpace } = canvas;
  const top = frame.y + frame.height - ORIENTATION_STRIP_HEIGHT;
  const middle = top + ORIENTATION_STRIP_HEIGHT / 2;
  labelSpace.reserve(convertToBox({ ...frame, y: top, height: ORIENTATION_STRIP_HEIGHT }));
  drawScaleBar(canvas, frame.x + 14, middle);
  drawNorthArrow(canvas, frame.x + frame.width - 20, middle, position);
}
