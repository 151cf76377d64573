import { computeDistanceNm } from '@thirty-west/core/geo';

import { iterateAptAirports, parseAptRunways, type AptAirport } from '../dat/aptDat.ts';
import { groupBy } from '../groupBy.ts';
import type { SourceAirport } from './readAirports.ts';

/** Codes move to replacement airports, so a match needs the position as well. */
const MAX_MATCH_DISTANCE_NM = 3;

/** Pairs each of `airports` that apt.dat also has with its entry there, once. */
export function* matchAptAirports(
  airports: SourceAirport[],
  aptText: string,
): Generator<[SourceAirport, AptAirport]> {
  const airportsByIcao = groupBy(airports, ({ icao }) => icao);
  const airportsByAlias = groupBy(airports, ({ alias }) => alias);
  const matchedAirports = new Set<SourceAirport>();
  for (const aptAirport of iterateAptAirports(aptText)) {
    const candidates = [airportsByIcao, airportsByAlias].flatMap(
      (index) => index.get(aptAirport.ident) ?? [],
    );
    const airport = candidates.find((candidate) =>
      parseAptRunways(aptAirport)
        .flatMap(({ ends }) => ends)
        .some((end) => computeDistanceNm(candidate, end) < MAX_MATCH_DISTANCE_NM),
    );
    if (!airport || matchedAirports.has(airport)) continue;
    matchedAirports.add(airport);
    yield [airport, aptAirport];
  }
}
