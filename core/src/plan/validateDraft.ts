import { findAircraft, type AircraftType } from '../aircraft/index.ts';
import { ICAO_CODE_PATTERN, type AirportSummary } from '../navdata/index.ts';
import {
  MAX_VFR_CRUISE_FT,
  MIN_CRUISE_FT,
  type FlightRules,
  type RouteType,
} from '../route/index.ts';
import { formatAltitude, type Units } from '../units/index.ts';
import type { DraftLookup } from './draftLookup.ts';
import { normalizeAirportCode, type PlanDraft } from './planDraft.ts';

/** The complete and valid inputs of a plan. */
export interface PlanInputs {
  dep: AirportSummary;
  dest: AirportSummary;
  alternate: AirportSummary | null;
  aircraft: AircraftType;
  rules: FlightRules;
  routeType: RouteType;
  cruiseFt: number;
  isCruiseManual: boolean;
  manualDepartAt: string | null;
}

/** A message for the pilot for each field; null where the field is valid. */
export type DraftErrors = Record<
  'dep' | 'dest' | 'alternate' | 'aircraft' | 'cruise' | 'routeType',
  string | null
>;

export interface DraftValidation {
  errors: DraftErrors;
  /** Null while there is any error. */
  inputs: PlanInputs | null;
}

function validateAirport(text: string, airport: AirportSummary | null): string | null {
  const code = normalizeAirportCode(text);
  if (!ICAO_CODE_PATTERN.test(code)) return 'Enter a 4-letter ICAO';
  return airport?.icao === code ? null : `No airport has the code ${code}`;
}

function validateDestination(text: string, { dep, dest }: DraftLookup): string | null {
  const repeatedError = dep?.icao === dest?.icao ? 'Departure and destination must differ' : null;
  return validateAirport(text, dest) ?? repeatedError;
}

function validateAlternate(text: string, { dest, alternate }: DraftLookup): string | null {
  if (text.trim() === '') return null;
  const repeatedError =
    dest?.icao === alternate?.icao ? 'Alternate and destination must differ' : null;
  return validateAirport(text, alternate) ?? repeatedError;
}

export interface CruiseLimits extends Pick<DraftLookup, 'dep' | 'dest'> {
  aircraft: AircraftType | null;
  rules: FlightRules;
}

/** The message for the pilot, or null when `cruiseFt` can be flown. */
export function validateCruiseAltitude(
  cruiseFt: number,
  limits: CruiseLimits,
  units: Units,
): string | null {
  const { aircraft, rules, dep, dest } = limits;
  if (cruiseFt < MIN_CRUISE_FT)
    return `Cruise at ${formatAltitude(MIN_CRUISE_FT, units)} or higher`;
  if (aircraft && cruiseFt > aircraft.ceilingFt) {
    return `This aircraft’s ceiling is ${formatAltitude(aircraft.ceilingFt, units)}`;
  }
  if (rules === 'VFR' && cruiseFt > MAX_VFR_CRUISE_FT) {
    return `VFR flights are limited to ${formatAltitude(MAX_VFR_CRUISE_FT, units)}`;
  }
  const higherAirport = [dep, dest].find((airport) => airport && airport.elevationFt > cruiseFt);
  if (!higherAirport) return null;
  const airportText = `${higherAirport.icao}, at ${formatAltitude(higherAirport.elevationFt, units)}`;
  return aircraft && higherAirport.elevationFt > aircraft.ceilingFt
    ? `${airportText}, is above this aircraft’s ceiling`
    : `Cruise above ${airportText}`;
}

export function validateDraft(
  draft: PlanDraft,
  lookup: DraftLookup,
  units: Units,
): DraftValidation {
  const { rules, routeType, manualCruiseFt, manualDepartAt } = draft;
  const { dep, dest, alternate } = lookup;
  const aircraft = findAircraft(draft.aircraftId ?? '');
  const cruiseFt = manualCruiseFt ?? lookup.defaultCruiseFt;
  const errors: DraftErrors = {
    dep: validateAirport(draft.depText, dep),
    dest: validateDestination(draft.destText, lookup),
    alternate: validateAlternate(draft.alternateText, lookup),
    aircraft: aircraft ? null : 'Choose an aircraft from the catalogue',
    cruise:
      cruiseFt === null
        ? null
        : validateCruiseAltitude(cruiseFt, { dep, dest, aircraft, rules }, units),
    routeType:
      rules === 'VFR' && routeType !== 'DIRECT' ? 'VFR plans use the direct route type' : null,
  };

  const hasError = Object.values(errors).some((error) => error !== null);
  if (hasError || !dep || !dest || !aircraft || cruiseFt === null) return { errors, inputs: null };
  const isCruiseManual = manualCruiseFt !== null;
  return {
    errors,
    inputs: {
      dep,
      dest,
      alternate,
      aircraft,
      rules,
      routeType,
      cruiseFt,
      isCruiseManual,
      manualDepartAt,
    },
  };
}
