import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DiscoveryState } from '@/shared/bridge';
import { useIsForeground } from '@/shared/device/useIsForeground';
import { useServices } from '@/shared/services';

/** Searches only while the screen is visible, so a return from Settings starts a new search. */
export function useBridgeDiscovery(): DiscoveryState {
  const { bridgeDiscovery } = useServices();
  const [state, setState] = useState<DiscoveryState>({ kind: 'searching', bridges: [] });
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isFocused && isForeground) return bridgeDiscovery.startSearch(setState);
  }, [bridgeDiscovery, isFocused, isForeground]);

  return state;
}
