import { systemClock } from '@thirty-west/core/time';

import { createTemporaryDatabase } from '../../dev/backend/databases.ts';
import { startBackend, type Backend, type BackendOptions } from '../../dev/backend/startBackend.ts';

/** The real server on stand-in feeds and a database of its own, which `stop` also drops. */
export async function startTestBackend(options: Partial<BackendOptions> = {}): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const backend = await startBackend({ clock: systemClock, ...options, databaseUrl: database.url });
  return { ...backend, stop: () => backend.stop().finally(database.drop) };
}
