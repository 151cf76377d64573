import { PATH_UNITS_PER_METRE, type GroundFeatures, type NamedPoint } from '../data/records.ts';
import { measureDistance, type Point } from '../plane.ts';
import type { Placement, Size } from './labelSpace.ts';
import { placeLabel, type LabelStyle, type MapCanvas } from './mapCanvas.ts';
import { COLORS } from './style.ts';

/** A name is not repeated within this many times its font size. */
const MIN_REPEAT_DISTANCE_EM = 9;
/** Sides first, then corners. */
const DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** The size on the page of something that is `sizeM` on the ground, within legible limits. */
function scaleSize(canvas: MapCanvas, sizeM: number, min: number, max: number): number {
  return Math.min(Math.max(sizeM * canvas.pointsPerMetre, min), max);
}

export function drawGround(canvas: MapCanvas, ground: GroundFeatures): void {
  const { document } = canvas;
  const origin = canvas.convertToPage({ x: 0, y: 0 });
  const pointsPerUnit = canvas.pointsPerMetre / PATH_UNITS_PER_METRE;
  const lineWidth = scaleSize(canvas, 1.5, 0.22, 0.5) / pointsPerUnit;

  document.save().translate(origin.x, origin.y).scale(pointsPerUnit);
  // The stroke closes the hairline gaps between adjoining areas.
  document.lineWidth(lineWidth).lineJoin('round');
  for (const area of ground.unpavedAreas) {
    document.path(area).fillAndStroke(COLORS.unpaved, COLORS.unpaved, 'even-odd');
  }
  for (const area of ground.pavedAreas) {
    document.path(area).fillAndStroke(COLORS.pavement, COLORS.pavement, 'even-odd');
  }
  if (ground.centerlines) document.path(ground.centerlines).stroke(COLORS.centerline);
  document.lineWidth(2 * lineWidth);
  if (ground.holdingLines) document.path(ground.holdingLines).stroke(COLORS.holdingLine);
  document.restore();
}

function listPlacementsAround(anchor: Point, { width, height }: Size, gap: number): Placement[] {
  return DIRECTIONS.map(({ x, y }) => ({
    center: { x: anchor.x + x * (width / 2 + gap), y: anchor.y + y * (height / 2 + gap) },
  }));
}

function placeNames(
  canvas: MapCanvas,
  points: NamedPoint[],
  style: LabelStyle,
  listPlacements: (anchor: Point, size: Size) => Placement[],
): void {
  const minRepeatDistanceM = (MIN_REPEAT_DISTANCE_EM * style.size) / canvas.pointsPerMetre;
  const placedPoints: NamedPoint[] = [];
  // Every name gets a chance to appear once before any appears twice.
  for (const minDistanceM of [Infinity, minRepeatDistanceM]) {
    for (const point of points) {
      const isRepeat = placedPoints.some(
        (placed) => placed.name === point.name && measureDistance(placed, point) < minDistanceM,
      );
      if (isRepeat) continue;
      const anchor = canvas.convertToPage(point);
      if (placeLabel(canvas, point.name, style, (size) => listPlacements(anchor, size))) {
        placedPoints.push(point);
      }
    }
  }
}

export function drawTaxiwayNames(canvas: MapCanvas, names: NamedPoint[]): void {
  const size = scaleSize(canvas, 32, 3, 7);
  const style = { size, isBold: true, background: COLORS.taxiwaySign };
  placeNames(canvas, names, style, (anchor, labelSize) => [
    { center: anchor },
    ...[-size / 3, 0, size / 3].flatMap((gap) => listPlacementsAround(anchor, labelSize, gap)),
  ]);
}

export function drawStands(canvas: MapCanvas, stands: NamedPoint[]): void {
  const size = scaleSize(canvas, 26, 2.4, 5.5);
  const radius = size / 5;
  const markerSize = { width: 2 * radius, height: 2 * radius };
  const visibleStands = stands.filter((stand) =>
    canvas.labelSpace.reserveFirstFree(markerSize, [{ center: canvas.convertToPage(stand) }]),
  );
  for (const { x, y } of visibleStands.map(canvas.convertToPage)) {
    canvas.document.circle(x, y, radius).fill(COLORS.stand);
  }
  const namedStands = visibleStands.filter(({ name }) => name !== '');
  placeNames(canvas, namedStands, { size, color: COLORS.stand }, (anchor, labelSize) =>
    listPlacementsAround(anchor, labelSize, radius + 0.6),
  );
}
