import {
  aircraftStateSchema,
  type AircraftState,
  type SimSample,
} from '@thirty-west/core/simulator';
import type { Clock } from '@thirty-west/core/time';

/** Longer than the simulators' one second, so that a position repeats only during a pause. */
export const REPEAT_INTERVAL_MS = 2000;
/** With two simulators running, the second takes over when the first has no flight for this long. */
export const SOURCE_TIMEOUT_MS = 5000;

const MENU_RADIUS_DEG = 0.1;
const MENU_MAX_SPEED_KT = 5;

interface SampleStream {
  addState(sourceName: string, state: AircraftState): void;
  removeSource(sourceName: string): void;
  /** Null while no connected simulator has reported a flight. */
  getCurrentSample(): SimSample | null;
  stop(): void;
}

/** MSFS reports a stationary aircraft near 0°N 0°E in its menus. */
function isMenuPosition({ lat, lon, gsKt }: AircraftState): boolean {
  return Math.max(Math.abs(lat), Math.abs(lon)) < MENU_RADIUS_DEG && gsKt < MENU_MAX_SPEED_KT;
}

/** Merges the simulators' reports into the samples of one flight, which continue through a pause. */
export function createSampleStream(
  clock: Clock,
  onSample: (sample: SimSample) => void,
): SampleStream {
  let latest: { sourceName: string; state: AircraftState; receivedAtMs: number } | null = null;

  const getCurrentSample = (): SimSample | null => latest && { ...latest.state, ts: clock.now() };

  function emitSample(): void {
    const sample = getCurrentSample();
    if (sample) onSample(sample);
  }
  const repeatTimer = setInterval(emitSample, REPEAT_INTERVAL_MS);

  return {
    addState(sourceName, state) {
      if (!aircraftStateSchema.safeParse(state).success || isMenuPosition(state)) return;

      const nowMs = clock.now().getTime();
      const isOtherSourceActive =
        latest !== null &&
        latest.sourceName !== sourceName &&
        nowMs - latest.receivedAtMs < SOURCE_TIMEOUT_MS;
      if (isOtherSourceActive) return;

      latest = { sourceName, state, receivedAtMs: nowMs };
      repeatTimer.refresh();
      emitSample();
    },
    removeSource(sourceName) {
      if (latest?.sourceName === sourceName) latest = null;
    },
    getCurrentSample,
    stop: () => clearInterval(repeatTimer),
  };
}
