import { interpolatePosition, RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';
import type { AirwaySegment } from '@thirty-west/core/navdata';

import {
  computeDistancePx,
  computeGreatCircleStepDeg,
  sampleGreatCircle,
  type Label,
  type LabelContent,
  type LabelLayout,
  type LineGroup,
  type Projection,
} from '@/shared/map/model';

import { LINE_STYLES } from './chartStyles';

export interface NamedLeg extends LabelContent {
  from: Position;
  to: Position;
}

const MIN_LABELLED_LEG_PX = 64;
/** A leg longer than this repeats its name, so that one copy is always in view. */
const LABEL_INTERVAL_PX = 440;
/** Below this zoom airways are dense, and are drawn fainter. */
const FULL_STRENGTH_ZOOM = 5.75;

export function buildAirwayLines(segments: readonly AirwaySegment[], zoom: number): LineGroup {
  const stepDeg = computeGreatCircleStepDeg(zoom);
  return {
    style: zoom >= FULL_STRENGTH_ZOOM ? LINE_STYLES.airway : LINE_STYLES.faintAirway,
    paths: segments.map(({ from, to }) => sampleGreatCircle(from, to, stepDeg)),
  };
}

/** Writes the leg's name upright on its midpoint. A long leg is labelled as two halves. */
export function placeLegLabels(
  leg: NamedLeg,
  layout: LabelLayout,
  projection: Projection,
): Label[] {
  const { projectPosition, size } = projection;
  const [start, end] = [projectPosition(leg.from), projectPosition(leg.to)];
  if (computeDistancePx(start, end) < MIN_LABELLED_LEG_PX) return [];

  const midpoint = interpolatePosition(leg.from, leg.to, 0.5);
  const center = projectPosition(midpoint);
  // On the far side of the world, one end is projected into another copy of it.
  const lengthPx = 2 * Math.min(computeDistancePx(start, center), computeDistancePx(center, end));
  const distanceToCanvasPx = Math.max(
    -center.x,
    -center.y,
    center.x - size.width,
    center.y - size.height,
  );
  if (distanceToCanvasPx > lengthPx) return [];

  if (lengthPx > LABEL_INTERVAL_PX) {
    const halves = [
      { ...leg, to: midpoint },
      { ...leg, from: midpoint },
    ];
    return halves.flatMap((half) => placeLegLabels(half, layout, projection));
  }
  const rotationDeg = Math.atan((end.y - start.y) / (end.x - start.x)) / RADIANS_PER_DEGREE;
  const label = layout.placeLabelAt(midpoint, leg, Math.round(rotationDeg));
  return label ? [label] : [];
}
