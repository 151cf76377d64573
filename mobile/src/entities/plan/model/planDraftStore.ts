import { formatTrackName } from '@thirty-west/core/oceanic';
import {
  clearPastDeparture,
  createDraftFromPlan,
  EMPTY_DRAFT,
  type DraftRoute,
  type FlightPlan,
  type PlanDraft,
  type RouteProposal,
} from '@thirty-west/core/plan';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

interface DraftNote extends Pick<RouteProposal, 'alternative'> {
  message: string;
}

interface PlanDraftState {
  /** Assigned when editing starts, so that saving twice cannot create two plans. */
  planId: string;
  /** Null for a new plan. */
  savedPlan: FlightPlan | null;
  /** `draft` as it was when editing started. */
  initialDraft: PlanDraft;
  draft: PlanDraft;
  /** Tells the pilot about a side effect of the last change. The next change clears it. */
  note: DraftNote | null;
}

/** The plan being edited, shared by the editor and the screens that it opens. */
export const usePlanDraftStore = create<PlanDraftState>(() => ({
  planId: randomUUID(),
  savedPlan: null,
  initialDraft: EMPTY_DRAFT,
  draft: EMPTY_DRAFT,
  note: null,
}));

export function startNewDraft(values: Partial<PlanDraft> = {}): void {
  const draft = { ...EMPTY_DRAFT, ...values };
  usePlanDraftStore.setState({
    planId: randomUUID(),
    savedPlan: null,
    initialDraft: draft,
    draft,
    note: null,
  });
}

export function startEditingPlan(plan: FlightPlan): void {
  const draft = createDraftFromPlan(plan);
  usePlanDraftStore.setState({
    planId: plan.id,
    savedPlan: plan,
    initialDraft: draft,
    draft,
    note: null,
  });
}

export function updateDraft(changes: Partial<PlanDraft>, note: DraftNote | null = null): void {
  usePlanDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes }, note }));
}

export function applyRouteProposal(proposal: RouteProposal): void {
  const { inputs, route, chosenTrack, note, alternative } = proposal;
  const manualCruiseFt = inputs.isCruiseManual ? inputs.cruiseFt : null;
  updateDraft(
    { route, chosenTrack, manualCruiseFt, manualDepartAt: inputs.manualDepartAt },
    note === null ? null : { message: note, alternative },
  );
}

export function applyRouteEdit(route: DraftRoute): void {
  const previousTrack = usePlanDraftStore.getState().draft.route?.track;
  if (!previousTrack || route.track) return updateDraft({ route });
  const message = `You changed a point of ${formatTrackName(previousTrack)}, so this is now a plain route, filed point by point.`;
  updateDraft({ route, chosenTrack: null }, { message });
}

export function clearPastDraftDeparture(now: Date): void {
  const { draft, savedPlan } = usePlanDraftStore.getState();
  updateDraft(clearPastDeparture(draft, savedPlan, now));
}

export function hasUnsavedChanges({ draft, initialDraft }: PlanDraftState): boolean {
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}
