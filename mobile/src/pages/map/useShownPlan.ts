import type { FlightPlan } from '@thirty-west/core/plan';
import { useEffect } from 'react';
import { z } from 'zod';

import { usePlan } from '@/entities/plan';
import type { TabPageProps } from '@/shared/navigation';
import { useStoredDocument, useUpdateStoredDocument, type StoredDocument } from '@/shared/storage';

/** Stored, so that the route is still on the map when the app restarts during a flight. */
const shownPlanIdDocument: StoredDocument<string | null> = {
  key: 'mapPlanId',
  schema: z.string().nullable(),
  defaultValue: null,
};

export interface ShownPlan {
  plan: FlightPlan | null;
  /** A new object each time a plan is opened on the map, even the plan that it already shows. */
  openRequest: object | undefined;
  onHidePlan: () => void;
}

export function useShownPlan({ route: { params }, navigation }: TabPageProps<'Map'>): ShownPlan {
  const { data: storedPlanId } = useStoredDocument(shownPlanIdDocument);
  const { mutate: updateStoredPlanId } = useUpdateStoredDocument(shownPlanIdDocument);
  const { data: plan = null } = usePlan(params ? params.planId : (storedPlanId ?? undefined));

  useEffect(() => {
    if (params) updateStoredPlanId(() => params.planId ?? null);
  }, [params, updateStoredPlanId]);

  return {
    plan,
    openRequest: params,
    onHidePlan: () => navigation.setParams({ planId: undefined }),
  };
}
