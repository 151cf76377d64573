import type { RouteGraph, UnitVector } from './types.ts';

const EARTH_DIAMETER_NM = 6880.13;

export function getNodeVector(graph: RouteGraph, node: number): UnitVector {
  'worklet';
  return { x: graph.nodeX[node]!, y: graph.nodeY[node]!, z: graph.nodeZ[node]! };
}

/** The great-circle distance. The second point is three numbers so that no object is allocated. */
export function computeArcNm(from: UnitVector, x: number, y: number, z: number): number {
  'worklet';
  const dx = from.x - x;
  const dy = from.y - y;
  const dz = from.z - z;
  const halfChord = Math.sqrt(dx * dx + dy * dy + dz * dz) / 2;
  return EARTH_DIAMETER_NM * Math.asin(halfChord < 1 ? halfChord : 1);
}

/**
 * The direction of flight on reaching `to`, not normalised. Its dot product with a third point
 * is negative exactly when flying on to that point takes a turn of more than 90°.
 */
export function computeArrivalDirection(from: UnitVector, to: UnitVector): UnitVector {
  'worklet';
  const cosArc = from.x * to.x + from.y * to.y + from.z * to.z;
  return { x: cosArc * to.x - from.x, y: cosArc * to.y - from.y, z: cosArc * to.z - from.z };
}

function findNearestNode(graph: RouteGraph, point: UnitVector): number {
  'worklet';
  const { nodeX, nodeY, nodeZ } = graph;
  let startNode = 0;
  for (let endNode = nodeZ.length - 1; startNode < endNode;) {
    const middleNode = (startNode + endNode) >> 1;
    if (nodeZ[middleNode]! < point.z) startNode = middleNode + 1;
    else endNode = middleNode;
  }

  let nearestNode = startNode;
  let nearestSquaredChord = Infinity;
  // Scans north, then south, until the difference in z alone exceeds the best distance.
  for (const step of [1, -1]) {
    for (let node = startNode; node >= 0 && node < nodeZ.length; node += step) {
      const dz = nodeZ[node]! - point.z;
      if (dz * dz > nearestSquaredChord) break;
      const dx = nodeX[node]! - point.x;
      const dy = nodeY[node]! - point.y;
      const squaredChord = dx * dx + dy * dy + dz * dz;
      if (squaredChord < nearestSquaredChord) {
        nearestNode = node;
        nearestSquaredChord = squaredChord;
      }
    }
  }
  return nearestNode;
}

/** The node nearest to `point` and that node's neighbours. */
export function listSurroundingNodes(graph: RouteGraph, point: UnitVector): number[] {
  'worklet';
  const node = findNearestNode(graph, point);
  const { neighbours, neighbourOffsets } = graph;
  return [node, ...neighbours.subarray(neighbourOffsets[node], neighbourOffsets[node + 1])];
}
