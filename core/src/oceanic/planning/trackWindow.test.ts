import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { canChooseTrack, getTrackStatus, isInWindow, suggestDeparture } from './trackWindow.ts';

/** `hours` after midnight on the day of the window, which runs from 01:00 to 08:00. */
const createTime = (hours) =>
  new Date(Date.UTC(2027, 0, 1) + Math.round(hours * millisecondsInHour));
const WINDOW = { validFrom: createTime(1).toISOString(), validTo: createTime(8).toISOString() };

describe('getTrackStatus', () => {
  it.each([
    [0.99, 'UPCOMING'],
    [1, 'ACTIVE'],
    [8, 'ACTIVE'],
    [8.01, 'EXPIRED'],
  ])('at hour %d is %s', (hours, status) => {
    expect(getTrackStatus(WINDOW, createTime(hours))).toBe(status);
  });
});

describe('canChooseTrack', () => {
  it.each([
    ['allows an upcoming track whose window holds the crossing', -2, 2, true],
    ['refuses an upcoming track that opens after the crossing', -4, 0, false],
    ['allows an active track that ends before the crossing', 7, 11, true],
    ['refuses an expired track even if its window holds the crossing', 9, 5, false],
  ])('%s', (_, nowHours, crossingHours, expected) => {
    expect(canChooseTrack(WINDOW, createTime(crossingHours), createTime(nowHours))).toBe(expected);
  });
});

describe('suggestDeparture', () => {
  const suggestFromHours = (departHours, enrouteHours, nowHours) =>
    suggestDeparture(
      WINDOW,
      { departAt: createTime(departHours), crossingAt: createTime(departHours + enrouteHours) },
      createTime(nowHours),
    );

  it('delays a flight that crosses too early', () => {
    expect(suggestFromHours(-6, 3.5, -6)).toEqual(createTime(-2));
  });

  it('advances a flight that crosses too late', () => {
    expect(suggestFromHours(6, 3.5, 0)).toEqual(createTime(4));
  });

  it('returns null when an immediate departure crosses too late', () => {
    expect(suggestFromHours(5, 3.5, 5)).toBeNull();
  });

  it('always suggests a future time that crosses inside the window', () => {
    const hours = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(hours(-24, 24), hours(1, 9), hours(-24, -2), (depart, enroute, now) => {
        const departAt = suggestFromHours(depart, enroute, now);
        expect(departAt >= createTime(now)).toBe(true);
        expect(
          isInWindow(WINDOW, new Date(departAt.getTime() + enroute * millisecondsInHour)),
        ).toBe(true);
      }),
    );
  });
});
