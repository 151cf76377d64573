import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { OpenAssetDatabase } from '@/shared/storage';

/** Stands in for the phone's file copy, which takes many seconds in a private browser window. */
export const openAssetDatabaseInMemory: OpenAssetDatabase = async ({ assetId }) => {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
};
