import { computeDistanceNm, type Position } from '../../geo/index.ts';
import { FT_PER_FLIGHT_LEVEL } from '../../units/index.ts';
import {
  AIRWAY_NAME_WIDTH,
  EDGE_DIRECTIONS,
  FORMAT_VERSION,
  HEADER_LENGTH,
  IDENT_WIDTH,
  listSections,
  NODE_KINDS,
} from '../kernel/graphFormat.ts';
import type { RouteGraph } from '../kernel/types.ts';
import { convertToUnitVector } from '../unitVector.ts';

/** One airway in one direction. */
export interface GraphEdge {
  /** A node index. */
  target: number;
  airway: string;
  minAltFt: number;
  maxAltFt: number;
}

export interface GraphNode {
  point: Position & { ident: string; kind: (typeof NODE_KINDS)[number] };
  edges: GraphEdge[];
  /** Node indexes. */
  neighbours: number[];
}

interface StoredEdge extends GraphEdge {
  lengthNm: number;
  directions: number;
}

/** Node and airway indexes are stored in 16 bits. */
const MAX_INDEXED_COUNT = 2 ** 16 - 1;

/** Lists each edge at both its ends; the two directions of a two-way airway share their entries. */
function listStoredEdges(nodes: GraphNode[]): StoredEdge[][] {
  const edgesByNode = nodes.map(() => new Map<string, StoredEdge>());
  function addEdge(node: number, edge: GraphEdge, direction: number): void {
    const edges = edgesByNode[node]!;
    const key = [edge.target, edge.airway, edge.minAltFt, edge.maxAltFt].join();
    edges.set(key, {
      ...edge,
      lengthNm: computeDistanceNm(nodes[node]!.point, nodes[edge.target]!.point),
      directions: (edges.get(key)?.directions ?? 0) | direction,
    });
  }
  nodes.forEach(({ edges }, node) => {
    for (const edge of edges) {
      addEdge(node, edge, EDGE_DIRECTIONS.OUTBOUND);
      addEdge(edge.target, { ...edge, target: node }, EDGE_DIRECTIONS.INBOUND);
    }
  });
  return edgesByNode.map((edges) =>
    [...edges.values()].sort((left, right) => right.maxAltFt - left.maxAltFt),
  );
}

function computeOffsets(lists: unknown[][]): number[] {
  let offset = 0;
  return [0, ...lists.map(({ length }) => (offset += length))];
}

function encodeText(text: string, width: number): number[] {
  if (text.length > width) throw new Error(`"${text}" is longer than ${width} characters`);
  return Array.from(text.padEnd(width), (character) => character.charCodeAt(0));
}

function packSections(values: Record<keyof RouteGraph, number[]>): ArrayBuffer {
  const sections = listSections();
  const header = new Uint32Array(HEADER_LENGTH);
  header.set([FORMAT_VERSION, ...sections.map(({ name }) => values[name].length)]);
  const arrays = [header, ...sections.map((section) => new section.type(values[section.name]))];
  const bytes = new Uint8Array(arrays.reduce((sum, { byteLength }) => sum + byteLength, 0));
  let byteOffset = 0;
  for (const array of arrays) {
    bytes.set(new Uint8Array(array.buffer), byteOffset);
    byteOffset += array.byteLength;
  }
  return bytes.buffer;
}

/** `nodes` must be sorted from south to north. */
export function encodeRouteGraph(nodes: GraphNode[]): ArrayBuffer {
  const vectors = nodes.map(({ point }) => convertToUnitVector(point));
  const edgesByNode = listStoredEdges(nodes);
  const edges = edgesByNode.flat();
  const airwayNames = [...new Set(edges.map(({ airway }) => airway))];
  const indexByAirway = new Map(airwayNames.map((name, index) => [name, index]));
  if (Math.max(nodes.length, airwayNames.length) > MAX_INDEXED_COUNT) {
    throw new Error(
      `Got ${nodes.length} nodes and ${airwayNames.length} airways, expected at most ${MAX_INDEXED_COUNT} of each`,
    );
  }

  return packSections({
    nodeX: vectors.map(({ x }) => x),
    nodeY: vectors.map(({ y }) => y),
    nodeZ: vectors.map(({ z }) => z),
    nodeKinds: nodes.map(({ point }) => NODE_KINDS.indexOf(point.kind)),
    nodeIdents: nodes.flatMap(({ point }) => encodeText(point.ident, IDENT_WIDTH)),
    neighbourOffsets: computeOffsets(nodes.map(({ neighbours }) => neighbours)),
    neighbours: nodes.flatMap(({ neighbours }) => neighbours),
    edgeOffsets: computeOffsets(edgesByNode),
    edgeTargets: edges.map(({ target }) => target),
    edgeLengthsNm: edges.map(({ lengthNm }) => lengthNm),
    edgeDirections: edges.map(({ directions }) => directions),
    edgeAirways: edges.map(({ airway }) => indexByAirway.get(airway)!),
    edgeMinLevels: edges.map(({ minAltFt }) => minAltFt / FT_PER_FLIGHT_LEVEL),
    edgeMaxLevels: edges.map(({ maxAltFt }) => maxAltFt / FT_PER_FLIGHT_LEVEL),
    airwayNames: airwayNames.flatMap((name) => encodeText(name, AIRWAY_NAME_WIDTH)),
  });
}
