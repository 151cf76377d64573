import type { AircraftType } from '../aircraft/index.ts';
import type { AirportSummary } from '../navdata/index.ts';
import type { FlightRules, RoutePoint } from './routePoint.ts';

export interface SearchControl {
  /** Aborting it rejects the search's promise. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface CruiseAltitudeRequest {
  dep: AirportSummary;
  dest: AirportSummary;
  aircraft: AircraftType;
  rules: FlightRules;
}

export interface RouteRequest {
  dep: AirportSummary;
  dest: AirportSummary;
  rules: FlightRules;
  routeType: 'AIRWAY' | 'DIRECT';
  cruiseFt: number;
}

export interface ConnectionRequest {
  airport: AirportSummary;
  /** Any positions; they need not lie on an airway. */
  points: RoutePoint[];
  direction: 'OUTBOUND' | 'INBOUND';
  cruiseFt: number;
}

export interface RouteFinder {
  computeDefaultCruiseFt(request: CruiseAltitudeRequest): Promise<number>;
  findRoute(request: RouteRequest, control?: SearchControl): Promise<RoutePoint[]>;
  /**
   * One IFR route for each of `points`, from a single search, in flying order with both ends:
   * from the airport to the point when OUTBOUND, from the point to the airport when INBOUND.
   */
  findConnections(request: ConnectionRequest, control?: SearchControl): Promise<RoutePoint[][]>;
}
