import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import { createMemoryDatabase } from '../../../../test/support/memoryDatabase';
import { createAssetDatabaseQuery } from './assetDatabase';

jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: jest.fn(),
}));

it('replaces the copied file once for any number of concurrent queries', async () => {
  openDatabaseAsync.mockResolvedValue(createMemoryDatabase());
  const query = createAssetDatabaseQuery('airports.db', 12);

  const results = await Promise.all([1, 2].map((value) => query('SELECT ? AS value', [value])));

  expect(results).toEqual([[{ value: 1 }], [{ value: 2 }]]);
  expect(importDatabaseFromAssetAsync.mock.calls).toEqual([
    ['airports.db', { assetId: 12, forceOverwrite: true }],
  ]);
});
