import { getAircraft } from '../aircraft/index.ts';
import { computeFlightProfile, type FlightInput } from '../flight/index.ts';
import {
  describeMissedWindow,
  estimateCrossingTime,
  findTrackSpan,
  formatTrackLevels,
  formatTrackName,
  getTrackStatus,
  selectTrackCruiseFt,
  suggestDeparture,
  type ResolvedTrack,
} from '../oceanic/index.ts';
import { formatFlightLevel } from '../units/index.ts';

export type TrackRemedy =
  | { kind: 'REPLAN' }
  | { kind: 'SET_CRUISE'; cruiseFt: number }
  | { kind: 'SET_DEPARTURE'; departAt: Date };

/** A way in which a flight no longer fits its track. */
export interface TrackConflict {
  message: string;
  remedy: TrackRemedy;
}

export interface TrackFlight extends FlightInput {
  track: ResolvedTrack;
  departAt: Date;
}

function checkLevel({ track, aircraftId, cruiseFt }: TrackFlight): TrackConflict | null {
  const allowedFt = selectTrackCruiseFt(track, getAircraft(aircraftId), cruiseFt);
  if (allowedFt === cruiseFt) return null;
  return {
    message: `${formatTrackName(track)} isn’t open at ${formatFlightLevel(cruiseFt)}. Its levels are ${formatTrackLevels(track)}.`,
    remedy: allowedFt === null ? { kind: 'REPLAN' } : { kind: 'SET_CRUISE', cruiseFt: allowedFt },
  };
}

function checkWindow(flight: TrackFlight, now: Date): TrackConflict | null {
  const { track, waypoints, departAt } = flight;
  const span = findTrackSpan(waypoints, track);
  if (!span) return null;
  const profile = computeFlightProfile(flight);
  const crossingAt = estimateCrossingTime({ waypoints, profile }, span, departAt);
  const message = describeMissedWindow(track, crossingAt);
  if (!message) return null;
  const suggestion = suggestDeparture(track, { departAt, crossingAt }, now);
  return {
    message,
    remedy: suggestion ? { kind: 'SET_DEPARTURE', departAt: suggestion } : { kind: 'REPLAN' },
  };
}

/** Checks a flight against its own copy of its track. An expired track makes the rest moot. */
export function checkTrack(flight: TrackFlight, now: Date): TrackConflict[] {
  if (getTrackStatus(flight.track, now) === 'EXPIRED') {
    const message = `${formatTrackName(flight.track)} has expired. This plan keeps the track as it was published.`;
    return [{ message, remedy: { kind: 'REPLAN' } }];
  }
  return [checkLevel(flight), checkWindow(flight, now)].filter((conflict) => conflict !== null);
}
