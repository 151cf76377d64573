import { computeDistanceNm } from '../geo/index.ts';
import type { AirportSummary } from './airport.ts';
import { AIRPORT_COLUMNS } from './airportQueries.ts';
import type { SqlQuery } from './navDatabase.ts';
import { IGNORED_SEARCH_WORD, splitSearchWords } from './searchWords.ts';

const MAX_SUGGESTION_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
const MAX_WORD_COUNT = 6;
const SAME_CITY_RADIUS_NM = 50;
/** Sorts after every letter and digit, and so ends the range of texts that share a prefix. */
const LAST_CHARACTER = '~';

function selectAirports(
  query: SqlQuery,
  condition: string,
  params: string[],
): Promise<AirportSummary[]> {
  // The subquery sorts on an index alone, so only the chosen rows are read.
  return query(
    `SELECT ${AIRPORT_COLUMNS} FROM airports WHERE rank IN (
       SELECT rank FROM airports WHERE ${condition} ORDER BY rank LIMIT ${MAX_CANDIDATE_COUNT}
     ) ORDER BY rank`,
    params,
  );
}

/** Airports where each of `words` starts a word of the name or city, or is one of the codes. */
function findByWords(query: SqlQuery, words: string[]): Promise<AirportSummary[]> {
  const wordCondition = `rank IN (
    SELECT rank FROM airport_words WHERE word BETWEEN ? AND ?
    UNION ALL SELECT rank FROM airports WHERE icao = upper(?) OR iata = upper(?))`;
  return selectAirports(
    query,
    words.map(() => wordCondition).join(' AND '),
    words.flatMap((word) => [word, word + LAST_CHARACTER, word, word]),
  );
}

/** Omits single letters and "airport", even half typed: each matches thousands of airports. */
function selectSignificantWords(typedWords: string[]): string[] {
  return typedWords
    .filter((word) => word.length > 1 && word !== IGNORED_SEARCH_WORD)
    .filter((word, index) => index === 0 || !IGNORED_SEARCH_WORD.startsWith(word))
    .slice(0, MAX_WORD_COUNT);
}

function containsWholeWords({ name, city }: AirportSummary, words: string[]): boolean {
  const airportWords = splitSearchWords(`${name} ${city ?? ''}`);
  return words.every((word) => airportWords.includes(word));
}

const isLarge = ({ size }: AirportSummary): boolean => size === 'LARGE';
const isLargeOrMedium = ({ size }: AirportSummary): boolean => size !== 'SMALL';

export async function suggestAirports(query: SqlQuery, text: string): Promise<AirportSummary[]> {
  const typedWords = splitSearchWords(text);
  if (typedWords.length === 0) return [];
  const words = selectSignificantWords(typedWords);
  const code = typedWords.join(' ').toUpperCase();
  const [byCode, byIcaoPrefix, byWords] = await Promise.all([
    selectAirports(query, 'icao = ? OR iata = ? OR alias = ?', [code, code, code]),
    selectAirports(query, 'icao BETWEEN ? AND ?', [code, code + LAST_CHARACTER]),
    words.length > 0 ? findByWords(query, words) : [],
  ]);
  const byWholeWords = byWords
    .filter(isLargeOrMedium)
    .filter((airport) => containsWholeWords(airport, words));
  const mainAirport =
    byWholeWords.find(({ city }) => splitSearchWords(city ?? '').join() === words.join()) ??
    byWholeWords[0];

  const groupsByRelevance = [
    byCode.filter(({ icao }) => icao === code),
    byCode.filter(isLargeOrMedium),
    // "EGL" more likely starts EGLL than names the airstrip with that IATA code.
    byIcaoPrefix.filter(isLarge),
    byCode,
    // All the airports of London, England come before that of London, Ontario.
    byWholeWords.filter(
      (airport) => mainAirport && computeDistanceNm(mainAirport, airport) <= SAME_CITY_RADIUS_NM,
    ),
    byWholeWords,
    byWords.filter(isLarge),
    byIcaoPrefix,
    byWords,
  ];
  const airportByIcao = new Map(groupsByRelevance.flat().map((airport) => [airport.icao, airport]));
  return [...airportByIcao.values()].slice(0, MAX_SUGGESTION_COUNT);
}
