import { computeDistanceNm } from '../geo/index.ts';
import type { NavDatabase } from '../navdata/index.ts';
import { FT_PER_FLIGHT_LEVEL } from '../units/index.ts';
import { createCostModel } from './costModel.ts';
import { computeDefaultCruiseFt } from './defaultAltitude.ts';
import { splitLongDirectLegs } from './directLegs.ts';
import { readPath } from './graph/readPath.ts';
import { joinEndpoints } from './joinEndpoints.ts';
import { decodeRouteGraph, EDGE_DIRECTIONS } from './kernel/graphFormat.ts';
import { reversePath } from './kernel/search.ts';
import type { RouteGraph } from './kernel/types.ts';
import type { ConnectionRequest, RouteFinder, RouteRequest, SearchControl } from './routeFinder.ts';
import { createAirportPoint, createNavpointPoint, type RoutePoint } from './routePoint.ts';
import { throwIfAborted, type SearchThread } from './searchThread.ts';
import { convertToUnitVector } from './unitVector.ts';
import { findVfrWaypoints } from './vfrRoute.ts';

interface RouteFinderDependencies {
  navDatabase: NavDatabase;
  searchThread: SearchThread;
}

export function createRouteFinder({
  navDatabase,
  searchThread,
}: RouteFinderDependencies): RouteFinder {
  let graphPromise: Promise<RouteGraph> | null = null;

  async function loadGraph(): Promise<RouteGraph> {
    const buffer = await navDatabase.loadRouteGraph();
    await searchThread.loadGraph(buffer);
    return decodeRouteGraph(buffer);
  }

  /** Loads the graph for the first search, and again only if that failed. */
  function getGraph(): Promise<RouteGraph> {
    graphPromise ??= loadGraph().catch((error: unknown) => {
      graphPromise = null;
      throw error;
    });
    return graphPromise;
  }

  async function findConnections(
    request: ConnectionRequest,
    control: SearchControl = {},
  ): Promise<RoutePoint[][]> {
    const { points, direction } = request;
    if (points.length === 0) return [];
    const airport = createAirportPoint(request.airport);
    const graph = await getGraph();
    throwIfAborted(control.signal);
    const paths = await searchThread.findPaths(
      {
        origin: convertToUnitVector(airport),
        targets: points.map(convertToUnitVector),
        direction: EDGE_DIRECTIONS[direction],
        flightLevel: request.cruiseFt / FT_PER_FLIGHT_LEVEL,
        costModel: createCostModel(
          Math.max(...points.map((point) => computeDistanceNm(airport, point))),
        ),
      },
      control,
    );
    return paths.map((path, index) => {
      const point = points[index]!;
      return splitLongDirectLegs(
        direction === 'OUTBOUND'
          ? joinEndpoints(airport, readPath(graph, path), point)
          : joinEndpoints(point, readPath(graph, reversePath(path)), airport),
      );
    });
  }

  async function findRoute(
    request: RouteRequest,
    control: SearchControl = {},
  ): Promise<RoutePoint[]> {
    const { dep, dest, rules, routeType, cruiseFt } = request;
    throwIfAborted(control.signal);
    if (rules === 'IFR' && routeType === 'AIRWAY') {
      const points = [createAirportPoint(dest)];
      const routes = await findConnections(
        { airport: dep, points, direction: 'OUTBOUND', cruiseFt },
        control,
      );
      return routes[0]!;
    }
    const waypoints = rules === 'VFR' ? await findVfrWaypoints(navDatabase, request, control) : [];
    return splitLongDirectLegs([
      createAirportPoint(dep),
      ...waypoints.map(createNavpointPoint),
      createAirportPoint(dest),
    ]);
  }

  return {
    computeDefaultCruiseFt: (request) => computeDefaultCruiseFt(navDatabase, request),
    findRoute,
    findConnections,
  };
}
