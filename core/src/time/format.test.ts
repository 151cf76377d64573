import { describe, expect, it } from 'vitest';

import { formatAge, formatDuration, formatUtcDay, formatUtcTime } from './index.ts';

const NOW = new Date('2027-01-08T23:30:00Z');

describe('time formatting', () => {
  it('writes a time in UTC', () => {
    expect(formatUtcTime(NOW)).toBe('23:30Z');
  });

  it.each([
    ['2027-01-08T00:10:00Z', 'Today'],
    ['2027-01-09T00:10:00Z', 'Tomorrow'],
    ['2027-01-07T23:59:00Z', 'Yesterday'],
    ['2027-01-05T12:00:00Z', '5 Jan'],
    ['2026-12-31T23:00:00Z', '31 Dec 2026'],
  ])('names the UTC day of %s', (date, expectedText) => {
    expect(formatUtcDay(date, NOW)).toBe(expectedText);
  });

  it.each([
    [5.2, '5 min'],
    [59.6, '1 h 00 min'],
    [358, '5 h 58 min'],
  ])('writes a duration of %d minutes', (durationMin, expectedText) => {
    expect(formatDuration(durationMin)).toBe(expectedText);
  });

  it.each([
    ['2027-01-08T23:31:00Z', 'just now'],
    ['2027-01-08T23:26:00Z', '4 min ago'],
    ['2027-01-08T20:00:00Z', '3 h ago'],
    ['2027-01-05T20:00:00Z', '3 days ago'],
  ])('writes the age of %s', (date, expectedText) => {
    expect(formatAge(date, NOW)).toBe(expectedText);
  });
});
