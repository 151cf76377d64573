import {
  computeArcNm,
  computeArrivalDirection,
  getNodeVector,
  listSurroundingNodes,
} from './geometry.ts';
import { createPriorityQueue } from './priorityQueue.ts';
import { indexTargets, type Target } from './targets.ts';
import type { RouteGraph, Search, SearchPath, SearchRequest, UnitVector } from './types.ts';

/** Where a label ends and in which direction it gets there. */
interface Arrival {
  label: number;
  cost: number;
  position: UnitVector;
  direction: UnitVector;
}

const LABELS_PER_SLICE = 2000;
/** A shorter direct leg joins a point to itself, and is free. */
const SAME_POINT_NM = 0.01;
const ANY_DIRECTION = { x: 0, y: 0, z: 0 };

/**
 * An A* search over labels. A label is one way of arriving at a node: label `e` arrives along
 * edge `e`, and label `edgeCount + n` arrives at node `n` by a direct leg. A direct leg spreads
 * from neighbour to neighbour but keeps its start, so it is one great circle of any length.
 */
export function startSearch(graph: RouteGraph, request: SearchRequest): Search {
  'worklet';
  const { nodeX, nodeY, nodeZ, neighbourOffsets, neighbours, edgeOffsets, edgeTargets } = graph;
  const { edgeLengthsNm, edgeAirways, edgeMinLevels, edgeMaxLevels, edgeDirections } = graph;
  const { origin, flightLevel } = request;
  const { directFactor, directPenaltyNm, joinPenaltyNm, allowsSharpTurns } = request.costModel;
  const edgeCount = edgeTargets.length;
  const originLabel = edgeCount + nodeX.length;
  const { targets, goal, targetsByNode } = indexTargets(graph, request.targets, originLabel);
  const totalNm = computeArcNm(goal, origin.x, origin.y, origin.z);

  const queue = createPriorityQueue();
  const costs = new Float64Array(originLabel).fill(Infinity);
  const parents = new Uint32Array(originLabel);
  const isSettled = new Uint8Array(originLabel);
  /** The cost of the cheapest arrival at each node along any airway. */
  const airwayCosts = new Float64Array(nodeX.length).fill(Infinity);
  const remainingNmCache = new Float64Array(nodeX.length);
  const directLegStarts = new Map<number, Arrival>();
  /** No label of this priority or more can improve the path to any target. */
  let priorityLimit = Infinity;
  let leastRemainingNm = totalNm;

  function enqueueLabel(label: number, node: number, cost: number, parent: number): void {
    const remainingNm =
      remainingNmCache[node] || computeArcNm(goal, nodeX[node]!, nodeY[node]!, nodeZ[node]!);
    remainingNmCache[node] = remainingNm;
    if (remainingNm < leastRemainingNm) leastRemainingNm = remainingNm;
    costs[label] = cost;
    parents[label] = parent;
    queue.push(label, cost + remainingNm);
  }

  function computeDirectCost(start: Arrival, x: number, y: number, z: number): number {
    const legNm = computeArcNm(start.position, x, y, z);
    if (legNm < SAME_POINT_NM) return start.cost;
    const { direction } = start;
    if (direction.x * x + direction.y * y + direction.z * z < 0) return Infinity;
    return start.cost + directPenaltyNm + directFactor * legNm;
  }

  function relaxDirectLeg(start: Arrival, node: number): void {
    const label = edgeCount + node;
    // Above this cost, it is cheaper to come by airway and start a new direct leg at `node`.
    const costLimit = airwayCosts[node]! + directPenaltyNm;
    if (isSettled[label] || start.cost + directPenaltyNm >= costLimit) return;
    const cost = computeDirectCost(start, nodeX[node]!, nodeY[node]!, nodeZ[node]!);
    if (cost < costLimit && cost < costs[label]!) enqueueLabel(label, node, cost, start.label);
  }

  function relaxTargets(start: Arrival, reachedTargets: Target[]): void {
    for (const target of reachedTargets) {
      const cost = computeDirectCost(
        start,
        target.position.x,
        target.position.y,
        target.position.z,
      );
      if (cost >= target.cost) continue;
      target.cost = cost;
      target.label = start.label;
      priorityLimit = targets.reduce(
        (limit, other) => Math.max(limit, other.cost + other.remainingNm),
        0,
      );
    }
  }

  function spreadDirectLeg(start: Arrival, node: number): void {
    const nearbyTargets = targetsByNode.get(node);
    if (nearbyTargets) relaxTargets(start, nearbyTargets);
    if (directFactor === Infinity) return;
    const endIndex = neighbourOffsets[node + 1]!;
    for (let index = neighbourOffsets[node]!; index < endIndex; index++) {
      relaxDirectLeg(start, neighbours[index]!);
    }
  }

  function relaxAirways(arrival: Arrival, node: number): void {
    const airway = arrival.label < edgeCount ? edgeAirways[arrival.label] : null;
    const { x, y, z } = arrival.direction;
    const endEdge = edgeOffsets[node + 1]!;
    for (let edge = edgeOffsets[node]!; edge < endEdge; edge++) {
      if (flightLevel < edgeMinLevels[edge]! || flightLevel > edgeMaxLevels[edge]!) continue;
      if (isSettled[edge] || !(edgeDirections[edge]! & request.direction)) continue;
      const next = edgeTargets[edge]!;
      const penaltyNm = edgeAirways[edge] === airway ? 0 : joinPenaltyNm;
      const cost = arrival.cost + penaltyNm + edgeLengthsNm[edge]!;
      if (cost >= airwayCosts[next]! + joinPenaltyNm || cost >= costs[edge]!) continue;
      if (x * nodeX[next]! + y * nodeY[next]! + z * nodeZ[next]! < 0) continue;
      if (cost < airwayCosts[next]!) airwayCosts[next] = cost;
      enqueueLabel(edge, next, cost, arrival.label);
    }
  }

  function getLabelNode(label: number): number {
    return label < edgeCount ? edgeTargets[label]! : label - edgeCount;
  }

  function settleLabel(label: number): void {
    if (isSettled[label]) return;
    isSettled[label] = 1;
    const node = getLabelNode(label);
    const cost = costs[label]!;
    const isDirect = label >= edgeCount;
    if (cost > airwayCosts[node]! + (isDirect ? directPenaltyNm : joinPenaltyNm)) return;

    const parent = parents[label]!;
    const position = getNodeVector(graph, node);
    const previous = parent === originLabel ? origin : getNodeVector(graph, getLabelNode(parent));
    const direction = allowsSharpTurns
      ? ANY_DIRECTION
      : computeArrivalDirection(previous, position);
    const arrival = { label, cost, position, direction };
    relaxAirways(arrival, node);
    if (isDirect) {
      spreadDirectLeg(directLegStarts.get(parent)!, node);
    } else if (cost === airwayCosts[node]) {
      directLegStarts.set(label, arrival);
      spreadDirectLeg(arrival, node);
    }
  }

  function tracePath(target: Target): SearchPath {
    const labels: number[] = [];
    for (let label = target.label; label !== originLabel; label = parents[label]!)
      labels.unshift(label);
    return {
      nodes: labels.map(getLabelNode),
      edges: labels.map((label) => (label < edgeCount ? label : null)),
    };
  }

  function runSlice(): SearchPath[] | null {
    for (let count = 0; count < LABELS_PER_SLICE; count++) {
      if (queue.peekPriority() >= priorityLimit) return targets.map(tracePath);
      settleLabel(queue.pop());
    }
    return null;
  }

  const departure = { label: originLabel, cost: 0, position: origin, direction: ANY_DIRECTION };
  directLegStarts.set(originLabel, departure);
  // One direct leg reaches any target, so the search always has a result.
  relaxTargets(departure, targets);
  for (const node of listSurroundingNodes(graph, origin)) relaxDirectLeg(departure, node);
  return { runSlice, getProgress: () => (totalNm > 0 ? 1 - leastRemainingNm / totalNm : 1) };
}
