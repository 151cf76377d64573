import { aircraftTypeSchema, type AircraftType } from './aircraftType.ts';
import rows from './catalogue.generated.json' with { type: 'json' };

export const AIRCRAFT_TYPES: readonly AircraftType[] = aircraftTypeSchema.array().parse(rows);

const aircraftById = new Map(AIRCRAFT_TYPES.map((aircraft) => [aircraft.id, aircraft]));

export function findAircraft(id: string): AircraftType | null {
  return aircraftById.get(id) ?? null;
}

/** For an `id` that has been validated, such as a stored plan's. */
export function getAircraft(id: string): AircraftType {
  const aircraft = findAircraft(id);
  if (!aircraft) throw new Error(`Aircraft id "${id}" is not in the catalogue`);
  return aircraft;
}
