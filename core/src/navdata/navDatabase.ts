import type { BoundingBox, Position } from '../geo/index.ts';
import type { Airport, AirportSummary } from './airport.ts';
import type { AirwaySegment, Navpoint, NavpointKind } from './navpoint.ts';

export type SqlValue = string | number | null;

/** Runs one read-only statement against one SQLite file. */
export type SqlQuery = <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;

export interface NavDatabaseFiles {
  airports: SqlQuery;
  airways: SqlQuery;
}

export interface NavDatabase {
  /** The AIRAC cycle of the airways, as "2013.10". */
  getCycle(): Promise<string>;
  getAirport(icao: string): Promise<Airport | null>;
  /** Matches ICAO code, IATA code, city and name, ignoring case, accents and outer spaces. */
  suggestAirports(text: string): Promise<AirportSummary[]>;
  getNavpoint(id: string): Promise<Navpoint | null>;
  /** Navpoints whose ident starts with `text`: exact matches first, then nearest to `origin`. */
  suggestNavpoints(text: string, origin: Position): Promise<Navpoint[]>;
  /** Every navpoint whose ident is one of `idents`. */
  findNavpoints(idents: string[]): Promise<Navpoint[]>;
  /** Every segment of the airways called `name`, in no particular order. */
  findAirwaySegments(name: string): Promise<AirwaySegment[]>;
  /** The most important first. */
  listAirports(box: BoundingBox, sizes: AirportSummary['size'][]): Promise<AirportSummary[]>;
  /** Fixes are limited to those on an airway and oceanic gateways. */
  listNavpoints(box: BoundingBox, kinds: NavpointKind[]): Promise<Navpoint[]>;
  /** The fixes that `listNavpoints` leaves out, most of them part of a terminal procedure. */
  listOffAirwayFixes(box: BoundingBox): Promise<Navpoint[]>;
  /** The segments whose bounding box overlaps `box`, even if both ends lie outside it. */
  listAirwaySegments(box: BoundingBox, layer: 'HIGH' | 'LOW'): Promise<AirwaySegment[]>;
  /** The encoded graph that the route finder searches. */
  loadRouteGraph(): Promise<ArrayBuffer>;
}
