import type { NetworkAddress, SimSample } from '@thirty-west/core/simulator';

interface BridgeListener {
  onOpen(): void;
  /** The valid samples of one frame, oldest first; never empty. */
  onSamples(samples: SimSample[]): void;
  /** The connection was refused, failed, or was closed by the bridge. */
  onClose(): void;
}

export interface BridgeClient {
  /** Returns the function that closes the connection, after which `listener` is not called. */
  connect(address: NetworkAddress, listener: BridgeListener): () => void;
}
