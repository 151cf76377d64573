import type { FlightPlan } from '@thirty-west/core/plan';
import { useState, type ReactElement } from 'react';

import { startEditingPlan, startNewDraft, useStoredPlans, type StoredPlan } from '@/entities/plan';
import { useSettings } from '@/entities/settings';
import { DeletePlanConfirmation, PlanList } from '@/features/list-plans';
import type { TabPageProps } from '@/shared/navigation';
import { useNow } from '@/shared/services';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScrollContent,
  Skeleton,
  TabHeader,
} from '@/shared/ui';

const CARD_SKELETON_HEIGHTS = [236, 236];

export function PlansPage({ navigation }: TabPageProps<'Plans'>): ReactElement {
  const { data: storedPlans = [], isPending, isError, refetch, fetchNextPage } = useStoredPlans();
  const settings = useSettings();
  const now = useNow();
  const [planToDelete, setPlanToDelete] = useState<StoredPlan | null>(null);
  const hasPlans = storedPlans.length > 0;

  function createPlan(): void {
    startNewDraft();
    navigation.navigate('PlanEditor');
  }

  function openPlan(plan: FlightPlan): void {
    startEditingPlan(plan);
    navigation.navigate('PlanEditor');
  }

  function renderPlaceholder(): ReactElement {
    if (isPending) return <Skeleton heights={CARD_SKELETON_HEIGHTS} />;
    if (isError)
      return (
        <ErrorState
          title="Couldn’t load your plans"
          message="They are still on this device."
          onRetry={() => void refetch()}
        />
      );
    return (
      <EmptyState
        icon="paper-plane-outline"
        title="No flight plans yet"
        message="Pick two airports and an aircraft to get a route, a profile and fuel."
        action={{ label: 'New plan', onPress: createPlan }}
      />
    );
  }

  return (
    <Screen testID="plans-screen">
      <TabHeader title="Flight plans">
        {hasPlans && <Button variant="pill" icon="add" label="New plan" onPress={createPlan} />}
      </TabHeader>
      {hasPlans ? (
        <PlanList
          storedPlans={storedPlans}
          settings={settings}
          now={now}
          onOpen={openPlan}
          onDelete={setPlanToDelete}
          onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
      {planToDelete && (
        <DeletePlanConfirmation storedPlan={planToDelete} onClose={() => setPlanToDelete(null)} />
      )}
    </Screen>
  );
}
