import { millisecondsInMinute } from 'date-fns/constants';

import type { Database } from '../../database/database.ts';
import type { SubjectContext } from '../../subject.ts';
import type { RefreshJob } from '../../upstream/refresher.ts';
import { faaCharts, faaCycles } from '../schema.ts';
import { getFaaCycle } from './cycle.ts';
import type { FaaFeed } from './faaFeed.ts';
import { createFaaIndex, type FaaIndex } from './faaIndex.ts';
import type { FaaMetafile } from './parseMetafile.ts';

export interface FaaIndexStore extends RefreshJob {
  /** The previous cycle stays in place until the current one has been read. */
  getIndex(): FaaIndex | null;
}

interface FetchedMetafile extends FaaMetafile {
  fetchedAt: Date;
}

/** How often the clock is compared with the indexed cycle, which takes no request. */
const CYCLE_CHECK_INTERVAL_MS = 10 * millisecondsInMinute;
const INSERT_BATCH_SIZE = 1_000;

function replaceStoredIndex(db: Database, metafile: FetchedMetafile): Promise<void> {
  const { cycle, charts, fetchedAt } = metafile;
  const rows = charts.map((chart, seq) => ({ ...chart, cycle, seq }));
  return db.transaction(async (transaction) => {
    await transaction.delete(faaCycles);
    await transaction.insert(faaCycles).values({ cycle, fetchedAt });
    for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
      await transaction.insert(faaCharts).values(rows.slice(start, start + INSERT_BATCH_SIZE));
    }
  });
}

export function createFaaIndexStore(feed: FaaFeed, { db, clock }: SubjectContext): FaaIndexStore {
  let index: FaaIndex | null = null;
  let unstoredMetafile: FetchedMetafile | null = null;

  return {
    name: 'faa-charts',
    intervalMs: CYCLE_CHECK_INTERVAL_MS,
    getIndex: () => index,

    async restore() {
      const [stored] = await db.select().from(faaCycles);
      if (!stored) return null;
      const charts = await db.select().from(faaCharts).orderBy(faaCharts.seq);
      index = createFaaIndex({ cycle: stored.cycle, charts });
      return stored.fetchedAt;
    },

    async refresh() {
      const cycle = getFaaCycle(clock.now());
      if (index?.cycle === cycle) return;
      unstoredMetafile = { ...(await feed.fetchMetafile(cycle)), fetchedAt: clock.now() };
      index = createFaaIndex(unstoredMetafile);
    },

    async persist() {
      if (unstoredMetafile) await replaceStoredIndex(db, unstoredMetafile);
      unstoredMetafile = null;
    },
  };
}
