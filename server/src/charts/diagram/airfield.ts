import type { Position } from '@thirty-west/core/geo';
import type { Frequency } from '@thirty-west/core/navdata';

import type { AirportRecord, GroundFeatures, LayoutRecord } from './data/records.ts';
import { matchRunways, placeRunway, type PlacedRunway } from './matchRunways.ts';

/** What one diagram shows. */
export interface Airfield {
  airport: AirportRecord;
  frequencies: Frequency[];
  /** Of the coordinates in `runways` and `ground`. */
  origin: Position;
  runways: PlacedRunway[];
  ground: GroundFeatures | null;
  /** True where known ground features are left out because the runways have changed. */
  isGroundOutdated: boolean;
}

function placeOnLayout(airport: AirportRecord, layout: LayoutRecord): PlacedRunway[] | null {
  return airport.runways.length > 0
    ? matchRunways(airport, layout)
    : layout.runways.map((runway) => placeRunway(runway, layout.origin));
}

/** Joins the two sources. Null if neither has the position of a runway. */
export function createAirfield(
  airport: AirportRecord,
  layout: LayoutRecord | null,
): Airfield | null {
  // The layouts have far more frequencies than the airport database.
  const frequencies = layout?.frequencies.length ? layout.frequencies : airport.frequencies;
  const runways = layout && placeOnLayout(airport, layout);
  if (layout && runways) {
    const { origin, ground } = layout;
    return { airport, frequencies, origin, runways, ground, isGroundOutdated: false };
  }
  if (airport.runways.length === 0) return null;
  return {
    airport,
    frequencies,
    origin: airport,
    runways: airport.runways.map((runway) => placeRunway(runway, airport)),
    ground: null,
    isGroundOutdated: Boolean(layout?.ground),
  };
}
