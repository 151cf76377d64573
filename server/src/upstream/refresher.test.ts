import { systemClock } from '@thirty-west/core/time';
import { millisecondsInMinute } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createLogger } from '../logger.ts';
import { createRefresher } from './refresher.ts';

function createTestRefresher() {
  const job = {
    name: 'test',
    intervalMs: 10 * millisecondsInMinute,
    restore: vi.fn(async () => null),
    refresh: vi.fn(async () => {}),
    persist: vi.fn(async () => {}),
  };
  return { job, refresher: createRefresher(job, systemClock, createLogger('silent')) };
}

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

describe('createRefresher', () => {
  it('refreshes once in each interval', async () => {
    const { job, refresher } = createTestRefresher();
    await refresher.refresh();
    await vi.advanceTimersByTimeAsync(25 * millisecondsInMinute);
    expect(job.refresh).toHaveBeenCalledTimes(3);
  });

  it('doubles the retry delay up to 30 minutes', async () => {
    const { job, refresher } = createTestRefresher();
    const attemptMinutes = [];
    job.refresh.mockImplementation(async () => {
      attemptMinutes.push(Date.now() / millisecondsInMinute);
      throw new Error('refused');
    });
    await refresher.refresh();
    await vi.advanceTimersByTimeAsync(100 * millisecondsInMinute);
    expect(attemptMinutes).toEqual([0, 0.5, 1.5, 3.5, 7.5, 15.5, 31.5, 61.5, 91.5]);
  });

  it('clears the failure count after a success', async () => {
    const { job, refresher } = createTestRefresher();
    job.refresh.mockRejectedValueOnce(new Error('refused'));
    await refresher.refresh();
    expect(refresher.getStatus()).toMatchObject({ updatedAt: null, failureCount: 1 });
    await vi.advanceTimersByTimeAsync(millisecondsInMinute);
    expect(refresher.getStatus()).toMatchObject({ updatedAt: new Date(30_000), failureCount: 0 });
  });

  it('joins a refresh in progress', async () => {
    const { job, refresher } = createTestRefresher();
    await Promise.all([refresher.refresh(), refresher.refresh()]);
    expect(job.refresh).toHaveBeenCalledTimes(1);
  });

  it('does not count a failed write against the feed', async () => {
    const { job, refresher } = createTestRefresher();
    job.persist.mockRejectedValue(new Error('connection refused'));
    await refresher.refresh();
    expect(refresher.getStatus().failureCount).toBe(0);
  });

  it('schedules nothing when stopped during a refresh', async () => {
    const { refresher } = createTestRefresher();
    void refresher.refresh();
    await refresher.stop();
    expect(vi.getTimerCount()).toBe(0);
  });
});
