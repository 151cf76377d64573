/** What `navdata/` compiles for the diagrams: one file for each source, keyed by ICAO code. */
import type { Position } from '@thirty-west/core/geo';
import type { AirportSummary, Frequency } from '@thirty-west/core/navdata';

import type { Point, Rectangle } from '../plane.ts';

export const PATH_UNITS_PER_METRE = 2;

export interface RunwayEnd extends Position {
  ident: string;
  displacedThresholdFt: number;
  elevationFt: number | null;
}

export interface RunwayRecord {
  lengthFt: number;
  widthFt: number;
  /** In lower case, such as "asphalt". */
  surface: string | null;
  ends: [RunwayEnd, RunwayEnd];
}

/** From the airport database, which is the more recent source. */
export interface AirportRecord extends AirportSummary {
  runways: RunwayRecord[];
  /** Of the runways whose position the source lacks. */
  unplacedRunwayLengthsFt: number[];
  frequencies: Frequency[];
}

export interface NamedPoint extends Point {
  name: string;
}

/** Points are in metres from the layout's origin. Strings are SVG path data in path units. */
export interface GroundFeatures {
  bounds: Rectangle;
  /** Each is filled by the even-odd rule. */
  pavedAreas: string[];
  unpavedAreas: string[];
  centerlines: string;
  holdingLines: string;
  taxiwayNames: NamedPoint[];
  /** The name is empty where the source has only a placeholder. */
  stands: NamedPoint[];
}

/** From apt.dat, which is older but has the ground features. */
export interface LayoutRecord {
  origin: Position;
  runways: RunwayRecord[];
  frequencies: Frequency[];
  ground: GroundFeatures | null;
}

/** An unknown surface is not assumed to be unpaved. */
export function isUnpaved(surface: string | null): boolean {
  return surface !== null && !['asphalt', 'concrete'].includes(surface);
}
