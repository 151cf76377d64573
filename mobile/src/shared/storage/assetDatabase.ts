import { importDatabaseFromAssetAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a read-only database that ships in the app. */
export type OpenAssetDatabase = (asset: {
  fileName: string;
  assetId: number;
}) => Promise<SQLiteDatabase>;

/** Copies on every launch, so neither an app update nor an interrupted copy leaves a stale file. */
export const copyAndOpenAssetDatabase: OpenAssetDatabase = async ({ fileName, assetId }) => {
  await importDatabaseFromAssetAsync(fileName, { assetId, forceOverwrite: true });
  return openDatabaseAsync(fileName);
};
