import { openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';

import { createMemoryDatabase } from '../../../../test/support/memoryDatabase';
import { readDocument, writeDocument } from './storedDocument';
import { createUserDatabase } from './userDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const countDocument = { key: 'count', schema: z.number(), defaultValue: 7 };
let file;

beforeEach(() => {
  file = createMemoryDatabase();
  openDatabaseAsync.mockResolvedValue(file);
});

describe('the user database', () => {
  it('keeps its data when it is opened again', async () => {
    await writeDocument(createUserDatabase(), countDocument, 0);
    expect(await readDocument(createUserDatabase(), countDocument)).toBe(0);
  });

  it('reads the default for a document that breaks its schema', async () => {
    const database = createUserDatabase();
    await database.execute('INSERT INTO documents VALUES (?, ?)', ['count', '"three"']);
    expect(await readDocument(database, countDocument)).toBe(7);
  });

  it('refuses a file from a newer version of the app', async () => {
    await file.execAsync('PRAGMA user_version = 99');
    await expect(readDocument(createUserDatabase(), countDocument)).rejects.toThrow(
      'format version is 99',
    );
  });

  it('rolls back a migration that fails part-way', async () => {
    await file.execAsync('CREATE TABLE documents (conflict)');
    await expect(readDocument(createUserDatabase(), countDocument)).rejects.toThrow(
      'already exists',
    );
    expect(await file.getAllAsync('SELECT name FROM sqlite_master')).toEqual([
      { name: 'documents' },
    ]);
  });

  it('tries again after a failure to open', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('I/O error'));
    const database = createUserDatabase();
    await expect(readDocument(database, countDocument)).rejects.toThrow('I/O error');
    expect(await readDocument(database, countDocument)).toBe(7);
  });
});
