import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  getDraftRoute,
  lookUpDraft,
  validateDraft,
  type DraftLookup,
  type DraftRoute,
  type DraftValidation,
  type PlanDraft,
} from '@thirty-west/core/plan';
import { useMemo } from 'react';

import { useSettings } from '@/entities/settings';
import { useServices } from '@/shared/services';

import { usePlanDraftStore } from './planDraftStore';

export interface ValidatedDraft extends DraftValidation {
  kind: 'ready';
  draft: PlanDraft;
  lookup: DraftLookup;
  route: DraftRoute | null;
}

type DraftState = { kind: 'loading' } | { kind: 'error'; retry: () => void } | ValidatedDraft;

/** The draft, checked against the navigation data. */
export function useValidatedDraft(): DraftState {
  const services = useServices();
  const settings = useSettings();
  const draft = usePlanDraftStore((state) => state.draft);
  const { depText, destText, alternateText, aircraftId, rules } = draft;
  const request = { depText, destText, alternateText, aircraftId, rules };
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['draftLookup', request],
    queryFn: async () => ({ request, lookup: await lookUpDraft(request, services) }),
    placeholderData: keepPreviousData,
  });

  return useMemo((): DraftState => {
    if (isError) return { kind: 'error', retry: () => void refetch() };
    if (!data) return { kind: 'loading' };
    // During a lookup the previous errors stay, so that none flashes, and there are no inputs.
    const { errors, inputs } = validateDraft({ ...draft, ...data.request }, data.lookup, settings);
    return {
      kind: 'ready',
      draft,
      lookup: data.lookup,
      errors,
      inputs: isPlaceholderData ? null : inputs,
      route: getDraftRoute(draft),
    };
  }, [data, draft, isError, isPlaceholderData, refetch, settings]);
}
