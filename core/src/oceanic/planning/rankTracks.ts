import { getAircraft } from '../../aircraft/index.ts';
import { computeFlight, type Flight } from '../../flight/index.ts';
import type { RouteFinder, SearchControl } from '../../route/index.ts';
import { computeRouteWinds } from '../../wind/index.ts';
import type { ResolvedTrack } from '../track.ts';
import { createConnectionSearch } from './connectionSearch.ts';
import { connectPaths, type OceanPath, type OceanRoute } from './connectPaths.ts';
import { findOceanCrossing, type OceanCrossing } from './crossing.ts';
import { estimateCrossingTime, findOceanSpan } from './oceanSpan.ts';
import { findOffTrackPath } from './offTrackPath.ts';
import type { OceanicRequest } from './request.ts';
import { findUnsuitableReason, type UnsuitableReason } from './suitability.ts';
import { selectTrackCruiseFt } from './trackLevel.ts';

/** A whole route, flown from airport to airport. */
interface FlownOption extends OceanRoute {
  flight: Flight;
  /** Null when the flight crosses neither ocean. */
  crossingAt: Date | null;
}

export type TrackOption = FlownOption & { track: ResolvedTrack; crossingAt: Date };
type OffTrackOption = FlownOption & { track: null };
export type OceanicOption = TrackOption | OffTrackOption;

export interface TrackRanking {
  departAt: Date;
  /** Null when the flight crosses neither ocean. */
  crossing: OceanCrossing | null;
  /** Every suitable track, the fastest first, whether or not the crossing is in its window. */
  trackOptions: TrackOption[];
  offTrackOption: OffTrackOption;
  unsuitableTracks: { track: ResolvedTrack; reason: UnsuitableReason }[];
}

function flyRoutes(routes: OceanRoute[], request: OceanicRequest): FlownOption[] {
  const { aircraftId, airports, departAt, forecast, reservePolicy } = request;
  const inputs = routes.map((route) => ({ ...route, aircraftId, airports, winds: null }));
  const windsByRoute = inputs.map(
    (input) => forecast && computeRouteWinds(input, departAt, forecast),
  );
  // Times are comparable only when the forecast covers every route.
  const isCovered = windsByRoute.every((winds) => winds !== null);

  return routes.map((route, index) => {
    const winds = isCovered ? windsByRoute[index]! : null;
    const flight = computeFlight({ ...inputs[index]!, winds }, reservePolicy);
    const span = findOceanSpan(route.waypoints, route.track);
    return { ...route, flight, crossingAt: span && estimateCrossingTime(flight, span, departAt) };
  });
}

/** Flies each suitable track and the best route off the tracks, and orders the tracks by time. */
export async function rankTracks(
  request: OceanicRequest,
  routeFinder: RouteFinder,
  control: SearchControl = {},
): Promise<TrackRanking> {
  const { airports, aircraftId, cruiseFt, tracks } = request;
  const unsuitableTracks: TrackRanking['unsuitableTracks'] = [];
  const trackPaths: OceanPath[] = [];
  for (const track of tracks) {
    const reason = findUnsuitableReason(track, request);
    const trackCruiseFt = selectTrackCruiseFt(track, getAircraft(aircraftId), cruiseFt) ?? cruiseFt;
    if (reason) unsuitableTracks.push({ track, reason });
    else trackPaths.push({ track, points: track.points, cruiseFt: trackCruiseFt });
  }

  const crossing = findOceanCrossing(airports.dep, airports.dest);
  const searchConnections = createConnectionSearch(airports, trackPaths, routeFinder, control);
  const offTrackPoints = crossing && (await findOffTrackPath(request, crossing, searchConnections));
  const offTrackPaths = offTrackPoints ? [{ track: null, points: offTrackPoints, cruiseFt }] : [];

  const routes = await connectPaths([...trackPaths, ...offTrackPaths], searchConnections);
  if (!offTrackPoints) {
    const airwayRequest = { ...airports, rules: 'IFR', routeType: 'AIRWAY', cruiseFt } as const;
    const waypoints = await routeFinder.findRoute(airwayRequest, control);
    routes.push({ track: null, cruiseFt, waypoints });
  }

  const options = flyRoutes(routes, request);
  return {
    departAt: request.departAt,
    crossing,
    trackOptions: options
      .filter((option): option is TrackOption => option.track !== null)
      .sort((left, right) => left.flight.fuel.eteMin - right.flight.fuel.eteMin),
    offTrackOption: options.find((option): option is OffTrackOption => option.track === null)!,
    unsuitableTracks,
  };
}
