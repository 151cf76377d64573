import { createNavDatabase, type SqlQuery } from '@thirty-west/core/navdata';
import type { NavServices } from '@thirty-west/core/plan';
import { createRouteFinder, type SearchThread } from '@thirty-west/core/route';

import { createLazyConnection, type OpenAssetDatabase } from '@/shared/storage';

import airportsAssetId from '../../../../assets/navdata/airports.db';
import airwaysAssetId from '../../../../assets/navdata/airways.db';

/** The bundled navigation data, and a route finder that searches it on `searchThread`. */
export function createNavServices(
  openAssetDatabase: OpenAssetDatabase,
  searchThread: SearchThread,
): NavServices {
  function createQuery(fileName: string, assetId: number): SqlQuery {
    const getConnection = createLazyConnection(() => openAssetDatabase({ fileName, assetId }));
    return async (sql, params) => (await getConnection()).getAllAsync(sql, params);
  }

  const navDatabase = createNavDatabase({
    airports: createQuery('airports.db', airportsAssetId),
    airways: createQuery('airways.db', airwaysAssetId),
  });
  return { navDatabase, routeFinder: createRouteFinder({ navDatabase, searchThread }) };
}
