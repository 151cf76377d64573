import type { SourceAirport } from '../airports/readAirports.ts';
import { iterateAptAirports, parseAptRunways, type AptAirport } from '../dat/aptDat.ts';
import { createNearbyIndex } from '../graph/nearbyIndex.ts';

const MAX_RUNWAY_END_DISTANCE_NM = 0.1;

/** Pairs airports by a common runway end, for codes that have changed: FAOR was FAJS. */
export function* matchRecodedAirports(
  airports: SourceAirport[],
  aptText: string,
): Generator<[SourceAirport, AptAirport]> {
  const runwayEnds = airports.flatMap((airport) =>
    airport.runways.flatMap(({ ends }) => ends.map((end) => ({ ...end, airport }))),
  );
  const findNearbyEnds = createNearbyIndex(runwayEnds, MAX_RUNWAY_END_DISTANCE_NM);
  for (const aptAirport of iterateAptAirports(aptText)) {
    const [match] = parseAptRunways(aptAirport).flatMap(({ ends }) => ends.flatMap(findNearbyEnds));
    const airport = match && runwayEnds[match.index]?.airport;
    if (airport) yield [airport, aptAirport];
  }
}
