import { utc } from '@date-fns/utc';
import { floorToHours } from '@thirty-west/server/weather/gfs/floorToHours';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

/** `continuous` has valid tracks at any hour; `daily` keeps the real windows, with their gaps. */
export type TrackSchedule = 'continuous' | 'daily';

interface DailyWindow {
  startHour: number;
  durationHours: number;
  /** How long before its start a day's set is published and replaces the previous one. */
  leadHours: number;
}

/** An upcoming or expired set exists only on the continuous schedule. */
export type SetTiming = DailyWindow | 'upcoming' | 'expired';

export interface Issue {
  issuedAt: Date;
  validFrom: Date;
  validTo: Date;
}

/** Continuous windows move only this often, so a track keeps its identity between refreshes. */
const ANCHOR_STEP_HOURS = 3;

function createIssue(issuedAt: Date, leadHours: number, durationHours: number): Issue {
  const validFrom = addHours(issuedAt, leadHours);
  return { issuedAt, validFrom, validTo: addHours(validFrom, durationHours) };
}

function findContinuousIssue(timing: SetTiming, now: Date): Issue {
  const anchor = floorToHours(now, ANCHOR_STEP_HOURS);
  if (timing === 'upcoming') return createIssue(anchor, 13, 7);
  if (timing === 'expired') return createIssue(addHours(anchor, -22), 12, 7);
  return createIssue(addHours(anchor, -14), 12, 14);
}

function findDailyIssue({ startHour, durationHours, leadHours }: DailyWindow, now: Date): Issue {
  const issueHour = startHour - leadHours;
  const issuedAt = addHours(floorToHours(addHours(now, -issueHour), 24), issueHour);
  return createIssue(issuedAt, leadHours, durationHours);
}

/** Pairs each of `sets` that is published at `now` with its current issue. */
export function listPublishedSets<TrackSet extends { timing: SetTiming }>(
  sets: TrackSet[],
  schedule: TrackSchedule,
  now: Date,
): (TrackSet & Issue)[] {
  return sets.flatMap((set) => {
    if (schedule === 'continuous') return [{ ...set, ...findContinuousIssue(set.timing, now) }];
    return typeof set.timing === 'string' ? [] : [{ ...set, ...findDailyIssue(set.timing, now) }];
  });
}

/** Upper-case UTC, as messages write times. */
export function formatMessageTime(time: Date, pattern: string): string {
  return format(time, pattern, { in: utc }).toUpperCase();
}
