import { findAircraft } from '../aircraft/index.ts';
import type { AirportSummary, NavDatabase } from '../navdata/index.ts';
import type { RouteFinder } from '../route/index.ts';
import { normalizeAirportCode, type PlanDraft } from './planDraft.ts';

export type DraftLookupRequest = Pick<
  PlanDraft,
  'depText' | 'destText' | 'alternateText' | 'aircraftId' | 'rules'
>;

/** What the navigation data says about a draft. Null is unknown, or not yet determined. */
export interface DraftLookup {
  dep: AirportSummary | null;
  dest: AirportSummary | null;
  alternate: AirportSummary | null;
  defaultCruiseFt: number | null;
}

export interface NavServices {
  navDatabase: NavDatabase;
  routeFinder: RouteFinder;
}

export async function lookUpDraft(
  request: DraftLookupRequest,
  { navDatabase, routeFinder }: NavServices,
): Promise<DraftLookup> {
  const getAirport = (text: string): Promise<AirportSummary | null> =>
    navDatabase.getAirport(normalizeAirportCode(text));
  const [dep, dest, alternate] = await Promise.all([
    getAirport(request.depText),
    getAirport(request.destText),
    getAirport(request.alternateText),
  ]);
  const aircraft = findAircraft(request.aircraftId ?? '');
  const defaultCruiseFt =
    dep && dest && aircraft && dep.icao !== dest.icao
      ? await routeFinder.computeDefaultCruiseFt({ dep, dest, aircraft, rules: request.rules })
      : null;
  return { dep, dest, alternate, defaultCruiseFt };
}
