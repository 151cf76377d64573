import {
  areBoxesOverlapping,
  createBoxBetween,
  expandBox,
  type BoundingBox,
} from '../geo/index.ts';
import type { SqlQuery } from './navDatabase.ts';
import type { AirwaySegment } from './navpoint.ts';
import { createBoxCondition } from './positionSql.ts';

/**
 * A segment is indexed by one end and by the least of these that covers its span, so that a box
 * query needs a wide margin only for the few long segments.
 */
export const SEGMENT_EXTENTS_DEG = [1, 3, 10, 180];

interface SegmentRow {
  names: string;
  minAltFt: number;
  maxAltFt: number;
  fromIdent: string;
  fromLat: number;
  fromLon: number;
  toIdent: string;
  toLat: number;
  toLon: number;
}

function createSegmentSql(segmentSubquery: string): string {
  return `
    SELECT names, min_alt_ft AS minAltFt, max_alt_ft AS maxAltFt,
      origin.ident AS fromIdent, origin.lat_e6 / 1e6 AS fromLat, origin.lon_e6 / 1e6 AS fromLon,
      target.ident AS toIdent, target.lat_e6 / 1e6 AS toLat, target.lon_e6 / 1e6 AS toLon
    FROM (${segmentSubquery})
    JOIN navpoints AS origin ON origin.id = from_id
    JOIN navpoints AS target ON target.id = to_id`;
}

function convertSegmentRow(row: SegmentRow): AirwaySegment {
  return {
    names: row.names.split(' '),
    from: { ident: row.fromIdent, lat: row.fromLat, lon: row.fromLon },
    to: { ident: row.toIdent, lat: row.toLat, lon: row.toLon },
    minAltFt: row.minAltFt,
    maxAltFt: row.maxAltFt,
  };
}

export async function findAirwaySegments(query: SqlQuery, text: string): Promise<AirwaySegment[]> {
  const name = text.trim().toUpperCase();
  // The first test is implied by the second, but rejects most rows without building a string.
  const sql = createSegmentSql(
    `SELECT * FROM segments WHERE instr(names, ?) AND instr(' ' || names || ' ', ?)`,
  );
  const rows = await query<SegmentRow>(sql, [name, ` ${name} `]);
  return rows.map(convertSegmentRow);
}

export async function listAirwaySegments(
  query: SqlQuery,
  box: BoundingBox,
  layer: 'HIGH' | 'LOW',
): Promise<AirwaySegment[]> {
  const subqueries = SEGMENT_EXTENTS_DEG.map((extentDeg) => {
    const inBox = createBoxCondition(expandBox(box, extentDeg, extentDeg));
    return {
      sql: `SELECT * FROM segments WHERE is_high = ? AND extent_deg = ? AND ${inBox.sql}`,
      params: [layer === 'HIGH' ? 1 : 0, extentDeg, ...inBox.params],
    };
  });
  const rows = await query<SegmentRow>(
    `${createSegmentSql(subqueries.map(({ sql }) => sql).join(' UNION ALL '))}
     WHERE max(fromLat, toLat) >= ? AND min(fromLat, toLat) <= ?`,
    [...subqueries.flatMap(({ params }) => params), box.south, box.north],
  );
  return rows
    .map(convertSegmentRow)
    .filter(({ from, to }) => areBoxesOverlapping(createBoxBetween(from, to), box));
}
