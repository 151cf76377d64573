import { useEffect, type ReactElement } from 'react';

import { hasUnsavedChanges, usePlanDraftStore, useValidatedDraft } from '@/entities/plan';
import { DiscardChangesGuard, useSaveDraft } from '@/features/edit-plan';
import type { StackPageProps } from '@/shared/navigation';
import { Button, Column, ErrorState, Screen, Skeleton, StackHeader } from '@/shared/ui';

import { PlanEditorScreen } from './PlanEditorScreen';

const FIELD_SKELETON_HEIGHTS = [80, 56, 56, 56];

export function PlanEditorPage({ navigation }: StackPageProps<'PlanEditor'>): ReactElement {
  const savedPlanId = usePlanDraftStore(({ savedPlan }) => savedPlan?.id);
  const hasChanges = usePlanDraftStore(hasUnsavedChanges);
  const draftState = useValidatedDraft();
  const saving = useSaveDraft();

  // An effect, so that the guard has rendered as inactive before the screen is left.
  useEffect(() => {
    if (saving.data) navigation.popTo('PlanSummary', { planId: saving.data });
  }, [navigation, saving.data]);

  return (
    <Screen testID="plan-editor-screen">
      <StackHeader title={savedPlanId ? 'Edit plan' : 'New plan'}>
        {savedPlanId && !hasChanges && (
          <Button
            variant="text"
            label="Summary"
            onPress={() => navigation.popTo('PlanSummary', { planId: savedPlanId })}
          />
        )}
      </StackHeader>
      {draftState.kind === 'loading' && (
        <Column>
          <Skeleton heights={FIELD_SKELETON_HEIGHTS} />
        </Column>
      )}
      {draftState.kind === 'error' && (
        <ErrorState
          title="Couldn’t open the navigation data"
          message="Your entries are kept. Check that the device has free space."
          onRetry={draftState.retry}
        />
      )}
      {draftState.kind === 'ready' && (
        <PlanEditorScreen state={draftState} saveStatus={saving.status} onSave={saving.mutate} />
      )}
      <DiscardChangesGuard isActive={hasChanges && !saving.isSuccess} />
    </Screen>
  );
}
