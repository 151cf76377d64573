import {
  RADIANS_PER_DEGREE,
  sortByDistance,
  type BoundingBox,
  type Position,
} from '../geo/index.ts';
import type { SqlQuery } from './navDatabase.ts';
import type { Navpoint, NavpointKind } from './navpoint.ts';
import { createBoxCondition, POSITION_COLUMNS } from './positionSql.ts';

const SELECT_NAVPOINTS = `SELECT CAST(id AS TEXT) AS id, ident, kind, name, freq, ${POSITION_COLUMNS}
  FROM navpoints`;
const MAX_PREFIX_MATCH_COUNT = 12;

export async function getNavpoint(query: SqlQuery, id: string): Promise<Navpoint | null> {
  const [navpoint] = await query<Navpoint>(`${SELECT_NAVPOINTS} WHERE navpoints.id = ?`, [id]);
  return navpoint ?? null;
}

export function findNavpoints(query: SqlQuery, idents: string[]): Promise<Navpoint[]> {
  return query(`${SELECT_NAVPOINTS} WHERE ident IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(idents),
  ]);
}

/** One letter starts thousands of idents, so SQLite preselects them by a flat-earth distance. */
function findNearestByPrefix(
  query: SqlQuery,
  prefix: string,
  origin: Position,
): Promise<Navpoint[]> {
  const northward = '(lat - ?2)';
  const eastward = '(min(abs(lon - ?3), 360 - abs(lon - ?3)) * ?4)';
  return query(
    `${SELECT_NAVPOINTS} WHERE ident > ?1 AND ident <= ?1 || 'ZZZZ'
     ORDER BY ${northward} * ${northward} + ${eastward} * ${eastward} LIMIT ${MAX_PREFIX_MATCH_COUNT}`,
    [prefix, origin.lat, origin.lon, Math.cos(origin.lat * RADIANS_PER_DEGREE)],
  );
}

export async function suggestNavpoints(
  query: SqlQuery,
  text: string,
  origin: Position,
): Promise<Navpoint[]> {
  const ident = text.trim().toUpperCase();
  if (ident === '') return [];
  const groups = await Promise.all([
    findNavpoints(query, [ident]),
    findNearestByPrefix(query, ident, origin),
  ]);
  return groups.flatMap((navpoints) => sortByDistance(navpoints, origin));
}

export function listNavpoints(
  query: SqlQuery,
  box: BoundingBox,
  kinds: NavpointKind[],
): Promise<Navpoint[]> {
  const inBox = createBoxCondition(box);
  return query(
    `${SELECT_NAVPOINTS} WHERE is_enroute AND kind IN (SELECT value FROM json_each(?)) AND ${inBox.sql}`,
    [JSON.stringify(kinds), ...inBox.params],
  );
}

export function listOffAirwayFixes(query: SqlQuery, box: BoundingBox): Promise<Navpoint[]> {
  const inBox = createBoxCondition(box);
  return query(`${SELECT_NAVPOINTS} WHERE NOT is_enroute AND ${inBox.sql}`, inBox.params);
}
