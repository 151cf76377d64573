import { utc } from '@date-fns/utc';
import { MINUTES_PER_HOUR } from '@thirty-west/core/units';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

/** Neither tracks nor the wind forecast reach past the day after tomorrow. */
const DAY_OFFSETS = [0, 1, 2];

/** Reads "23:10", "2310Z" or "9.05" to minutes after midnight. */
export const timeOfDaySchema = z
  .string()
  .trim()
  .regex(/^([01]?\d|2[0-3])[:.,h ]?[0-5]\d\s*(z|utc)?$/i, 'Enter a time such as 2310')
  .transform((text) => {
    const digits = text.replace(/\D/g, '');
    return Number(digits.slice(0, -2)) * MINUTES_PER_HOUR + Number(digits.slice(-2));
  });

export function getUtcDayStartMs(date: Date): number {
  return startOfDay(date, { in: utc }).getTime();
}

/** The starts of the UTC days on offer, ascending: the next three, and the day of `departAt`. */
export function listDepartureDaysMs(now: Date, departAt: Date): number[] {
  const dates = [departAt, ...DAY_OFFSETS.map((offset) => addDays(now, offset, { in: utc }))];
  return [...new Set(dates.map(getUtcDayStartMs))].sort((left, right) => left - right);
}
