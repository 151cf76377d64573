import type { FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { startEditingPlan, usePlan } from '@/entities/plan';
import type { StackPageProps } from '@/shared/navigation';
import { Button, Column, EmptyState, ErrorState, Screen, Skeleton, StackHeader } from '@/shared/ui';

import { PlanSummaryScreen } from './PlanSummaryScreen';

const SECTION_SKELETON_HEIGHTS = [48, 60, 180, 240];

export function PlanSummaryPage({
  navigation,
  route,
}: StackPageProps<'PlanSummary'>): ReactElement {
  const { data: plan, isPending, isError, refetch } = usePlan(route.params.planId);

  function editPlan(savedPlan: FlightPlan): void {
    startEditingPlan(savedPlan);
    navigation.navigate('PlanEditor');
  }

  return (
    <Screen testID="plan-summary-screen">
      <StackHeader title="Plan summary">
        {plan && (
          <Button
            variant="text"
            label="Edit"
            className="!justify-end"
            onPress={() => editPlan(plan)}
          />
        )}
      </StackHeader>
      {isPending && (
        <Column>
          <Skeleton heights={SECTION_SKELETON_HEIGHTS} />
        </Column>
      )}
      {isError && (
        <ErrorState
          title="Couldn’t load this plan"
          message="It is still on this device."
          onRetry={() => void refetch()}
        />
      )}
      {plan === null && (
        <EmptyState
          icon="trash-outline"
          title="This plan is gone"
          message="It has been deleted."
          action={{
            label: 'Back to plans',
            onPress: () => navigation.popTo('Tabs', { screen: 'Plans' }),
          }}
        />
      )}
      {plan && <PlanSummaryScreen plan={plan} />}
    </Screen>
  );
}
