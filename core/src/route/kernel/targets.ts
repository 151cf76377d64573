import { computeArcNm, listSurroundingNodes } from './geometry.ts';
import type { RouteGraph, UnitVector } from './types.ts';

export interface Target {
  position: UnitVector;
  /** The distance from `position` to the goal. */
  remainingNm: number;
  /** The cheapest path so far, which ends with a direct leg from `label`. */
  cost: number;
  label: number;
}

interface TargetIndex {
  targets: Target[];
  /** The position that the search is directed at: the most central target. */
  goal: UnitVector;
  /** The targets that each node surrounds. */
  targetsByNode: Map<number, Target[]>;
}

function findCentralPosition(positions: UnitVector[]): UnitVector {
  'worklet';
  const sum = positions.reduce((left, right) => ({
    x: left.x + right.x,
    y: left.y + right.y,
    z: left.z + right.z,
  }));
  const alignments = positions.map(({ x, y, z }) => x * sum.x + y * sum.y + z * sum.z);
  return positions[alignments.indexOf(Math.max(...alignments))]!;
}

export function indexTargets(
  graph: RouteGraph,
  positions: UnitVector[],
  originLabel: number,
): TargetIndex {
  'worklet';
  const goal = findCentralPosition(positions);
  const targets = positions.map((position) => ({
    position,
    remainingNm: computeArcNm(goal, position.x, position.y, position.z),
    cost: Infinity,
    label: originLabel,
  }));
  const targetsByNode = new Map<number, Target[]>();
  for (const target of targets) {
    for (const node of listSurroundingNodes(graph, target.position)) {
      targetsByNode.set(node, (targetsByNode.get(node) ?? []).concat(target));
    }
  }
  return { targets, goal, targetsByNode };
}
