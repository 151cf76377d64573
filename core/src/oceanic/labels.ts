/** Text about tracks for the pilot. */
import { formatUtcDay, formatUtcTime } from '../time/index.ts';
import type { UnsuitableReason } from './planning/suitability.ts';
import { getTrackStatus, isInWindow } from './planning/trackWindow.ts';
import {
  formatTrackName,
  type PublishedTrack,
  type ResolvedTrack,
  type TrackDirection,
  type TrackSystem,
  type ValidityWindow,
} from './track.ts';

export const OCEAN_NAMES: Record<TrackSystem, string> = {
  NAT: 'North Atlantic',
  PACOTS: 'Pacific',
};
export const DIRECTION_NAMES: Record<TrackDirection, string> = {
  EAST: 'Eastbound',
  WEST: 'Westbound',
};

const LEVEL_STEP = 10;

/** "23:10Z" today, otherwise with the day: "Tomorrow 01:00Z". */
function formatDayAndTime(time: Date | string, now: Date): string {
  const day = formatUtcDay(time, now);
  return day === formatUtcDay(now, now) ? formatUtcTime(time) : `${day} ${formatUtcTime(time)}`;
}

/** "23:10Z", "tomorrow 07:00Z" or "9 Jan 07:00Z", for use inside a sentence. */
export function formatDepartureTime(time: Date | string, now: Date): string {
  return formatDayAndTime(time, now).replace(/^[A-Z]/, (initial) => initial.toLowerCase());
}

/** "01:00–08:00Z", or "Tomorrow 01:00–08:00Z" for a window of another day that is not active. */
export function formatTrackWindow(window: ValidityWindow, now: Date): string {
  const start = isInWindow(window, now)
    ? formatUtcTime(window.validFrom)
    : formatDayAndTime(window.validFrom, now);
  return `${start.replace(/Z$/, '')}–${formatUtcTime(window.validTo)}`;
}

/** "FL340–380, 400". Only consecutive levels form a range, so a gap always shows. */
export function formatTrackLevels({ levels }: Pick<PublishedTrack, 'levels'>): string {
  if (levels.length === 0) return 'Any level';
  const rangeStarts = levels.filter((level) => !levels.includes(level - LEVEL_STEP));
  const rangeEnds = levels.filter((level) => !levels.includes(level + LEVEL_STEP));
  const ranges = rangeStarts.map((start, index) =>
    start === rangeEnds[index] ? start : `${start}–${rangeEnds[index]}`,
  );
  return `FL${ranges.join(', ')}`;
}

/** The place at which the window of `track` applies. */
export function formatCrossingPoint({
  system,
  fixes,
}: Pick<PublishedTrack, 'system' | 'fixes'>): string {
  return system === 'NAT' ? '30°W' : fixes[0]!;
}

export function describeUnsuitableTrack(track: ResolvedTrack, reason: UnsuitableReason): string {
  const name = formatTrackName(track);
  const descriptions: Record<UnsuitableReason, string> = {
    EXPIRED: `${name} expired at ${formatUtcTime(track.validTo)}.`,
    OTHER_OCEAN: `${name} crosses the ${OCEAN_NAMES[track.system]}, and this flight doesn’t.`,
    OPPOSITE_DIRECTION: `${name} is ${DIRECTION_NAMES[track.direction].toLowerCase()}, and this flight goes the other way.`,
    ABOVE_CEILING: `Every level of ${name} is above this aircraft’s ceiling.`,
    UNPLACED_FIX: `${name} can’t be flown until ${track.unplaced.join(' and ')} ${track.unplaced.length > 1 ? 'are' : 'is'} placed.`,
    LARGE_DETOUR: `${name} is too far out of this flight’s way.`,
  };
  return descriptions[reason];
}

/** Null when the window of `track` holds `crossingAt`. */
export function describeMissedWindow(track: PublishedTrack, crossingAt: Date): string | null {
  const name = formatTrackName(track);
  const crossing = `You reach ${formatCrossingPoint(track)} at ${formatUtcTime(crossingAt)}`;
  return {
    UPCOMING: `${crossing}, before ${name} opens at ${formatUtcTime(track.validFrom)}.`,
    ACTIVE: null,
    EXPIRED: `${crossing}, after ${name} ends at ${formatUtcTime(track.validTo)}.`,
  }[getTrackStatus(track, crossingAt)];
}
