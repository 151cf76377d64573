import { FT_PER_FLIGHT_LEVEL } from '../../units/index.ts';
import { AIRWAY_NAME_WIDTH, IDENT_WIDTH, NODE_KINDS } from '../kernel/graphFormat.ts';
import type { RouteGraph, SearchPath } from '../kernel/types.ts';
import { createNavpointPoint, type RoutePoint } from '../routePoint.ts';
import { convertToPosition, getNodeVector } from '../unitVector.ts';

function decodeText(bytes: Uint8Array, index: number, width: number): string {
  return String.fromCharCode(...bytes.subarray(index * width, (index + 1) * width)).trimEnd();
}

function readPoint(graph: RouteGraph, node: number, edge: number | null): RoutePoint {
  const point = createNavpointPoint({
    ident: decodeText(graph.nodeIdents, node, IDENT_WIDTH),
    kind: NODE_KINDS[graph.nodeKinds[node]!]!,
    ...convertToPosition(getNodeVector(graph, node)),
  });
  if (edge === null) return point;
  return {
    ...point,
    via: decodeText(graph.airwayNames, graph.edgeAirways[edge]!, AIRWAY_NAME_WIDTH),
    band: {
      minAltFt: graph.edgeMinLevels[edge]! * FT_PER_FLIGHT_LEVEL,
      maxAltFt: graph.edgeMaxLevels[edge]! * FT_PER_FLIGHT_LEVEL,
    },
  };
}

export function readPath(graph: RouteGraph, { nodes, edges }: SearchPath): RoutePoint[] {
  return nodes.map((node, index) => readPoint(graph, node, edges[index] ?? null));
}
