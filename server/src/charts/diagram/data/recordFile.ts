/**
 * A record file is Brotli-compressed text with one `KEY<tab>JSON` line for each record, so that a
 * request parses only the airport that it draws.
 */
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress } from 'node:zlib';

export const DIAGRAM_DATA_DIRECTORY = join(import.meta.dirname, '../../../../data');

const METADATA_KEY = 'metadata';

export type RecordFileName = 'airports' | 'layouts';

export interface RecordFileMetadata {
  notice: string;
  /** The age of the source, as printed on a diagram. */
  date: string;
}

export interface RecordFile<Value> {
  metadata: RecordFileMetadata;
  listKeys(): string[];
  findRecord(key: string): Value | null;
}

function getFilePath(name: RecordFileName): string {
  return join(DIAGRAM_DATA_DIRECTORY, `${name}.tsv.br`);
}

export async function writeRecordFile(
  name: RecordFileName,
  metadata: RecordFileMetadata,
  entries: [key: string, record: object][],
): Promise<void> {
  const lines = [[METADATA_KEY, metadata], ...entries].map(
    ([key, record]) => `${key}\t${JSON.stringify(record)}`,
  );
  await writeFile(getFilePath(name), await promisify(brotliCompress)(lines.join('\n')));
}

export async function readRecordFile<Value>(name: RecordFileName): Promise<RecordFile<Value>> {
  const content = await promisify(brotliDecompress)(await readFile(getFilePath(name)));
  const lines = content.toString().split('\n');
  const jsonByKey = new Map(lines.map((line) => line.split('\t') as [string, string]));
  return {
    metadata: JSON.parse(jsonByKey.get(METADATA_KEY) ?? ''),
    listKeys: () => [...jsonByKey.keys()].filter((key) => key !== METADATA_KEY),
    findRecord: (key) => JSON.parse(jsonByKey.get(key) ?? 'null'),
  };
}
