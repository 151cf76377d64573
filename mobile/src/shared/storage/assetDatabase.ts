import { Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a read-only database that ships in the app. */
export type OpenAssetDatabase = (asset: {
  fileName: string;
  assetId: number;
}) => Promise<SQLiteDatabase>;

/**
 * Copies on every launch, so neither an app update nor an interrupted copy leaves a stale file.
 * The copy is in the cache directory, which backups skip: Android backs up no app above 25 MB.
 */
export const copyAndOpenAssetDatabase: OpenAssetDatabase = async ({ fileName, assetId }) => {
  // With a file:// URI in place of a path, iOS fails to overwrite the earlier copy.
  const directoryPath = Paths.cache.uri.replace('file://', '');
  await importDatabaseFromAssetAsync(fileName, { assetId, forceOverwrite: true }, directoryPath);
  return openDatabaseAsync(fileName, {}, directoryPath);
};
