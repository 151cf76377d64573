import { bridgeAddressSchema } from '@thirty-west/core/simulator';

import type { BridgeDiscovery, DiscoveryState } from '@/shared/bridge';

function parseDiscoveryState(setting: string | undefined): DiscoveryState {
  if (setting === 'permissionDenied' || setting === 'unavailable') return { kind: setting };
  const address = bridgeAddressSchema.safeParse(setting).data;
  return { kind: 'searching', bridges: address ? [{ name: 'This computer', address }] : [] };
}

/** A browser has no mDNS. `setting` is the address to list, `permissionDenied` or `unavailable`. */
export function createStandInDiscovery(setting: string | undefined): BridgeDiscovery {
  return {
    startSearch(onChange) {
      onChange(parseDiscoveryState(setting));
      return () => {};
    },
    openPermissionSettings: () => alert('On a phone, this opens the app’s page in Settings.'),
  };
}
