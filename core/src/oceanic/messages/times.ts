import { utc } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import type { ValidityWindow } from '../track.ts';

const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
/** Far above any real window. A longer one comes from a mistyped date. */
const MAX_WINDOW_MS = 31 * millisecondsInDay;

/** "MAR" gives "03". An unknown name gives "00", which no date accepts. */
export function convertMonthName(name: string): string {
  return String(MONTH_NAMES.indexOf(name) + 1).padStart(2, '0');
}

/** Parses UTC timestamps of the form YYYYMMDDHHMM and drops those that are not real dates. */
function parseTimestampsMs(timestamps: string[]): number[] {
  return timestamps
    .map((digits) => parseISO(`${digits.slice(0, 8)}T${digits.slice(8)}Z`).getTime())
    .filter((timeMs) => !Number.isNaN(timeMs));
}

export function createWindow(fromMs?: number, toMs?: number): ValidityWindow | undefined {
  if (fromMs === undefined || toMs === undefined) return undefined;
  const isPlausible = toMs > fromMs && toMs - fromMs <= MAX_WINDOW_MS;
  if (!isPlausible) return undefined;
  return { validFrom: new Date(fromMs).toISOString(), validTo: new Date(toMs).toISOString() };
}

/** `from` and `to` have the form YYMMDDHHMM. */
export function resolveDatedWindow(from: string, to: string): ValidityWindow | undefined {
  const [fromMs, toMs] = parseTimestampsMs([`20${from}`, `20${to}`]);
  return createWindow(fromMs, toMs);
}

/** `from` and `to` have the form MMDDHHMM. The start is the one nearest to `now`. */
export function resolveYearlessWindow(
  from: string,
  to: string,
  now: Date,
): ValidityWindow | undefined {
  const years = [-1, 0, 1, 2].map((offset) => now.getUTCFullYear() + offset);
  const listCandidatesMs = (digits: string): number[] =>
    parseTimestampsMs(years.map((year) => `${year}${digits}`));
  const [fromMs] = listCandidatesMs(from).sort(
    (left, right) => Math.abs(left - now.getTime()) - Math.abs(right - now.getTime()),
  );
  const toMs = listCandidatesMs(to).find((timeMs) => fromMs !== undefined && timeMs > fromMs);
  return createWindow(fromMs, toMs);
}

/** Resolves DDHHMM to the latest real date with that day that is not after `now`. */
export function resolveIssueTimeMs(dayAndTime: string, now: Date): number | undefined {
  const timestamps = [0, 1, 2].map(
    (monthCount) => format(subMonths(now, monthCount, { in: utc }), 'yyyyMM') + dayAndTime,
  );
  return parseTimestampsMs(timestamps).find((timeMs) => timeMs <= now.getTime());
}
