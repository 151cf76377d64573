import type { SqlQuery } from '@thirty-west/core/navdata';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { createLazyConnection } from './connection';

/**
 * Queries a read-only database that ships in the app. It is copied out of the bundle on the first
 * use after each launch, so neither an app update nor an interrupted copy can leave a stale file.
 */
export function createAssetDatabaseQuery(fileName: string, assetId: number): SqlQuery {
  const getConnection = createLazyConnection(async () => {
    await importDatabaseFromAssetAsync(fileName, { assetId, forceOverwrite: true });
    return openDatabaseAsync(fileName);
  });
  return async (sql, params) => (await getConnection()).getAllAsync(sql, params);
}
