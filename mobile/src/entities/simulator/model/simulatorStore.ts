import {
  DEFAULT_BRIDGE_PORT,
  extendTrail,
  type NetworkAddress,
  type SimSample,
  type Trail,
} from '@thirty-west/core/simulator';
import type { Clock } from '@thirty-west/core/time';
import { createStore, type StoreApi } from 'zustand';

import type { BridgeClient } from '@/shared/bridge';

const SAMPLE_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 5000;

export interface SimConnection extends NetworkAddress {
  state: 'disconnected' | 'connecting' | 'connected' | 'lost';
  /** By the phone's clock. */
  lastSampleAt: Date | null;
  /** True while the bridge answers, whether or not it has a flight to report. */
  isBridgeReachable: boolean;
  /** True after an attempt that the pilot started was refused or never answered. */
  wasRefused: boolean;
}

export interface SimulatorState extends SimConnection {
  trail: Trail | null;
  connect(address: NetworkAddress): void;
  /** Also clears the trail. */
  disconnect(): void;
  /** For the return from the background, where timers stop and sockets may be closed. */
  resume(): void;
}

const DISCONNECTED_STATE = {
  state: 'disconnected',
  lastSampleAt: null,
  isBridgeReachable: false,
  wasRefused: false,
  trail: null,
} as const;

export function createSimulatorStore(client: BridgeClient, clock: Clock): StoreApi<SimulatorState> {
  let closeSocket: (() => void) | undefined;
  let hasSocketOpened = false;
  let sampleTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<SimulatorState>(() => ({
    ...DISCONNECTED_STATE,
    host: '',
    port: DEFAULT_BRIDGE_PORT,
    connect,
    disconnect,
    resume,
  }));
  const { getState, setState } = store;

  function connect({ host, port }: NetworkAddress): void {
    stopConnection();
    setState({ host, port, state: 'connecting', isBridgeReachable: false, wasRefused: false });
    restartSampleTimer();
    openSocket();
  }

  function disconnect(): void {
    stopConnection();
    setState(DISCONNECTED_STATE);
  }

  function resume(): void {
    const { state, lastSampleAt } = getState();
    const sampleAgeMs = clock.now().getTime() - (lastSampleAt?.getTime() ?? 0);
    if (state === 'lost') retryConnection();
    if (state === 'connected' && sampleAgeMs >= SAMPLE_TIMEOUT_MS) markLost();
  }

  function openSocket(): void {
    closeSocket?.();
    hasSocketOpened = false;
    const { host, port } = getState();
    const listener = { onOpen: handleOpen, onSamples: handleSamples, onClose: handleClose };
    closeSocket = client.connect({ host, port }, listener);
  }

  function stopConnection(): void {
    closeSocket?.();
    clearTimeout(sampleTimer);
    cancelRetry();
  }

  /** Replaces even an open socket, because one that a change of network broke still looks open. */
  function retryConnection(): void {
    if (!hasSocketOpened) setState({ isBridgeReachable: false });
    cancelRetry();
    scheduleRetry();
    openSocket();
  }

  function scheduleRetry(): void {
    retryTimer ??= setTimeout(retryConnection, RETRY_INTERVAL_MS);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function restartSampleTimer(): void {
    clearTimeout(sampleTimer);
    sampleTimer = setTimeout(handleSampleTimeout, SAMPLE_TIMEOUT_MS);
  }

  function markRefused(): void {
    stopConnection();
    setState({ state: 'disconnected', isBridgeReachable: false, wasRefused: true });
  }

  function markLost(): void {
    clearTimeout(sampleTimer);
    setState({ state: 'lost', isBridgeReachable: false });
    retryConnection();
  }

  function handleOpen(): void {
    hasSocketOpened = true;
    setState({ isBridgeReachable: true });
  }

  function handleSamples(samples: SimSample[]): void {
    cancelRetry();
    restartSampleTimer();
    const trail = samples.reduce(extendTrail, getState().trail);
    setState({ state: 'connected', lastSampleAt: clock.now(), trail });
  }

  function handleClose(): void {
    if (getState().state === 'connecting') return markRefused();
    setState({ isBridgeReachable: false });
    scheduleRetry();
  }

  function handleSampleTimeout(): void {
    // A firewall drops the attempt without refusing it.
    if (getState().state === 'connecting' && !hasSocketOpened) markRefused();
    else markLost();
  }

  return store;
}
