/** A position on the unit sphere; z points to the north pole. */
export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

/**
 * The airway network as adjacency arrays. The edges of node `n` have the indexes from
 * `edgeOffsets[n]` up to `edgeOffsets[n + 1]`, and likewise its neighbours.
 */
export interface RouteGraph {
  nodeX: Float64Array;
  nodeY: Float64Array;
  /** Ascending: nodes are sorted from south to north. */
  nodeZ: Float64Array;
  edgeOffsets: Uint32Array;
  neighbourOffsets: Uint32Array;
  edgeLengthsNm: Float32Array;
  edgeTargets: Uint16Array;
  edgeAirways: Uint16Array;
  edgeMinLevels: Uint16Array;
  /** Descending within each node, so a search can stop at the first edge below its level. */
  edgeMaxLevels: Uint16Array;
  /** The nearest nodes all around a node, whether or not an airway leads to them. */
  neighbours: Uint16Array;
  /** `EDGE_DIRECTIONS` flags. A segment is listed at both ends, so that it can be searched backward. */
  edgeDirections: Uint8Array;
  nodeKinds: Uint8Array;
  nodeIdents: Uint8Array;
  airwayNames: Uint8Array;
}

/** Costs are in nautical miles of airway. */
export interface CostModel {
  /** The cost of one mile off the airways; `Infinity` forbids direct legs. */
  directFactor: number;
  /** Added for each direct leg. */
  directPenaltyNm: number;
  /** Added for joining an airway, from a direct leg or from another airway. */
  joinPenaltyNm: number;
  /** Whether the route may turn by more than 90° at a waypoint. */
  allowsSharpTurns: boolean;
}

export interface SearchRequest {
  origin: UnitVector;
  targets: UnitVector[];
  /** An `EDGE_DIRECTIONS` flag. An inbound path is flown from its target to the origin. */
  direction: number;
  flightLevel: number;
  costModel: CostModel;
}

/** The nodes between the origin and a target, both of which join them by a direct leg. */
export interface SearchPath {
  nodes: number[];
  /** The edge that leads to each node; null for a direct leg. */
  edges: (number | null)[];
}

/** A search runs in slices, between which its thread can report progress and be cancelled. */
export interface Search {
  /** Returns one path for each target once finished, otherwise null. */
  runSlice(): SearchPath[] | null;
  /** From 0 to 1; never decreases. */
  getProgress(): number;
}
