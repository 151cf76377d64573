import { millisecondsInMinute } from 'date-fns/constants';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

import type { ValidityWindow } from '../track.ts';

/** Keeps a suggested crossing inside the window although the wind differs at the new time. */
const WINDOW_MARGIN_MS = 30 * millisecondsInMinute;
const DEPARTURE_STEP_MS = 5 * millisecondsInMinute;

export type TrackStatus = 'UPCOMING' | 'ACTIVE' | 'EXPIRED';

export interface CrossingSchedule {
  departAt: Date;
  /** At 30°W in the North Atlantic, at the entry point in the Pacific. */
  crossingAt: Date;
}

export function getTrackStatus({ validFrom, validTo }: ValidityWindow, time: Date): TrackStatus {
  if (isBefore(time, validFrom)) return 'UPCOMING';
  return isAfter(time, validTo) ? 'EXPIRED' : 'ACTIVE';
}

export function isInWindow(window: ValidityWindow, time: Date): boolean {
  return getTrackStatus(window, time) === 'ACTIVE';
}

/** A track can be chosen while its window holds `now` or the crossing, and never once expired. */
export function canChooseTrack(window: ValidityWindow, crossingAt: Date, now: Date): boolean {
  const status = getTrackStatus(window, now);
  return status === 'ACTIVE' || (status === 'UPCOMING' && isInWindow(window, crossingAt));
}

/**
 * The departure time nearest to the planned one that puts the crossing inside `window`, or null
 * when even a departure at `now` crosses too late.
 */
export function suggestDeparture(
  window: ValidityWindow,
  { departAt, crossingAt }: CrossingSchedule,
  now: Date,
): Date | null {
  const enrouteMs = crossingAt.getTime() - departAt.getTime();
  const earliestMs = Date.parse(window.validFrom) - enrouteMs;
  const latestMs = Date.parse(window.validTo) - enrouteMs;
  const marginMs = Math.min(WINDOW_MARGIN_MS, (latestMs - earliestMs) / 2);

  const nearestMs = Math.min(
    Math.max(departAt.getTime(), earliestMs + marginMs),
    latestMs - marginMs,
  );
  const suggestedMs =
    Math.ceil(Math.max(nearestMs, now.getTime()) / DEPARTURE_STEP_MS) * DEPARTURE_STEP_MS;
  return suggestedMs <= latestMs ? new Date(suggestedMs) : null;
}
