import { createNavDatabase } from '@thirty-west/core/navdata';
import type { NavServices } from '@thirty-west/core/plan';
import { createRouteFinder, type SearchThread } from '@thirty-west/core/route';

import { createAssetDatabaseQuery } from '@/shared/storage';

import airportsAssetId from '../../../../assets/navdata/airports.db';
import airwaysAssetId from '../../../../assets/navdata/airways.db';

/** The bundled navigation data, and a route finder that searches it on `searchThread`. */
export function createNavServices(searchThread: SearchThread): NavServices {
  const navDatabase = createNavDatabase({
    airports: createAssetDatabaseQuery('airports.db', airportsAssetId),
    airways: createAssetDatabaseQuery('airways.db', airwaysAssetId),
  });
  return { navDatabase, routeFinder: createRouteFinder({ navDatabase, searchThread }) };
}
