import type { FlightPlan } from '@thirty-west/core/plan';
import { z } from 'zod';
import { create } from 'zustand';

import { useStoredDocument, useUpdateStoredDocument, type StoredDocument } from '@/shared/storage';

import { usePlan } from './planQueries';

/** Stored, so that the route is still on the map when the app restarts during a flight. */
const mapPlanIdDocument: StoredDocument<string | null> = {
  key: 'mapPlanId',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Once set, `planId` overrides the stored id, so a change shows even if its write fails. */
const useMapPlanStore = create<{ planId?: string | null; openCount: number }>(() => ({
  openCount: 0,
}));

export interface MapPlan {
  plan: FlightPlan | null;
  /** The number of calls of `openPlan` since the app started. */
  openCount: number;
  /** Null hides the route. */
  setPlanId: (planId: string | null) => void;
  /** Like `setPlanId`, and also asks the map to show the whole route. */
  openPlan: (planId: string) => void;
}

/** The plan that the map draws and tracks the aircraft against. */
export function useMapPlan(): MapPlan {
  const { data: storedPlanId } = useStoredDocument(mapPlanIdDocument);
  const { mutate: updateStoredPlanId } = useUpdateStoredDocument(mapPlanIdDocument);
  const { planId = storedPlanId, openCount } = useMapPlanStore();
  const { data: plan = null } = usePlan(planId ?? undefined);

  function setPlanId(newPlanId: string | null): void {
    useMapPlanStore.setState({ planId: newPlanId });
    updateStoredPlanId(() => newPlanId);
  }

  function openPlan(newPlanId: string): void {
    setPlanId(newPlanId);
    useMapPlanStore.setState({ openCount: openCount + 1 });
  }

  return { plan, openCount, setPlanId, openPlan };
}
