import { millisecondsInHour } from 'date-fns/constants';

/** The latest multiple of `stepHours` in UTC that is not after `time`. */
export function floorToHours(time: Date, stepHours: number): Date {
  const stepMs = stepHours * millisecondsInHour;
  return new Date(Math.floor(time.getTime() / stepMs) * stepMs);
}
