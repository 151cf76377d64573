import { interpolatePosition, RADIANS_PER_DEGREE, type Position } from '@thirty-west/core/geo';
import type { AirwaySegment } from '@thirty-west/core/navdata';

import {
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
const LABEL_INTERVAL_PX = 360;
/** Below this zoom airways are dense, and are drawn fainter. */
const FULL_STRENGTH_ZOOM = 5.75;

export function buildAirwayLines(segments: readonly AirwaySegment[], zoom: number): LineGroup {
  const stepDeg = computeGreatCircleStepDeg(zoom);
  return {
    style: zoom >= FULL_STRENGTH_ZOOM ? LINE_STYLES.airway : LINE_STYLES.faintAirway,
    paths: segments.map(({ from, to }) => sampleGreatCircle(from, to, stepDeg)),
  };
}

/** Writes the leg's name on its line, upright. */
export function placeLegLabels(
  leg: NamedLeg,
  layout: LabelLayout,
  { projectPosition }: Projection,
): Label[] {
  const [start, end] = [projectPosition(leg.from), projectPosition(leg.to)];
  const lengthPx = Math.hypot(end.x - start.x, end.y - start.y);
  if (lengthPx < MIN_LABELLED_LEG_PX) return [];

  const rotationDeg = Math.round(
    Math.atan((end.y - start.y) / (end.x - start.x)) / RADIANS_PER_DEGREE,
  );
  const labelCount = Math.ceil(lengthPx / LABEL_INTERVAL_PX);
  return Array.from({ length: labelCount }, (_, index) => (index + 0.5) / labelCount).flatMap(
    (fraction) =>
      layout.placeLabelAt(interpolatePosition(leg.from, leg.to, fraction), leg, rotationDeg) ?? [],
  );
}
