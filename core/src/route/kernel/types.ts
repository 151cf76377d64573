/** A position on the unit sphere; z points to the north pole. */
export type UnitVector = [x: number, y: number, z: number];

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
  edgeMaxLevels: Uint16Array;
  /** The nearest nodes all around a node, whether or not an airway leads to them. */
  neighbours: Uint16Array;
  /** `EDGE_DIRECTIONS` flags. A segment is listed at both ends, so that it can be searched backward. */
  edgeDirections: Uint8Array;
  nodeKinds: Uint8Array;
  nodeIdents: Uint8Array;
  airwayNames: Uint8Array;
}
