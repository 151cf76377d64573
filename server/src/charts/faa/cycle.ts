import { millisecondsInDay } from 'date-fns/constants';

const CYCLE_MS = 28 * millisecondsInDay;
/** The start of cycle 2609. */
const REFERENCE_START_MS = Date.parse('2026-09-03T09:01Z');

/** "YYNN": the NNth 28-day cycle that starts in year YY. */
export function getFaaCycle(time: Date): string {
  const elapsedCycleCount = Math.floor((time.getTime() - REFERENCE_START_MS) / CYCLE_MS);
  const startMs = REFERENCE_START_MS + elapsedCycleCount * CYCLE_MS;
  const year = new Date(startMs).getUTCFullYear();
  const ordinal = Math.floor((startMs - Date.UTC(year)) / CYCLE_MS) + 1;
  return String(year).slice(2) + String(ordinal).padStart(2, '0');
}
