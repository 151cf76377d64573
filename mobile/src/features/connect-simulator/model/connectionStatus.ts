import { formatAddress } from '@thirty-west/core/simulator';

import type { SimConnection } from '@/entities/simulator';

const TITLES = {
  disconnected: 'Disconnected',
  connecting: 'Connecting',
  connected: 'Connected',
  lost: 'Lost',
};

export interface ConnectionStatus extends Pick<
  SimConnection,
  'state' | 'isBridgeReachable' | 'wasRefused'
> {
  title: string;
  message: string;
  addressText: string;
}

function describeConnection(connection: SimConnection): string {
  const address = formatAddress(connection);
  if (connection.state === 'disconnected') return 'Connect to follow your flight on the map.';
  if (connection.state === 'connected') return `Receiving your flight from ${address}.`;
  if (connection.isBridgeReachable) {
    return 'The bridge answers, but the simulator sends no position. Tracking starts when a flight is loaded.';
  }
  return connection.state === 'connecting'
    ? `Looking for the bridge at ${address}…`
    : `No answer from the bridge at ${address}. Trying again every 5\u00a0seconds.`;
}

export function selectConnectionStatus(connection: SimConnection): ConnectionStatus {
  const { state, isBridgeReachable, wasRefused } = connection;
  return {
    state,
    isBridgeReachable,
    wasRefused,
    title: TITLES[state],
    message: describeConnection(connection),
    addressText: formatAddress(connection),
  };
}
