import { describe, expect, it } from 'vitest';

import { createAirport } from '../../../test/support/planFixtures.ts';
import { DEFAULT_SETTINGS } from '../settings/index.ts';
import { EMPTY_DRAFT, lookUpDraft, validateDraft } from './index.ts';

const AIRPORTS = [
  createAirport('EGLL'),
  createAirport('LFPG'),
  createAirport('KDEN', { elevationFt: 5434 }),
  createAirport('SLLP', { elevationFt: 13_355 }),
];
const services = {
  navDatabase: { getAirport: async (code) => AIRPORTS.find(({ icao }) => icao === code) ?? null },
  routeFinder: { computeDefaultCruiseFt: async () => 9000 },
};

async function validateEntries(entries) {
  const draft = {
    ...EMPTY_DRAFT,
    depText: 'EGLL',
    destText: 'LFPG',
    aircraftId: 'A320',
    ...entries,
  };
  return validateDraft(draft, await lookUpDraft(draft, services), DEFAULT_SETTINGS);
}

describe('validateDraft', () => {
  it('accepts a code in lower case with outer spaces', async () => {
    expect((await validateEntries({ depText: ' egll\n' })).inputs.dep.icao).toBe('EGLL');
  });

  it('uses the default altitude until one is set', async () => {
    expect((await validateEntries({})).inputs).toMatchObject({
      cruiseFt: 9000,
      isCruiseManual: false,
    });
  });

  it.each([
    { manualCruiseFt: 1000 },
    { manualCruiseFt: 39_800 },
    { manualCruiseFt: 17_500, rules: 'VFR', routeType: 'DIRECT' },
  ])('accepts the limit %j', async (entries) => {
    expect((await validateEntries(entries)).inputs.cruiseFt).toBe(entries.manualCruiseFt);
  });

  it.each([
    [{ depText: 'EGL' }, { dep: 'Enter a 4-letter ICAO' }],
    [{ destText: 'K1G4' }, { dest: 'Enter a 4-letter ICAO' }],
    [{ destText: 'qqqq' }, { dest: 'No airport has the code QQQQ' }],
    [{ destText: 'egll' }, { dest: 'Departure and destination must differ' }],
    [{ alternateText: 'LFPG' }, { alternate: 'Alternate and destination must differ' }],
    [{ aircraftId: null }, { aircraft: 'Choose an aircraft from the catalogue' }],
    [{ rules: 'VFR' }, { routeType: 'VFR plans use the direct route type' }],
    [{ manualCruiseFt: 999 }, { cruise: 'Cruise at 1,000 ft or higher' }],
    [{ manualCruiseFt: 39_801 }, { cruise: 'This aircraft’s ceiling is 39,800 ft' }],
    [{ manualCruiseFt: 17_501, rules: 'VFR' }, { cruise: 'VFR flights are limited to 17,500 ft' }],
    [{ manualCruiseFt: 5000, destText: 'KDEN' }, { cruise: 'Cruise above KDEN, at 5,434 ft' }],
    [
      { aircraftId: 'J3', depText: 'SLLP' },
      { cruise: 'SLLP, at 13,355 ft, is above this aircraft’s ceiling' },
    ],
  ])('refuses %j', async (entries, errors) => {
    expect(await validateEntries(entries)).toMatchObject({ errors, inputs: null });
  });
});
