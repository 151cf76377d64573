import { AIRCRAFT_TYPES } from '@thirty-west/core/aircraft';
import { computeFlight } from '@thirty-west/core/flight';
import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';

import { createAirport, createFlightPlan } from '../../../../../test/support/planFixtures';
import { createFuelTable } from './fuelTable';

const readMass = (text) => Number(text.replace(/[^\d-]/g, ''));
const sumRows = (rows) => rows.reduce((sum, { value }) => sum + readMass(value), 0);

describe.each(['kg', 'lb'])('the fuel table of every aircraft in %s', (massUnit) => {
  const settings = { ...DEFAULT_SETTINGS, massUnit };
  const tables = AIRCRAFT_TYPES.map((aircraft) => {
    const plan = createFlightPlan({
      aircraft,
      distanceNm: 437,
      cruiseFt: aircraft.typicalCruiseFt,
      alternate: createAirport('CCCC', { lon: 8 }),
    });
    return createFuelTable(computeFlight(plan, settings), plan.alternate, settings);
  });

  it('has rows that add up to the total', () => {
    expect(tables.map(({ rows }) => sumRows(rows))).toEqual(
      tables.map(({ total }) => readMass(total)),
    );
  });

  it('has phases that add up to the trip', () => {
    expect(tables.map(({ phaseRows }) => sumRows(phaseRows))).toEqual(
      tables.map(({ rows }) => readMass(rows[1].value)),
    );
  });
});
