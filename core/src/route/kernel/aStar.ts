import { computeArcNm, findCentralPoint, isSharpTurn, listSurroundingNodes } from './geometry.ts';
import {
  createOriginLabel,
  createTarget,
  tracePath,
  type Label,
  type NodeState,
  type Target,
} from './label.ts';
import { createLabelQueue } from './labelQueue.ts';
import { createStateTable } from './stateTable.ts';
import type { RouteGraph, Search, SearchPath, SearchRequest, UnitVector } from './types.ts';

const LABELS_PER_SLICE = 2000;
/** A shorter direct leg joins a point to itself, and is free. */
const SAME_POINT_NM = 0.01;

/**
 * An A* search toward the most central target, the goal. Besides following airways, it spreads
 * each direct leg from neighbour to neighbour while keeping the leg's start, so a direct leg is
 * one great circle of any length. A node is expanded again whenever a cheaper label reaches it.
 */
export function startAStar(graph: RouteGraph, request: SearchRequest): Search {
  'worklet';
  const { neighbourOffsets, neighbours, edgeOffsets, edgeTargets } = graph;
  const { edgeLengthsNm, edgeAirways, edgeMinLevels, edgeMaxLevels, edgeDirections } = graph;
  const { origin, flightLevel, direction } = request;
  const { directFactor, directPenaltyNm, joinPenaltyNm, allowsSharpTurns } = request.costModel;
  const allowsDirectLegs = directFactor < Infinity;
  const goal = findCentralPoint(request.targets);
  const totalNm = computeArcNm(origin, goal);
  const targets = request.targets.map((point) => createTarget(point, computeArcNm(point, goal)));
  const { pushLabel, popLabelBelow } = createLabelQueue(totalNm);
  const { states, stateIndexes, createState, getState } = createStateTable(graph, goal);
  /** No label of this priority or more can improve the path to any target. */
  let priorityLimit = Infinity;
  let leastRemainingNm = totalNm;

  function canTurnToward({ parent, state }: Label, point: UnitVector): boolean {
    return allowsSharpTurns || !parent || !isSharpTurn(parent.state, state, point);
  }

  function computeDirectCost(start: Label, point: UnitVector): number {
    const legNm = computeArcNm(start.state, point);
    return legNm < SAME_POINT_NM ? start.cost : start.cost + directPenaltyNm + directFactor * legNm;
  }

  function relaxTargets(start: Label, reachedTargets: Target[]): void {
    for (const target of reachedTargets) {
      const cost = computeDirectCost(start, target);
      if (cost >= target.cost || !canTurnToward(start, target)) continue;
      const wasLimiting = target.cost + target.remainingNm === priorityLimit;
      target.cost = cost;
      target.label = start;
      if (wasLimiting)
        priorityLimit = Math.max(...targets.map((other) => other.cost + other.remainingNm));
    }
  }

  function relaxDirectLeg(start: Label, state: NodeState): void {
    const { airwayLabel, directLabel } = state;
    if (directLabel?.parent === start || (airwayLabel && airwayLabel.cost <= start.cost)) return;
    const cost = computeDirectCost(start, state);
    // It is as cheap to come by airway and start a new direct leg here.
    if (airwayLabel && cost >= airwayLabel.cost + directPenaltyNm) return;
    if (cost >= (directLabel?.cost ?? Infinity) || !canTurnToward(start, state)) return;
    state.directLabel = { state, edge: null, airway: null, cost, parent: start, next: null };
    pushLabel(state.directLabel, cost + state.remainingNm);
  }

  function spreadDirectLeg(start: Label, node: number): void {
    const endIndex = neighbourOffsets[node + 1]!;
    for (let index = neighbourOffsets[node]!; index < endIndex; index++) {
      relaxDirectLeg(start, getState(neighbours[index]!));
    }
  }

  function relaxAirways(parent: Label, canChangeAirway: boolean): void {
    const { cost: parentCost, state: parentState } = parent;
    const previousState = parent.parent!.state;
    const previousNode = previousState.node;
    const { node } = parentState;
    const endEdge = edgeOffsets[node + 1]!;
    for (let edge = edgeOffsets[node]!; edge < endEdge; edge++) {
      const nextNode = edgeTargets[edge]!;
      if (nextNode === previousNode) continue;
      if (flightLevel > edgeMaxLevels[edge]!) break;
      let cost = parentCost + edgeLengthsNm[edge]!;
      const knownState = states[stateIndexes[nextNode]!];
      const best = knownState?.airwayLabel;
      // A costlier arrival is kept only while it could still win by staying on its own airway.
      if (best && cost >= best.cost + joinPenaltyNm) continue;
      if (flightLevel < edgeMinLevels[edge]! || !(edgeDirections[edge]! & direction)) continue;
      const airway = edgeAirways[edge]!;
      if (airway !== parent.airway) {
        if (!canChangeAirway) continue;
        cost += joinPenaltyNm;
      }
      if (best && cost >= best.cost + (best.airway === airway ? 0 : joinPenaltyNm)) continue;
      const state = knownState ?? createState(nextNode);
      if (!allowsSharpTurns && isSharpTurn(previousState, parentState, state)) continue;
      const label = { state, edge, airway, cost, parent, next: null };
      if (!best || cost < best.cost) state.airwayLabel = label;
      pushLabel(label, cost + state.remainingNm);
    }
  }

  function expandLabel(label: Label): void {
    const { state } = label;
    if (label === state.airwayLabel || label === state.directLabel) {
      if (state.remainingNm < leastRemainingNm) leastRemainingNm = state.remainingNm;
      relaxAirways(label, true);
      const legStart = label.edge === null ? label.parent! : label;
      if (state.nearbyTargets) relaxTargets(legStart, state.nearbyTargets);
      if (allowsDirectLegs) spreadDirectLeg(legStart, state.node);
    } else if (label.edge !== null && label.cost < state.airwayLabel!.cost + joinPenaltyNm) {
      relaxAirways(label, false);
    }
  }

  function runSlice(): SearchPath[] | null {
    for (let count = 0; count < LABELS_PER_SLICE; count++) {
      const label = popLabelBelow(priorityLimit);
      if (!label) return targets.map(tracePath);
      expandLabel(label);
    }
    return null;
  }

  for (const target of targets) {
    for (const state of listSurroundingNodes(graph, target).map(getState))
      (state.nearbyTargets ??= []).push(target);
  }
  const departure = createOriginLabel(origin, totalNm);
  // One direct leg reaches any target, so the search always has a result.
  relaxTargets(departure, targets);
  for (const node of listSurroundingNodes(graph, origin)) relaxDirectLeg(departure, getState(node));
  return { runSlice, getProgress: () => (totalNm > 0 ? 1 - leastRemainingNm / totalNm : 1) };
}
