import { encodeRouteGraph, type GraphEdge, type GraphNode } from '@thirty-west/core/route';

import type { NetworkSegment } from '../enroute/buildNetwork.ts';
import { groupBy } from '../groupBy.ts';
import { findNeighbours } from './neighbours.ts';
import { createRelayPoints } from './relayPoints.ts';

/** Names such as "5E20" and "ATS" are not route designators, so no flight plan could give them. */
const PLACEHOLDER_NAME = /^(\d|ATS$)/;

/** Each named segment in both directions, for a source that does not say which are one-way. */
export function listTwoWaySegments(segments: NetworkSegment[]): NetworkSegment[] {
  return segments
    .map((segment) => ({
      ...segment,
      names: segment.names.filter((name) => !PLACEHOLDER_NAME.test(name)),
    }))
    .filter(({ names }) => names.length > 0)
    .flatMap((segment) => [segment, { ...segment, from: segment.to, to: segment.from }]);
}

/** An airway on both the low and the high chart is listed twice; its bands become one. */
function mergeOverlappingBands(edges: GraphEdge[]): GraphEdge[] {
  const mergedEdges: GraphEdge[] = [];
  for (const edge of edges.toSorted((left, right) => left.minAltFt - right.minAltFt)) {
    const lowerEdge = mergedEdges.find(
      ({ target, airway, maxAltFt }) =>
        target === edge.target && airway === edge.airway && maxAltFt >= edge.minAltFt,
    );
    if (lowerEdge) lowerEdge.maxAltFt = Math.max(lowerEdge.maxAltFt, edge.maxAltFt);
    else mergedEdges.push({ ...edge });
  }
  return mergedEdges;
}

/** Encodes the search graph. Each of `directedSegments` is flown only from `from` to `to`. */
export function buildRouteGraph(directedSegments: NetworkSegment[]): ArrayBuffer {
  const airwayPoints = [...new Set(directedSegments.flatMap(({ from, to }) => [from, to]))];
  const relayPoints = createRelayPoints(airwayPoints).map((position): GraphNode['point'] => ({
    ...position,
    ident: '',
    kind: 'COORDINATE',
  }));
  const points = [...airwayPoints, ...relayPoints].sort((left, right) => left.lat - right.lat);
  const indexByPoint = new Map(points.map((point, index) => [point, index]));
  const segmentsByStart = groupBy(directedSegments, ({ from }) => indexByPoint.get(from));
  const neighbours = findNeighbours(points);

  return encodeRouteGraph(
    points.map((point, index) => {
      const edges = (segmentsByStart.get(index) ?? []).flatMap(
        ({ to, names, minAltFt, maxAltFt }) =>
          names.map((airway) => ({ target: indexByPoint.get(to)!, airway, minAltFt, maxAltFt })),
      );
      return { point, edges: mergeOverlappingBands(edges), neighbours: neighbours[index]! };
    }),
  );
}
