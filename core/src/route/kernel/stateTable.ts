import { convertCosineToNm } from './geometry.ts';
import type { NodeState } from './label.ts';
import type { RouteGraph, UnitVector } from './types.ts';

interface StateTable {
  /** A node's state is `states[stateIndexes[node]]`, which is null until it is created. */
  states: (NodeState | null)[];
  stateIndexes: Uint16Array;
  createState(node: number): NodeState;
  /** Creates the state if there is none. */
  getState(node: number): NodeState;
}

/** Holds only the nodes that a search reaches, so the garbage collector scans little. */
export function createStateTable(
  { nodeX, nodeY, nodeZ }: RouteGraph,
  goal: UnitVector,
): StateTable {
  'worklet';
  const { x: goalX, y: goalY, z: goalZ } = goal;
  const states: (NodeState | null)[] = [null];
  const stateIndexes = new Uint16Array(nodeX.length);

  function createState(node: number): NodeState {
    const x = nodeX[node]!;
    const y = nodeY[node]!;
    const z = nodeZ[node]!;
    const remainingNm = convertCosineToNm(x * goalX + y * goalY + z * goalZ);
    const state = {
      x,
      y,
      z,
      node,
      remainingNm,
      airwayLabel: null,
      directLabel: null,
      nearbyTargets: null,
    };
    stateIndexes[node] = states.push(state) - 1;
    return state;
  }

  return {
    states,
    stateIndexes,
    createState,
    getState: (node) => states[stateIndexes[node]!] ?? createState(node),
  };
}
