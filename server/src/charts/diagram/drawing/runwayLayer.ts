import { METRES_PER_FT } from '@thirty-west/core/units';

import { isUnpaved, type RunwayEnd } from '../data/records.ts';
import type { PlacedRunway } from '../matchRunways.ts';
import { applyOffset, measureAngleDeg, measureDistance, type Segment } from '../plane.ts';
import type { Box, Placement } from './labelSpace.ts';
import { placeLabel, tracePolyline, type MapCanvas } from './mapCanvas.ts';
import { formatDimensions, formatHeading } from './runwayFacts.ts';
import { COLORS } from './style.ts';
import { drawText } from './text.ts';

/** One landing direction. `axis` is on the page, from this end to the far end. */
interface RunwayDirection {
  end: RunwayEnd;
  heading: string;
  axis: Segment;
}

const MIN_RUNWAY_WIDTH = 2.5;
const BADGE_SIZE = { width: 17.5, height: 15 };
const DIMENSION_STYLE = { size: 5.5, isBold: true, background: COLORS.background };
const DIMENSION_FRACTIONS = [0.5, 0.45, 0.55, 0.4, 0.6, 0.35, 0.65, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

const BADGE_DISTANCE = 12;
const BADGE_STEPS = Array.from({ length: 41 }, (_, index) => 3 * (index - 20));

/** Shifts from a badge's position beyond its runway end, best first. Sideways counts for more. */
const BADGE_SHIFTS = BADGE_STEPS.flatMap((along) =>
  BADGE_STEPS.map((across) => ({ along, across, cost: Math.abs(along) + 1.2 * Math.abs(across) })),
).sort((left, right) => left.cost - right.cost);

function computeAxis({ convertToPage }: MapCanvas, { centerline }: PlacedRunway): Segment {
  return [convertToPage(centerline[0]), convertToPage(centerline[1])];
}

function computeWidth({ pointsPerMetre }: MapCanvas, { widthFt }: PlacedRunway): number {
  return Math.max(widthFt * METRES_PER_FT * pointsPerMetre, MIN_RUNWAY_WIDTH);
}

function listDirections(canvas: MapCanvas, runway: PlacedRunway): RunwayDirection[] {
  const [first, second] = runway.ends;
  const [start, end] = computeAxis(canvas, runway);
  return [
    { end: first, heading: formatHeading(first, second), axis: [start, end] },
    { end: second, heading: formatHeading(second, first), axis: [end, start] },
  ];
}

/** A bar across the runway at `distance` along `axis`, and a chevron that points at it. */
export function drawDisplacedThreshold(
  document: PDFKit.PDFDocument,
  axis: Segment,
  distance: number,
  runwayWidth: number,
): void {
  const arm = Math.min(runwayWidth * 0.3, 3);
  tracePolyline(document, [
    applyOffset(axis, distance, -runwayWidth / 2),
    applyOffset(axis, distance, runwayWidth / 2),
  ]);
  if (distance > 3 * arm) {
    tracePolyline(document, [
      applyOffset(axis, distance - 2.5 * arm, -arm),
      applyOffset(axis, distance - arm),
      applyOffset(axis, distance - 2.5 * arm, arm),
    ]);
  }
  document.stroke(COLORS.background);
}

function drawRunway(canvas: MapCanvas, runway: PlacedRunway): void {
  const { document, labelSpace, pointsPerMetre } = canvas;
  const axis = computeAxis(canvas, runway);
  const [length, width] = [measureDistance(...axis), computeWidth(canvas, runway)];
  const color = isUnpaved(runway.surface) ? COLORS.unpavedRunway : COLORS.foreground;
  tracePolyline(document.lineWidth(width), axis).stroke(color);
  const center = applyOffset(axis, length / 2);
  labelSpace.reserve({ center, width: length, height: width, angleDeg: measureAngleDeg(axis) });

  document.lineWidth(Math.min(width / 7, 1.2));
  for (const direction of listDirections(canvas, runway)) {
    const distance = direction.end.displacedThresholdFt * METRES_PER_FT * pointsPerMetre;
    if (distance > 0) drawDisplacedThreshold(document, direction.axis, distance, width);
  }
}

/** Paved runways are drawn over the unpaved ones that they cross. */
export function drawRunways(canvas: MapCanvas, runways: PlacedRunway[]): void {
  const unpavedRunways = runways.filter(({ surface }) => isUnpaved(surface));
  const pavedRunways = runways.filter(({ surface }) => !isUnpaved(surface));
  for (const runway of [...unpavedRunways, ...pavedRunways]) drawRunway(canvas, runway);
}

function drawBadge(document: PDFKit.PDFDocument, direction: RunwayDirection, box: Box): void {
  const { center, width, height } = box;
  const { x, y } = center;
  const style = { color: COLORS.background, align: 'center', maxWidth: width - 2.5 } as const;
  document.roundedRect(x - width / 2, y - height / 2, width, height, 2.5).fill(COLORS.foreground);
  drawText(document, direction.end.ident, { x, y: y - 2.7 }, { ...style, size: 7, isBold: true });
  drawText(document, direction.heading, { x, y: y + 3.7 }, { ...style, size: 5 });
}

function* iterateBadgePlacements(axis: Segment): Generator<Placement> {
  for (const { along, across } of BADGE_SHIFTS) {
    yield { center: applyOffset(axis, along - BADGE_DISTANCE, across) };
  }
}

export function drawRunwayBadges(canvas: MapCanvas, runways: PlacedRunway[]): void {
  const { document, labelSpace } = canvas;
  const badges = runways
    .flatMap((runway) => listDirections(canvas, runway))
    .flatMap((direction) => {
      const box = labelSpace.reserveFirstFree(BADGE_SIZE, iterateBadgePlacements(direction.axis));
      return box ? [{ direction, box }] : [];
    });

  document.lineWidth(0.4);
  for (const { direction, box } of badges) {
    tracePolyline(document, [direction.axis[0], box.center]).stroke(COLORS.foreground);
  }
  for (const { direction, box } of badges) drawBadge(document, direction, box);
}

function listPlacementsBeside(axis: Segment, distance: number): Placement[] {
  return DIMENSION_FRACTIONS.flatMap((fraction) =>
    [-distance, distance].map((across) => ({
      center: applyOffset(axis, measureDistance(...axis) * fraction, across),
      angleDeg: measureAngleDeg(axis),
    })),
  );
}

export function drawRunwayDimensions(canvas: MapCanvas, runways: PlacedRunway[]): void {
  for (const runway of runways) {
    // From left to right, so that the text is upright.
    const axis = computeAxis(canvas, runway).sort((left, right) => left.x - right.x);
    placeLabel(canvas, formatDimensions(runway, 'ft'), DIMENSION_STYLE, ({ height }) => {
      const distance = (computeWidth(canvas, runway) + height) / 2 + 1;
      // The second distance clears the taxiway names that line a busy runway.
      return [distance, distance + height].flatMap((across) => listPlacementsBeside(axis, across));
    });
  }
}
