import { hasUnsavedChanges, startNewDraft, updateDraft, usePlanDraftStore } from './planDraftStore';

describe('a draft that starts with preset values', () => {
  beforeEach(() => startNewDraft({ routeType: 'OCEANIC' }));

  it('has no unsaved changes', () => {
    expect(hasUnsavedChanges(usePlanDraftStore.getState())).toBe(false);
  });

  it('has unsaved changes after an edit', () => {
    updateDraft({ depText: 'KJFK' });
    expect(hasUnsavedChanges(usePlanDraftStore.getState())).toBe(true);
  });
});
