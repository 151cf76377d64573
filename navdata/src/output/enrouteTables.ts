import { normalizeLongitude } from '@thirty-west/core/geo';
import { convertToMicrodegrees, SEGMENT_EXTENTS_DEG } from '@thirty-west/core/navdata';

import type { Network, NetworkSegment } from '../enroute/buildNetwork.ts';
import type { Table } from './writeDatabase.ts';

/** A navpoint's id is its index in the network. */
function createNavpointTable({ navpoints, enrouteNavpoints }: Network): Table {
  return {
    name: 'navpoints',
    schema: `
      CREATE TABLE navpoints (
        id INTEGER PRIMARY KEY, ident TEXT NOT NULL, kind TEXT NOT NULL, is_enroute INTEGER NOT NULL,
        lat_e6 INTEGER NOT NULL, lon_e6 INTEGER NOT NULL, name TEXT, freq REAL);
      CREATE INDEX navpoints_by_ident ON navpoints (ident);
      CREATE INDEX enroute_navpoints_by_position ON navpoints (kind, lat_e6, lon_e6) WHERE is_enroute;
      CREATE INDEX other_fixes_by_position ON navpoints (lat_e6, lon_e6) WHERE NOT is_enroute`,
    rows: navpoints.map((navpoint, id) => [
      id,
      navpoint.ident,
      navpoint.kind,
      enrouteNavpoints.has(navpoint),
      convertToMicrodegrees(navpoint.lat),
      convertToMicrodegrees(navpoint.lon),
      navpoint.name,
      navpoint.freq,
    ]),
  };
}

function classifyExtentDeg({ from, to }: NetworkSegment): number {
  const spanDeg = Math.max(
    Math.abs(to.lat - from.lat),
    Math.abs(normalizeLongitude(to.lon - from.lon)),
  );
  return Math.min(...SEGMENT_EXTENTS_DEG.filter((extentDeg) => extentDeg >= spanDeg));
}

/** `lat_e6` and `lon_e6` repeat the position of `from_id`; the other end is within `extent_deg`. */
function createSegmentTable({ navpoints, segments }: Network): Table {
  const idByNavpoint = new Map(navpoints.map((navpoint, id) => [navpoint, id]));
  return {
    name: 'segments',
    schema: `
      CREATE TABLE segments (
        is_high INTEGER, extent_deg INTEGER, lat_e6 INTEGER, lon_e6 INTEGER, seq INTEGER,
        from_id INTEGER NOT NULL, to_id INTEGER NOT NULL, names TEXT NOT NULL,
        min_alt_ft INTEGER NOT NULL, max_alt_ft INTEGER NOT NULL,
        PRIMARY KEY (is_high, extent_deg, lat_e6, lon_e6, seq)) WITHOUT ROWID`,
    rows: segments.map((segment, seq) => [
      segment.isHigh,
      classifyExtentDeg(segment),
      convertToMicrodegrees(segment.from.lat),
      convertToMicrodegrees(segment.from.lon),
      seq,
      idByNavpoint.get(segment.from)!,
      idByNavpoint.get(segment.to)!,
      segment.names.join(' '),
      segment.minAltFt,
      segment.maxAltFt,
    ]),
  };
}

export function createEnrouteTables(network: Network, routeGraph: ArrayBuffer): Table[] {
  return [
    createNavpointTable(network),
    createSegmentTable(network),
    {
      name: 'route_graph',
      schema: 'CREATE TABLE route_graph (bytes BLOB NOT NULL)',
      rows: [[new Uint8Array(routeGraph)]],
    },
  ];
}
