import type { Airfield } from '../airfield.ts';
import { computeBounds, computeCenter, type Rectangle } from '../plane.ts';
import { drawGround, drawStands, drawTaxiwayNames } from './groundLayer.ts';
import { createLabelSpace } from './labelSpace.ts';
import type { MapCanvas } from './mapCanvas.ts';
import { drawOrientationStrip, ORIENTATION_STRIP_HEIGHT } from './orientationLayer.ts';
import { drawRunwayBadges, drawRunwayDimensions, drawRunways } from './runwayLayer.ts';
import { COLORS, CONTENT_WIDTH, MARGIN, type PageSection } from './style.ts';

/** Room for the runway badges. */
const PADDING = 28;
const MAX_AIRFIELD_HEIGHT = 520;
const MIN_AIRFIELD_HEIGHT = 200;

function computeAirfieldBounds({ runways, ground }: Airfield): Rectangle {
  const runwayEnds = runways.flatMap(({ centerline }) => centerline);
  if (!ground) return computeBounds(runwayEnds);
  const { x, y, width, height } = ground.bounds;
  return computeBounds([...runwayEnds, { x, y }, { x: x + width, y: y + height }]);
}

/** Labels are placed in order of importance, and one that finds no room is left out. */
function drawLayers(canvas: MapCanvas, { airport, runways, ground }: Airfield): void {
  if (ground) drawGround(canvas, ground);
  drawRunways(canvas, runways);
  drawOrientationStrip(canvas, airport);
  drawRunwayBadges(canvas, runways);
  drawTaxiwayNames(canvas, ground?.taxiwayNames ?? []);
  drawRunwayDimensions(canvas, runways);
  drawStands(canvas, ground?.stands ?? []);
}

export function createMapSection(airfield: Airfield): PageSection {
  const bounds = computeAirfieldBounds(airfield);
  const pointsPerMetre = Math.min(
    (CONTENT_WIDTH - 2 * PADDING) / bounds.width,
    MAX_AIRFIELD_HEIGHT / bounds.height,
  );
  const paddedHeight = Math.max(bounds.height * pointsPerMetre, MIN_AIRFIELD_HEIGHT) + 2 * PADDING;
  const height = Math.ceil(paddedHeight + ORIENTATION_STRIP_HEIGHT);

  return {
    height,
    draw(document, top) {
      const frame = { x: MARGIN, y: top, width: CONTENT_WIDTH, height };
      const groundCenter = computeCenter(bounds);
      const pageCenter = computeCenter({ ...frame, height: paddedHeight });
      const canvas: MapCanvas = {
        document,
        frame,
        pointsPerMetre,
        labelSpace: createLabelSpace(frame),
        convertToPage: ({ x, y }) => ({
          x: pageCenter.x + (x - groundCenter.x) * pointsPerMetre,
          y: pageCenter.y + (y - groundCenter.y) * pointsPerMetre,
        }),
      };
      document.save().rect(MARGIN, top, CONTENT_WIDTH, height).clip();
      drawLayers(canvas, airfield);
      document
        .restore()
        .lineWidth(0.8)
        .rect(MARGIN, top, CONTENT_WIDTH, height)
        .stroke(COLORS.foreground);
    },
  };
}
