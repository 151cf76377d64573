import { formatAddress, parseSampleFrame } from '@thirty-west/core/simulator';

import type { BridgeClient } from './bridgeClient';

export const webSocketBridgeClient: BridgeClient = {
  connect(address, listener) {
    const socket = new WebSocket(`ws://${formatAddress(address)}`);
    socket.onopen = listener.onOpen;
    // React Native follows each error event with a close event.
    socket.onclose = listener.onClose;
    socket.onmessage = ({ data }) => {
      const samples = typeof data === 'string' ? parseSampleFrame(data) : [];
      if (samples.length > 0) listener.onSamples(samples);
    };

    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores close() on a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
    };
  },
};
