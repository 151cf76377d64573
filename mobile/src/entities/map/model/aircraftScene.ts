import type { Position } from '@thirty-west/core/geo';

import { sampleGreatCircles, type Scene } from '@/shared/map/model';

import { LINE_STYLES, SYMBOLS } from './chartStyles';

interface AircraftContent {
  position: Position;
  trueHeadingDeg: number;
  /** The far end of the heading vector; null draws none. */
  vectorEnd: Position | null;
  /** Each element is one unbroken stretch of the flown path. */
  trail: readonly (readonly Position[])[];
  isLost: boolean;
}

/** The map's live scene while a simulator is tracked. */
export function buildAircraftScene({
  position,
  trueHeadingDeg,
  vectorEnd,
  trail,
  isLost,
}: AircraftContent): Scene {
  return {
    lines: [
      { style: LINE_STYLES.trail, paths: trail },
      {
        style: LINE_STYLES.headingVector,
        paths: vectorEnd ? [sampleGreatCircles([position, vectorEnd])] : [],
      },
    ],
    markers: [
      {
        position,
        symbol: isLost ? SYMBOLS.lostAircraft : SYMBOLS.aircraft,
        rotationDeg: trueHeadingDeg,
      },
    ],
    labels: [],
  };
}
