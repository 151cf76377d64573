import type { SearchPath, UnitVector } from './types.ts';

/** What one search knows about a node that it has reached. */
export interface NodeState extends UnitVector {
  node: number;
  /** The great-circle distance to the goal. */
  remainingNm: number;
  /** The cheapest arrivals so far. */
  airwayLabel: Label | null;
  directLabel: Label | null;
  /** The targets that are tried by a direct leg when the search passes this node. */
  nearbyTargets: Target[] | null;
}

/** One way of arriving at a node, and through `parent` the whole path from the origin. */
export interface Label {
  state: NodeState;
  /** Both are null after a direct leg. */
  edge: number | null;
  airway: number | null;
  cost: number;
  /** Null at the origin. */
  parent: Label | null;
  /** The queue's link to the next label in the same bucket. */
  next: Label | null;
}

export interface Target extends UnitVector {
  remainingNm: number;
  /** The cheapest path so far, which ends with a direct leg from `label`. */
  cost: number;
  label: Label | null;
}

/** The origin is not in the graph. */
const ORIGIN_NODE = -1;

export function createOriginLabel({ x, y, z }: UnitVector, remainingNm: number): Label {
  'worklet';
  const state = {
    x,
    y,
    z,
    node: ORIGIN_NODE,
    remainingNm,
    airwayLabel: null,
    directLabel: null,
    nearbyTargets: null,
  };
  return { state, edge: null, airway: null, cost: 0, parent: null, next: null };
}

export function createTarget({ x, y, z }: UnitVector, remainingNm: number): Target {
  'worklet';
  return { x, y, z, remainingNm, cost: Infinity, label: null };
}

export function tracePath(target: Target): SearchPath {
  'worklet';
  const labels: Label[] = [];
  for (let label = target.label; label?.parent; label = label.parent) labels.push(label);
  labels.reverse();
  return { nodes: labels.map(({ state }) => state.node), edges: labels.map(({ edge }) => edge) };
}
