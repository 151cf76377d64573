import type { NamedPosition, Position } from '../geo/index.ts';

export const NAVPOINT_KINDS = ['VOR', 'NDB', 'FIX'] as const;
export type NavpointKind = (typeof NAVPOINT_KINDS)[number];

export interface Navpoint extends Position {
  /** Unique within one navigation database. Idents repeat around the world and are never keys. */
  id: string;
  ident: string;
  kind: NavpointKind;
  name: string | null;
  /** MHz for a VOR, kHz for an NDB. */
  freq: number | null;
}

export interface AirwaySegment {
  /** Every airway that shares this segment. */
  names: string[];
  from: NamedPosition;
  to: NamedPosition;
  minAltFt: number;
  maxAltFt: number;
}
