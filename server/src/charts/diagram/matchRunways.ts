import type { Position } from '@thirty-west/core/geo';

import {
  isUnpaved,
  type AirportRecord,
  type LayoutRecord,
  type RunwayRecord,
} from './data/records.ts';
import {
  applyOffset,
  measureAngleDeg,
  measureDistance,
  measureOffset,
  measureSkewDeg,
  projectPosition,
  type Point,
  type Segment,
} from './plane.ts';

export interface PlacedRunway extends RunwayRecord {
  /** In metres, in the order of `ends`. */
  centerline: Segment;
}

/** The two surveys place one unchanged runway up to this far apart. */
const MAX_SURVEY_OFFSET_M = 250;
const MAX_SURVEY_SKEW_DEG = 6;
const MAX_SURVEY_LENGTH_ERROR_M = 150;
/** A runway of another length is the same one if it kept its centreline and most of its extent. */
const MAX_CENTERLINE_OFFSET_M = 60;
const MIN_OVERLAP_FRACTION = 0.7;
/** For a runway that the airport database knows only by its length. */
const MAX_LENGTH_ERROR_FRACTION = 0.15;
/** A shorter or unpaved strip opens and closes without a change to the taxiways. */
const MIN_MAJOR_RUNWAY_LENGTH_FT = 3_000;

export function placeRunway(runway: RunwayRecord, origin: Position): PlacedRunway {
  const [first, second] = runway.ends;
  return {
    ...runway,
    centerline: [projectPosition(origin, first), projectPosition(origin, second)],
  };
}

function isMajorRunway({ lengthFt, surface }: RunwayRecord): boolean {
  return lengthFt >= MIN_MAJOR_RUNWAY_LENGTH_FT && !isUnpaved(surface);
}

/** `current` moved onto `older`, where the older taxiways meet it, or null if they differ. */
function alignCenterline(current: Segment, older: Segment): Segment | null {
  const skewDeg = measureSkewDeg(measureAngleDeg(current), measureAngleDeg(older));
  if (skewDeg > MAX_SURVEY_SKEW_DEG) return null;

  const [start, end] = [measureOffset(older, current[0]), measureOffset(older, current[1])];
  const [currentLengthM, olderLengthM] = [measureDistance(...current), measureDistance(...older)];
  const olderEnds: Segment = start.along < end.along ? older : [older[1], older[0]];
  const isUnchanged =
    Math.abs(currentLengthM - olderLengthM) <= MAX_SURVEY_LENGTH_ERROR_M &&
    measureDistance(current[0], olderEnds[0]) <= MAX_SURVEY_OFFSET_M;
  if (isUnchanged) return olderEnds;

  const isOnCenterline =
    Math.max(Math.abs(start.across), Math.abs(end.across)) <= MAX_CENTERLINE_OFFSET_M;
  const overlapM =
    Math.min(Math.max(start.along, end.along), olderLengthM) -
    Math.max(Math.min(start.along, end.along), 0);
  const overlapFraction = overlapM / Math.max(currentLengthM, olderLengthM);
  if (!isOnCenterline || overlapFraction < MIN_OVERLAP_FRACTION) return null;
  return [applyOffset(older, start.along), applyOffset(older, end.along)];
}

function findCounterpart(
  current: PlacedRunway,
  olderRunways: Iterable<PlacedRunway>,
): { older: PlacedRunway; centerline: Segment } | undefined {
  const measureShift = (point: Point): number => measureDistance(point, current.centerline[0]);
  return [...olderRunways]
    .flatMap((older) => {
      const centerline = alignCenterline(current.centerline, older.centerline);
      return centerline ? [{ older, centerline }] : [];
    })
    .sort((left, right) => measureShift(left.centerline[0]) - measureShift(right.centerline[0]))[0];
}

/**
 * The current runways, placed on the older layout. Null if a major runway has since been built,
 * moved or closed, which makes the layout's taxiways wrong.
 */
export function matchRunways(airport: AirportRecord, layout: LayoutRecord): PlacedRunway[] | null {
  const unmatched = new Set(layout.runways.map((runway) => placeRunway(runway, layout.origin)));
  const runways: PlacedRunway[] = [];

  for (const current of airport.runways.map((runway) => placeRunway(runway, layout.origin))) {
    const counterpart = findCounterpart(current, unmatched);
    if (!counterpart && isMajorRunway(current)) return null;
    if (counterpart) unmatched.delete(counterpart.older);
    runways.push({
      ...current,
      centerline: counterpart?.centerline ?? current.centerline,
      surface: current.surface ?? counterpart?.older.surface ?? null,
    });
  }

  for (const lengthFt of airport.unplacedRunwayLengthsFt) {
    const older = [...unmatched].find(
      (runway) => Math.abs(runway.lengthFt / lengthFt - 1) <= MAX_LENGTH_ERROR_FRACTION,
    );
    if (!older) continue;
    unmatched.delete(older);
    runways.push(older);
  }

  const hasCommonRunway = unmatched.size < layout.runways.length;
  return hasCommonRunway && ![...unmatched].some(isMajorRunway) ? runways : null;
}
