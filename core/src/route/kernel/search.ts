import { startAStar } from './aStar.ts';
import { EDGE_DIRECTIONS } from './graphFormat.ts';
import type { RouteGraph, Search, SearchPath, SearchRequest, UnitVector } from './types.ts';

const NODE_SAMPLE_STEP = 256;

/** The same path from its other end, where each edge leads to the node that it left before. */
export function reversePath({ nodes, edges }: SearchPath): SearchPath {
  'worklet';
  return { nodes: [...nodes].reverse(), edges: [...edges, null].slice(1).reverse() };
}

/** Higher where more of the network lies near `point`. */
function estimateDensity({ nodeX, nodeY, nodeZ }: RouteGraph, point: UnitVector): number {
  'worklet';
  let density = 0;
  for (let node = 0; node < nodeX.length; node += NODE_SAMPLE_STEP) {
    density += point.x * nodeX[node]! + point.y * nodeY[node]! + point.z * nodeZ[node]!;
  }
  return density;
}

/** A* fans out most near its start, so a search between two points starts at the sparser one. */
export function startSearch(graph: RouteGraph, request: SearchRequest): Search {
  'worklet';
  const { origin, targets, flightLevel, costModel } = request;
  const target = targets[0]!;
  if (targets.length > 1 || estimateDensity(graph, origin) <= estimateDensity(graph, target)) {
    return startAStar(graph, request);
  }
  const { INBOUND, OUTBOUND } = EDGE_DIRECTIONS;
  const direction = request.direction === OUTBOUND ? INBOUND : OUTBOUND;
  const search = startAStar(graph, {
    origin: target,
    targets: [origin],
    direction,
    flightLevel,
    costModel,
  });
  return {
    runSlice: () => search.runSlice()?.map(reversePath) ?? null,
    getProgress: search.getProgress,
  };
}
