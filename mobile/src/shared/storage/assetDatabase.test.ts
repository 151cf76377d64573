import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { copyAndOpenAssetDatabase } from './assetDatabase';

jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

const asset = { fileName: 'airports.db', assetId: 12 };

beforeEach(() => jest.resetAllMocks());

describe('copyAndOpenAssetDatabase', () => {
  it('overwrites the copy from an earlier launch', async () => {
    await copyAndOpenAssetDatabase(asset);
    expect(importDatabaseFromAssetAsync).toHaveBeenCalledWith('airports.db', {
      assetId: 12,
      forceOverwrite: true,
    });
  });

  it('does not open a file whose copy failed', async () => {
    importDatabaseFromAssetAsync.mockRejectedValue(new Error('No space left'));
    await expect(copyAndOpenAssetDatabase(asset)).rejects.toThrow('No space left');
    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });
});
