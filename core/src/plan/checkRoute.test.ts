import { describe, expect, it } from 'vitest';

import {
  createFix,
  createFlightPlan,
  createPlanInputs,
} from '../../../test/support/planFixtures.ts';
import { DEFAULT_SETTINGS } from '../settings/index.ts';
import { checkRoute, createDraftFromPlan } from './index.ts';

const band = { minAltFt: 24_500, maxAltFt: 46_000 };
const { route } = createDraftFromPlan(
  createFlightPlan({ enroute: [createFix('ONE'), createFix('TWO', { lon: 2, via: 'UL9', band })] }),
);
const listProblems = (changes) => checkRoute(route, createPlanInputs(changes), DEFAULT_SETTINGS);

describe('checkRoute', () => {
  it('finds nothing while the route suits the inputs', () => {
    expect(listProblems({ cruiseFt: 25_000 })).toEqual([]);
  });

  it('names an airway that is closed at the new level', () => {
    expect(listProblems({ cruiseFt: 23_000 })).toMatchObject([
      { message: 'UL9 isn’t open at FL230.', remedy: 'GENERATE' },
    ]);
  });

  it('blocks saving an airway route as VFR', () => {
    expect(listProblems({ rules: 'VFR', routeType: 'DIRECT' })).toMatchObject([
      { blocksSaving: true },
    ]);
  });

  it('flags a route beyond the range of the new aircraft', () => {
    expect(listProblems({ aircraftId: 'C172' })).toMatchObject([{ remedy: 'CHANGE_AIRCRAFT' }]);
  });
});
