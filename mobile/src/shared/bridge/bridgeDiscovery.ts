import type { NetworkAddress } from '@thirty-west/core/simulator';

export interface DiscoveredBridge {
  /** The name of the computer, unique on the network. */
  name: string;
  address: NetworkAddress;
}

export type DiscoveryState =
  | { kind: 'searching'; bridges: DiscoveredBridge[] }
  | { kind: 'permissionDenied' }
  | { kind: 'unavailable' };

export interface BridgeDiscovery {
  /** Reports each change until the returned function is called. */
  startSearch(onChange: (state: DiscoveryState) => void): () => void;
  /** Opens the system page on which local network access is granted. */
  openPermissionSettings(): void;
}
