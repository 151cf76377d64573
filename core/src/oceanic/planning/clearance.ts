import type { Flight } from '../../flight/index.ts';
import { formatUtcTime } from '../../time/index.ts';
import { formatFlightLevel, FT_PER_FLIGHT_LEVEL } from '../../units/index.ts';
import { formatTrackName, type ResolvedTrack } from '../track.ts';
import { estimateWaypointTime, findOceanSpan } from './oceanSpan.ts';

interface ClearancePlan {
  track: ResolvedTrack | null;
  cruiseFt: number;
  departAt: string;
}

interface Estimate {
  ident: string;
  time: Date;
}

/** What an oceanic clearance request asks for. */
export interface OceanicClearance {
  /** Null on a random route, which is one off the tracks. */
  track: ResolvedTrack | null;
  /** Every ident from the entry to the exit. */
  idents: string[];
  entry: Estimate;
  exit: Estimate;
  /** Null for an aircraft that cruises by true airspeed. */
  mach: number | null;
  trueAirspeedKt: number;
  cruiseFt: number;
  requiresPbcs: boolean;
}

function requiresPbcs({ track, cruiseFt }: ClearancePlan): boolean {
  const level = cruiseFt / FT_PER_FLIGHT_LEVEL;
  return track?.pbcs ? level >= track.pbcs.minLevel && level <= track.pbcs.maxLevel : false;
}

/** Null when the flight crosses neither ocean. */
export function createOceanicClearance(
  plan: ClearancePlan,
  flight: Flight,
): OceanicClearance | null {
  const span = findOceanSpan(flight.waypoints, plan.track);
  if (!span) return null;
  const createEstimate = (index: number): Estimate => ({
    ident: flight.waypoints[index]!.ident,
    time: estimateWaypointTime(flight, index, new Date(plan.departAt)),
  });
  return {
    track: plan.track,
    idents: flight.waypoints.slice(span.entryIndex, span.exitIndex + 1).map(({ ident }) => ident),
    entry: createEstimate(span.entryIndex),
    exit: createEstimate(span.exitIndex),
    mach: flight.aircraft.cruiseMach,
    trueAirspeedKt: flight.aircraft.cruiseKtas,
    cruiseFt: plan.cruiseFt,
    requiresPbcs: requiresPbcs(plan),
  };
}

/** ".84" */
export function formatMach(mach: number): string {
  return mach.toFixed(2).replace(/^0/, '');
}

function formatEstimate({ ident, time }: Estimate): string {
  return `${ident} AT ${formatUtcTime(time).replace(':', '')}`;
}

/** The request as one line, to paste into a pilot client or a datalink message. */
export function formatClearanceRequest(clearance: OceanicClearance): string {
  const { track, idents, entry, exit, mach, trueAirspeedKt, cruiseFt } = clearance;
  return [
    `REQUEST OCEANIC CLEARANCE VIA ${track ? formatTrackName(track) : idents.join(' ')}`,
    `ENTRY ${formatEstimate(entry)}`,
    `EXIT ${formatEstimate(exit)}`,
    mach === null ? `${trueAirspeedKt} KNOTS` : `MACH ${formatMach(mach)}`,
    formatFlightLevel(cruiseFt),
    ...(track?.tmi ? [`TMI ${track.tmi}`] : []),
  ].join(', ');
}
