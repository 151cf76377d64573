import { describe, expect, it } from 'vitest';

import { createFlightPlan } from '../../../test/support/planFixtures.ts';
import { createTrack } from '../../../test/support/trackFixtures.ts';
import { createDraftFromPlan, getDraftRoute, reverseDraft } from './index.ts';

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

describe('reverseDraft', () => {
  const chosenTrack = createTrack('50/50 52/40');
  const draft = { ...createDraftFromPlan(createFlightPlan()), alternateText: 'CCCC', chosenTrack };

  it('swaps the airports, and clears the alternate and track of the outbound flight', () => {
    expect(reverseDraft(draft)).toMatchObject({
      depText: 'BBBB',
      destText: 'AAAA',
      alternateText: '',
      chosenTrack: null,
    });
  });

  it('keeps a track that no route uses yet', () => {
    expect(reverseDraft({ ...draft, route: null }).chosenTrack).toBe(chosenTrack);
  });
});
