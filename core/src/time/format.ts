import { utc } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { MINUTES_PER_HOUR } from '../units/index.ts';

type DateInput = Date | string;

const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "23:10Z" */
export function formatUtcTime(date: DateInput): string {
  return format(date, "HH:mm'Z'", { in: utc });
}

/** "Today", "5 Jan", or "5 Jan 2026" outside the year of `now`. Days are UTC days. */
export function formatUtcDay(date: DateInput, now: Date): string {
  const pattern = isSameYear(date, now, { in: utc }) ? 'd MMM' : 'd MMM yyyy';
  const dayOffset = differenceInCalendarDays(date, now, { in: utc });
  return RELATIVE_DAY_NAMES[dayOffset] ?? format(date, pattern, { in: utc });
}

/** "Today 23:10Z" */
export function formatUtcDayAndTime(date: DateInput, now: Date): string {
  return `${formatUtcDay(date, now)} ${formatUtcTime(date)}`;
}

/** "0:42" or "5:08" */
export function formatHoursAndMinutes(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const minutes = String(roundedMin % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(roundedMin / MINUTES_PER_HOUR)}:${minutes}`;
}

/** "42 min" or "5 h 08 min" */
export function formatDuration(durationMin: number): string {
  const [hours, minutes] = formatHoursAndMinutes(durationMin).split(':');
  return hours === '0' ? `${Number(minutes)} min` : `${hours} h ${minutes} min`;
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago" */
export function formatAge(date: DateInput, now: Date): string {
  const ageMin = differenceInMinutes(now, date);
  if (ageMin < 1) return 'just now';
  if (ageMin < MINUTES_PER_HOUR) return `${ageMin} min ago`;
  if (ageMin < 2 * MINUTES_PER_DAY) return `${Math.floor(ageMin / MINUTES_PER_HOUR)} h ago`;
  return `${Math.floor(ageMin / MINUTES_PER_DAY)} days ago`;
}
