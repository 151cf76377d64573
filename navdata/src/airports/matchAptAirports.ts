import { computeDistanceNm } from '@thirty-west/core/geo';

import { iterateAptAirports, parseAptRunways, type AptAirport } from '../dat/aptDat.ts';
import { groupBy } from '../groupBy.ts';
import { createNearbyIndex } from '../nearbyIndex.ts';
import type { SourceAirport } from './readAirports.ts';

/** Codes move to replacement airports, so a match needs the position as well. */
const MAX_MATCH_DISTANCE_NM = 3;
const MAX_RUNWAY_END_DISTANCE_NM = 0.1;

type Matches = Generator<[SourceAirport, AptAirport]>;

function* matchByCode(airports: SourceAirport[], aptText: string): Matches {
  const airportsByIcao = groupBy(airports, ({ icao }) => icao);
  const airportsByAlias = groupBy(airports, ({ alias }) => alias);
  for (const aptAirport of iterateAptAirports(aptText)) {
    const candidates = [airportsByIcao, airportsByAlias].flatMap(
      (index) => index.get(aptAirport.ident) ?? [],
    );
    const airport = candidates.find((candidate) =>
      parseAptRunways(aptAirport)
        .flatMap(({ ends }) => ends)
        .some((end) => computeDistanceNm(candidate, end) < MAX_MATCH_DISTANCE_NM),
    );
    if (airport) yield [airport, aptAirport];
  }
}

/** For codes that have changed: FAOR was FAJS. */
function* matchByRunwayEnd(airports: SourceAirport[], aptText: string): Matches {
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

/** Pairs each of `airports` that apt.dat also has with its entry there, once. */
export function* matchAptAirports(airports: SourceAirport[], aptText: string): Matches {
  const unmatchedAirports = new Set(airports);
  for (const matchAirports of [matchByCode, matchByRunwayEnd]) {
    for (const [airport, aptAirport] of matchAirports([...unmatchedAirports], aptText)) {
      if (unmatchedAirports.delete(airport)) yield [airport, aptAirport];
    }
  }
}
