import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { systemDocumentFiles } from '@/shared/device/systemDocumentFiles';
import { createUserDatabase } from '@/shared/storage/userDatabase';

import { createMemoryDatabase } from '../../../../../test/support/memoryDatabase';
import { listChartUsage, listStoredCharts, removeCharts, storeChart } from './chartRepository';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const edition = {
  airportIcao: 'AAAA',
  id: 'diagram',
  type: 'DIAGRAM',
  title: 'Airport diagram',
  url: '/charts/AAAA/diagram.pdf',
  edition: '1',
  source: 'Test',
};
let storage;

const storeText = (text, changes = {}) =>
  storeChart(storage, { ...edition, ...changes }, Uint8Array.from(Buffer.from(text)));
const countFiles = () => new Directory(Paths.document, 'charts').list().length;

async function readStoredText() {
  const [{ fileUri }] = await listStoredCharts(storage, 'AAAA');
  return atob(await systemDocumentFiles.readBase64(fileUri));
}

beforeEach(async () => {
  openDatabaseAsync.mockResolvedValue(createMemoryDatabase());
  storage = { userDatabase: createUserDatabase(), documentFiles: systemDocumentFiles };
  await storeText('first');
});

afterEach(async () => {
  jest.restoreAllMocks();
  await removeCharts(storage, {});
});

describe('the chart repository', () => {
  it('replaces the file of an earlier edition', async () => {
    await storeText('second', { edition: '2' });
    expect([await readStoredText(), countFiles()]).toEqual(['second', 1]);
  });

  it.each([
    ['documentFiles', 'writeBytes'],
    ['userDatabase', 'execute'],
  ])('keeps only the earlier edition when %s.%s fails', async (service, method) => {
    jest.spyOn(storage[service], method).mockRejectedValueOnce(new Error('No space left'));
    await expect(storeText('second', { edition: '2' })).rejects.toThrow('No space left');
    expect([await readStoredText(), countFiles()]).toEqual(['first', 1]);
  });

  it('finds a file after the documents directory has moved', async () => {
    const movedDirectory = new Directory(Paths.cache, 'moved-documents');
    movedDirectory.create();
    await new Directory(Paths.document, 'charts').move(movedDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
    expect(await readStoredText()).toBe('first');
  });

  it("adds up each airport's charts", async () => {
    await storeText('ils', { id: 'ils' });
    expect(await listChartUsage(storage)).toEqual([
      { airportIcao: 'AAAA', chartCount: 2, sizeBytes: 8 },
    ]);
  });

  it("removes one airport's chart and keeps another's with the same id", async () => {
    await storeText('other', { airportIcao: 'BBBB' });
    await removeCharts(storage, { airportIcao: 'BBBB', id: 'diagram' });
    expect([await readStoredText(), countFiles()]).toEqual(['first', 1]);
  });
});
