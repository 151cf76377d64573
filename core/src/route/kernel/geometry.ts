import type { RouteGraph, UnitVector } from './types.ts';

/** Repeats the constant in `geo`, because the kernel imports nothing from outside its directory. */
const EARTH_RADIUS_NM = 3440.065;
/** Keeps a leg of no length, as from a gateway to its own node, from counting as a turn. */
const ROUNDING_TOLERANCE = 1e-12;

function computeDotProduct(left: UnitVector, right: UnitVector): number {
  'worklet';
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

/** The length of the great-circle arc with this cosine, which rounding may push past ±1. */
export function convertCosineToNm(cosine: number): number {
  'worklet';
  if (cosine >= 1) return 0;
  return EARTH_RADIUS_NM * Math.acos(cosine > -1 ? cosine : -1);
}

export function computeArcNm(from: UnitVector, to: UnitVector): number {
  'worklet';
  return convertCosineToNm(computeDotProduct(from, to));
}

/** Whether the course changes by more than 90° at `via`, by the spherical Pythagorean theorem. */
export function isSharpTurn(from: UnitVector, via: UnitVector, to: UnitVector): boolean {
  'worklet';
  const rightAngleCosine = computeDotProduct(from, via) * computeDotProduct(via, to);
  return computeDotProduct(from, to) > rightAngleCosine + ROUNDING_TOLERANCE;
}

/** The one of `points` that lies nearest to their mean. */
export function findCentralPoint(points: UnitVector[]): UnitVector {
  'worklet';
  const sum = points.reduce((left, right) => ({
    x: left.x + right.x,
    y: left.y + right.y,
    z: left.z + right.z,
  }));
  const alignments = points.map((point) => computeDotProduct(point, sum));
  return points[alignments.indexOf(Math.max(...alignments))]!;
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
