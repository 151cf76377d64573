import type { RouteProgress } from '@thirty-west/core/simulator';
import { formatAge, formatDuration, formatUtcTime } from '@thirty-west/core/time';
import { formatDistance, type Units } from '@thirty-west/core/units';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

/** "05:08Z", or a dash while parked or without a plan. */
export function formatEta(progress: RouteProgress | null, receivedAt: Date): string {
  if (!progress || progress.remainingMin === null) return '—';
  return formatUtcTime(addMinutes(receivedAt, progress.remainingMin));
}

/** "Next STU 42 nm · 35 min to go" */
export function formatProgress(progress: RouteProgress | null, units: Units): string {
  if (!progress) return 'Open a plan on the map for an ETA';
  const { nextWaypoint, nextWaypointDistanceNm, remainingDistanceNm, remainingMin } = progress;
  const remaining =
    remainingMin === null
      ? formatDistance(remainingDistanceNm, units)
      : formatDuration(remainingMin);
  return `Next ${nextWaypoint.ident} ${formatDistance(nextWaypointDistanceNm, units)} · ${remaining} to go`;
}

/** "12 s ago", then "4 min ago" */
export function formatSampleAge(receivedAt: Date, now: Date): string {
  const ageS = Math.max(0, differenceInSeconds(now, receivedAt));
  return ageS < secondsInMinute ? `${ageS} s ago` : formatAge(receivedAt, now);
}
