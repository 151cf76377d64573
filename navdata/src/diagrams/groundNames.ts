import type { Position } from '@thirty-west/core/geo';
import type { NamedPoint } from '@thirty-west/server/charts/diagram/data/records';
import {
  applyOffset,
  measureAngleDeg,
  measureDistance,
  measureOffset,
  measureSkewDeg,
  projectPosition,
  type Point,
  type Segment,
} from '@thirty-west/server/charts/diagram/plane';

import { readNumber, readPosition, type DatRow } from '../dat/datFile.ts';

const SIGN_CODE = '20';
const STAND_NAME_INDEX_BY_CODE: Partial<Record<string, number>> = { 15: 4, 1300: 6 };

const MAX_SIGN_DISTANCE_M = 60;
const MAX_SIGN_SKEW_DEG = 25;
const MAX_STAND_NAME_LENGTH = 20;

/** Only the location panel of a sign, after `{@L}`, names the taxiway that it stands beside. */
const LOCATION_PANEL = /@L\}([A-Z]{1,2}\d{0,2}[A-Z]?)(?=\{|\||$)/;
/** Simulator start positions that are no parking positions. */
const RUNWAY_START = /\b(rwy|runway|loc|hold(ing)?|take ?off|launch)\b|^start \d\d[LRC]?$/i;
const PLACEHOLDER_NAME = /start|unnamed/i;
const STAND_NUMBER = /(?:^|\b(?:gate|stand|bay|spot|position) ?)([A-Z]{0,2}[ -]?\d{1,4}[A-Z]?)\b/i;

function createNamedPoint({ x, y }: Point, name: string): NamedPoint {
  return { x: Math.round(x), y: Math.round(y), name };
}

/** A sign is read by aircraft that taxi past it, so its taxiway runs along its heading. */
function snapToCenterline(sign: Point, headingDeg: number, centerlines: Segment[]): Point {
  const [nearestPoint] = centerlines
    .filter((line) => measureSkewDeg(measureAngleDeg(line), headingDeg - 90) <= MAX_SIGN_SKEW_DEG)
    .map((line) => {
      const { along } = measureOffset(line, sign);
      return applyOffset(line, Math.min(Math.max(along, 0), measureDistance(...line)));
    })
    .filter((point) => measureDistance(point, sign) <= MAX_SIGN_DISTANCE_M)
    .sort((left, right) => measureDistance(left, sign) - measureDistance(right, sign));
  return nearestPoint ?? sign;
}

export function parseTaxiwayNames(
  rows: DatRow[],
  origin: Position,
  centerlines: Segment[],
): NamedPoint[] {
  return rows.flatMap((row) => {
    const name = row[0] === SIGN_CODE && LOCATION_PANEL.exec(row[6] ?? '')?.[1];
    if (!name) return [];
    const sign = projectPosition(origin, readPosition(row, 1));
    return [createNamedPoint(snapToCenterline(sign, readNumber(row, 3), centerlines), name)];
  });
}

/** "Gate B 13 (United)" becomes "B13", and "North Cargo 1" stays as it is. */
function shortenStandName(name: string): string {
  const standNumber = STAND_NUMBER.exec(name)?.[1];
  if (standNumber) return standNumber.replace(/[ -]/, '').toUpperCase();
  return PLACEHOLDER_NAME.test(name) || name.length > MAX_STAND_NAME_LENGTH ? '' : name;
}

export function parseStands(rows: DatRow[], origin: Position): NamedPoint[] {
  return rows.flatMap((row) => {
    const nameIndex = STAND_NAME_INDEX_BY_CODE[row[0] ?? ''];
    if (nameIndex === undefined) return [];
    const name = row.slice(nameIndex).join(' ').replaceAll('_', ' ');
    if (RUNWAY_START.test(name)) return [];
    return [
      createNamedPoint(projectPosition(origin, readPosition(row, 1)), shortenStandName(name)),
    ];
  });
}
