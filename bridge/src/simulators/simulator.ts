import type { AircraftState } from '@thirty-west/core/simulator';

export interface SimulatorListener {
  onConnect(): void;
  /** `state` is as the simulator reported it, and may be out of range. */
  onState(state: AircraftState): void;
  onDisconnect(): void;
  onError(error: Error): void;
}

export interface Simulator {
  name: string;
  /** Connects whenever the simulator runs, until the returned function is called. */
  watch(listener: SimulatorListener): () => void;
}
