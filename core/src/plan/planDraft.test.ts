import { describe, expect, it } from 'vitest';

import { createFlightPlan } from '../../../test/support/planFixtures.ts';
import { createDraftFromPlan, getDraftRoute } from './index.ts';

describe('getDraftRoute', () => {
  const draft = createDraftFromPlan(createFlightPlan());

  it.each([{ depText: 'CCCC' }, { destText: 'BBB' }, { depText: 'BBBB', destText: 'AAAA' }])(
    'has no route after the change %j',
    (changes) => {
      expect(getDraftRoute({ ...draft, ...changes })).toBeNull();
    },
  );

  it('keeps the route when a code is retyped', () => {
    expect(getDraftRoute({ ...draft, depText: 'aaaa ' })).toBe(draft.route);
  });
});
