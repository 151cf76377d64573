import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { SimulatorState } from './simulatorStore';

export const SimulatorContext = createContext<StoreApi<SimulatorState> | null>(null);

/** The state changes with every sample, so `select` should return only the fields that are used. */
export function useSimulator<Selection>(select: (state: SimulatorState) => Selection): Selection {
  const store = use(SimulatorContext);
  if (!store) throw new Error('useSimulator was called outside a SimulatorProvider');
  return useStore(store, useShallow(select));
}
