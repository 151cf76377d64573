import { getAircraft } from '@thirty-west/core/aircraft';
import { suggestAlternates, suggestWaypoints } from '@thirty-west/core/plan';
import { createAirportPoint } from '@thirty-west/core/route';
import { describe, expect, it } from 'vitest';

import { openNavDatabase } from '../../dev/node/openNavDatabase.ts';

const navDatabase = openNavDatabase();

async function findFirstSuggestion(text: string, airportCodes: string[]) {
  const airports = await Promise.all(airportCodes.map(navDatabase.getAirport));
  return (await suggestWaypoints(navDatabase, text, airports.map(createAirportPoint)))[0];
}

describe('suggestWaypoints', () => {
  it.each([
    [['EGLL', 'LFPG'], 'Abbeville'],
    [['KORD', 'KATL'], 'Nabb'],
  ])('puts the namesake nearest to %j first', async (airportCodes, expectedName) => {
    expect((await findFirstSuggestion(' abb ', airportCodes)).name).toBe(expectedName);
  });

  it('computes a coordinate spelling instead of looking it up', async () => {
    expect((await findFirstSuggestion('n7420', ['KJFK', 'EGLL'])).point).toMatchObject({
      lat: 74.5,
      lon: -20,
    });
  });

  it('offers the oceanic gateway before its distant namesake', async () => {
    expect((await findFirstSuggestion('ELSIR', ['KJFK', 'EGLL'])).point.lon).toBe(-52);
  });

  it('offers an airport as a waypoint', async () => {
    expect((await findFirstSuggestion('egkk', ['EGLL', 'LFPG'])).point.kind).toBe('AIRPORT');
  });
});

describe('suggestAlternates', () => {
  it('offers an airliner only large airports other than the destination', async () => {
    const airports = await suggestAlternates(
      navDatabase,
      await navDatabase.getAirport('KJFK'),
      getAircraft('B77W'),
    );
    expect(airports.slice(0, 2).map(({ icao }) => icao)).toEqual(['KLGA', 'KEWR']);
  });
});
