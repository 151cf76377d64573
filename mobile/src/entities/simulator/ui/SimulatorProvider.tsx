import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '@/shared/device/useIsForeground';
import { useServices } from '@/shared/services';

import { createSimulatorStore } from '../model/simulatorStore';
import { SimulatorContext } from '../model/useSimulator';

function KeepAwake(): null {
  // Releasing the lock rejects on Android when the activity is already destroyed.
  useKeepAwake('simulator', { suppressDeactivateWarnings: true });
  return null;
}

/** Holds the connection for the life of the app, and keeps the screen awake while samples arrive. */
export function SimulatorProvider({ children }: PropsWithChildren): ReactElement {
  const { bridgeClient, clock } = useServices();
  const [store] = useState(() => createSimulatorStore(bridgeClient, clock));
  const isConnected = useStore(store, ({ state }) => state === 'connected');
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) store.getState().resume();
  }, [isForeground, store]);

  useEffect(() => store.getState().disconnect, [store]);

  return (
    <SimulatorContext value={store}>
      {isConnected && <KeepAwake />}
      {children}
    </SimulatorContext>
  );
}
