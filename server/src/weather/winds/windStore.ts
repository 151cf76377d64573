import { WIND_STEP_HOURS } from '@thirty-west/core/wind';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';

import type { SubjectContext } from '../../subject.ts';
import type { RefreshJob } from '../../upstream/refresher.ts';
import { floorToHours } from '../gfs/floorToHours.ts';
import type { GfsFeed } from '../gfs/gfsFeed.ts';
import { windFrames } from './schema.ts';
import { fetchWindFrame, type WindFrame } from './windFrame.ts';

export interface WindStore extends RefreshJob {
  /** In order of time. */
  getFrames(): WindFrame[];
}

type FrameRow = typeof windFrames.$inferSelect;

const REFRESH_INTERVAL_MS = 15 * millisecondsInMinute;
const FORECAST_HOURS = 36;
/** Past frames are kept so that a flight under way can still update its winds. */
const RETENTION_HOURS = 18;

export function createWindStore(feed: GfsFeed, { db, clock }: SubjectContext): WindStore {
  let frames: FrameRow[] = [];
  let storedFrames = new WeakSet<FrameRow>();

  function addFrame(frame: WindFrame): void {
    const now = clock.now();
    const keptFrames = frames
      .filter(({ validAt }) => validAt.getTime() !== frame.validAt.getTime())
      .filter(({ validAt }) => validAt >= subHours(now, RETENTION_HOURS));
    frames = [...keptFrames, { ...frame, fetchedAt: now }].sort(
      (left, right) => left.validAt.getTime() - right.validAt.getTime(),
    );
  }

  function hasFrame(issuedAt: Date, validAt: Date): boolean {
    return frames.some(
      (frame) => frame.validAt.getTime() === validAt.getTime() && frame.issuedAt >= issuedAt,
    );
  }

  return {
    name: 'winds',
    intervalMs: REFRESH_INTERVAL_MS,
    getFrames: () => frames,

    async restore() {
      frames = await db.select().from(windFrames).orderBy(windFrames.validAt);
      storedFrames = new WeakSet(frames);
      return frames.length > 0 ? max(frames.map(({ fetchedAt }) => fetchedAt)) : null;
    },

    /** Replaces one frame at a time, so a refresh that fails resumes where it stopped. */
    async refresh() {
      const currentStep = floorToHours(clock.now(), WIND_STEP_HOURS);
      const lastValidAt = addHours(currentStep, WIND_STEP_HOURS + FORECAST_HOURS);
      // A run is published hour by hour: one that has the last hour has them all.
      const { issuedAt } = await feed.openNewestFile(lastValidAt, clock.now());

      let validAt = max([issuedAt, subHours(currentStep, WIND_STEP_HOURS)]);
      for (; validAt <= lastValidAt; validAt = addHours(validAt, WIND_STEP_HOURS)) {
        if (hasFrame(issuedAt, validAt)) continue;
        addFrame(await fetchWindFrame(await feed.openFile(issuedAt, validAt)));
      }
    },

    async persist() {
      for (const frame of frames) {
        if (storedFrames.has(frame)) continue;
        await db
          .insert(windFrames)
          .values(frame)
          .onConflictDoUpdate({ target: windFrames.validAt, set: frame });
        storedFrames.add(frame);
      }
      if (frames[0]) await db.delete(windFrames).where(lt(windFrames.validAt, frames[0].validAt));
    },
  };
}
