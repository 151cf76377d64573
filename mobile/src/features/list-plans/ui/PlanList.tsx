import type { Settings } from '@thirty-west/core/settings';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { StoredPlan } from '@/entities/plan';
import { SPACING } from '@/shared/theme';
import { useScrollContentProps } from '@/shared/ui';

import { createPlanCardModel } from '../model/planCardModel';
import { PlanCard, UnreadablePlanCard } from './PlanCard';
import { SwipeToDelete } from './SwipeToDelete';

interface PlanListProps {
  storedPlans: StoredPlan[];
  settings: Settings;
  now: Date;
  onOpen: (plan: FlightPlan) => void;
  onDelete: (storedPlan: StoredPlan) => void;
  onEndReached: () => void;
}

export function PlanList({
  storedPlans,
  settings,
  now,
  onOpen,
  onDelete,
  onEndReached,
}: PlanListProps): ReactElement {
  function renderPlan(storedPlan: StoredPlan): ReactElement {
    const { plan } = storedPlan;
    const requestDelete = (): void => onDelete(storedPlan);
    return (
      <SwipeToDelete onPress={plan ? () => onOpen(plan) : requestDelete} onDelete={requestDelete}>
        {plan ? <PlanCard {...createPlanCardModel(plan, settings, now)} /> : <UnreadablePlanCard />}
      </SwipeToDelete>
    );
  }

  return (
    <FlatList
      data={storedPlans}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderPlan(item)}
      initialNumToRender={4}
      windowSize={5}
      onEndReached={onEndReached}
      {...useScrollContentProps(SPACING.lg)}
    />
  );
}
