import type { Flight } from '@thirty-west/core/flight';
import { LOAD_FACTOR, type TripFuel } from '@thirty-west/core/fuel';
import type { FlightPhase } from '@thirty-west/core/profile';
import type { Settings } from '@thirty-west/core/settings';
import { formatDuration } from '@thirty-west/core/time';
import {
  convertMass,
  formatFuelFlow,
  formatInteger,
  formatMass,
  type Units,
} from '@thirty-west/core/units';

export interface FuelRow {
  key: string;
  label: string;
  value: string;
}

export interface FuelTableModel {
  rows: FuelRow[];
  phaseRows: FuelRow[];
  payloadNote: string;
  total: string;
  capacityFraction: number;
  capacityNote: string;
  /** Null when the fuel fits the tanks. */
  excessMessage: string | null;
}

const PHASE_LABELS: Record<FlightPhase, string> = {
  climb: 'Climb',
  cruise: 'Cruise',
  descent: 'Descent',
};

function roundMass(massKg: number, units: Units): number {
  return Math.round(convertMass(massKg, units));
}

function formatRoundedMass(mass: number, { massUnit }: Units): string {
  return `${formatInteger(mass)} ${massUnit}`;
}

/** Each row is the difference of two rounded running totals, so the rows add up to the trip. */
function createPhaseRows({ phases, burnsKgh }: TripFuel, units: Units): FuelRow[] {
  let burnedKg = 0;
  return phases.map(({ phase, durationMin, fuelKg }) => {
    const mass = roundMass(burnedKg + fuelKg, units) - roundMass(burnedKg, units);
    burnedKg += fuelKg;
    return {
      key: phase,
      label: `${PHASE_LABELS[phase]} · ${formatDuration(durationMin)} at ${formatFuelFlow(burnsKgh[phase], units)}`,
      value: formatRoundedMass(mass, units),
    };
  });
}

/** The total is the sum of the rows as shown, in either unit. */
export function createFuelTable(
  { aircraft, fuel, trip }: Flight,
  alternate: string | null,
  settings: Settings,
): FuelTableModel {
  const entries = [
    { key: 'taxi', label: 'Taxi', massKg: fuel.taxiKg },
    { key: 'trip', label: 'Trip', massKg: fuel.tripKg },
    {
      key: 'contingency',
      label: `Contingency ${settings.contingencyPct}%`,
      massKg: fuel.contingencyKg,
    },
    { key: 'alternate', label: `Alternate ${alternate ?? '(none)'}`, massKg: fuel.alternateKg },
    { key: 'reserve', label: `Reserve ${settings.reserveMin} min`, massKg: fuel.reserveKg },
  ];
  const total = entries.reduce((sum, { massKg }) => sum + roundMass(massKg, settings), 0);
  const capacity = formatMass(aircraft.maxFuelKg, settings);
  const capacityFraction = fuel.totalKg / aircraft.maxFuelKg;

  return {
    rows: entries.map(({ key, label, massKg }) => ({
      key,
      label,
      value: formatMass(massKg, settings),
    })),
    phaseRows: createPhaseRows(trip, settings),
    payloadNote: `Assumes a payload of ${formatMass(trip.payloadKg, settings)}, ${formatInteger(LOAD_FACTOR * 100)}% of the maximum.`,
    total: formatRoundedMass(total, settings),
    capacityFraction,
    capacityNote: `${formatInteger(capacityFraction * 100)}% of tank capacity (${capacity})`,
    excessMessage:
      capacityFraction > 1
        ? `The tanks hold ${capacity}. Plan a fuel stop or choose another aircraft.`
        : null,
  };
}
