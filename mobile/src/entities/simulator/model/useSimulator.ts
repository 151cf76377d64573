import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { SimulatorState } from './simulatorStore';

export const SimulatorContext = createContext<StoreApi<SimulatorState> | null>(null);

/**
 * Renders again when a field of the object that `select` returns changes. A `Date` has no fields,
 * so select it inside an object.
 */
export function useSimulator<Selection>(select: (state: SimulatorState) => Selection): Selection {
  const store = use(SimulatorContext);
  if (!store) throw new Error('useSimulator was called outside a SimulatorProvider');
  return useStore(store, useShallow(select));
}
