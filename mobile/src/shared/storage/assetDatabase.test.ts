import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { copyAndOpenAssetDatabase } from './assetDatabase';

jest.mock('expo-file-system', () => ({ Paths: { cache: { uri: 'file:///app/cache/' } } }));
jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const asset = { fileName: 'airports.db', assetId: 12 };

beforeEach(() => jest.resetAllMocks());

describe('copyAndOpenAssetDatabase', () => {
  it('overwrites the copy from an earlier launch', async () => {
    await copyAndOpenAssetDatabase(asset);
    expect(importDatabaseFromAssetAsync).toHaveBeenCalledWith(
      'airports.db',
      { assetId: 12, forceOverwrite: true },
      '/app/cache/',
    );
  });

  it('opens the copy by its path in the cache directory', async () => {
    await copyAndOpenAssetDatabase(asset);
    expect(openDatabaseAsync).toHaveBeenCalledWith('airports.db', {}, '/app/cache/');
  });

  it('does not open a file whose copy failed', async () => {
    importDatabaseFromAssetAsync.mockRejectedValue(new Error('No space left'));
    await expect(copyAndOpenAssetDatabase(asset)).rejects.toThrow('No space left');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});
