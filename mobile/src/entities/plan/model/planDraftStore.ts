import {
  createDraftFromPlan,
  EMPTY_DRAFT,
  type FlightPlan,
  type PlanDraft,
} from '@thirty-west/core/plan';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

interface PlanDraftState {
  /** Assigned when editing starts, so that saving twice cannot create two plans. */
  planId: string;
  /** Null for a new plan. */
  savedPlan: FlightPlan | null;
  draft: PlanDraft;
}

/** The plan being edited, shared by the editor and the screens that it opens. */
export const usePlanDraftStore = create<PlanDraftState>(() => ({
  planId: randomUUID(),
  savedPlan: null,
  draft: EMPTY_DRAFT,
}));

export function startNewDraft(values: Partial<PlanDraft> = {}): void {
  usePlanDraftStore.setState({
    planId: randomUUID(),
    savedPlan: null,
    draft: { ...EMPTY_DRAFT, ...values },
  });
}

export function startEditingPlan(plan: FlightPlan): void {
  usePlanDraftStore.setState({
    planId: plan.id,
    savedPlan: plan,
    draft: createDraftFromPlan(plan),
  });
}

export function updateDraft(changes: Partial<PlanDraft>): void {
  usePlanDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));
}

export function hasUnsavedChanges({ draft, savedPlan }: PlanDraftState): boolean {
  const initialDraft = savedPlan ? createDraftFromPlan(savedPlan) : EMPTY_DRAFT;
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}
