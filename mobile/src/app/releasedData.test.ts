import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';

import { listStoredCharts } from '@/entities/chart/model/chartRepository';
import { listPlans } from '@/entities/plan/model/planRepository';
import { settingsDocument } from '@/entities/settings';
import {
  pastedTracksDocument,
  trackCorrectionsDocument,
} from '@/entities/tracks/model/trackDocuments';
import { createUserDatabase } from '@/shared/storage';
import { readDocument } from '@/shared/storage/storedDocument';

import { createMemoryDatabase } from '../../../test/support/memoryDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/userDatabase');

describe.each(readdirSync(FIXTURE_DIRECTORY))('the released format %s', (fileName) => {
  /** Reads one row's JSON as it was stored, before the app opens and migrates the file. */
  async function openFixture(rowSql: string) {
    const file = createMemoryDatabase();
    await file.execAsync(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8'));
    const storedValue = JSON.parse((await file.getFirstAsync(rowSql)).json);
    openDatabaseAsync.mockResolvedValue(file);
    return { database: createUserDatabase(), storedValue };
  }

  it('opens with its plan whole', async () => {
    const { database, storedValue } = await openFixture('SELECT json FROM plans');
    expect(await listPlans(database, 0)).toMatchObject([{ plan: storedValue }]);
  });

  it('opens with its chart whole', async () => {
    const { database, storedValue } = await openFixture('SELECT json FROM charts');
    expect(await listStoredCharts({ userDatabase: database }, 'EGLL')).toMatchObject([storedValue]);
  });

  it.each([settingsDocument, pastedTracksDocument, trackCorrectionsDocument])(
    'opens with $key whole',
    async (document) => {
      const { database, storedValue } = await openFixture(
        `SELECT json FROM documents WHERE key = '${document.key}'`,
      );
      expect(await readDocument(database, document)).toMatchObject(storedValue);
    },
  );
});
