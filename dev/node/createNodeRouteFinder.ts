import { setImmediate } from 'node:timers/promises';

import type { NavDatabase } from '@thirty-west/core/navdata';
import { createRouteFinder, type RouteFinder } from '@thirty-west/core/route';

import { createLocalSearchThread } from '../search/createLocalSearchThread.ts';

/** The app's route finder with its search kernel in this process. */
export function createNodeRouteFinder(navDatabase: NavDatabase): RouteFinder {
  return createRouteFinder({ navDatabase, searchThread: createLocalSearchThread(setImmediate) });
}
