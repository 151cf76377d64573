import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { positionSchema, type Position } from '@thirty-west/core/geo';

/** The whitespace-separated fields of one line. */
export type DatRow = string[];

const END_OF_DATA = '99';

export function readDatFile(sourceDirectory: string, name: 'apt' | 'awy' | 'fix' | 'nav'): string {
  return gunzipSync(readFileSync(join(sourceDirectory, `${name}.dat.gz`))).toString('latin1');
}

/** The rows between the version line and the end marker. Field layouts differ by version. */
export function* iterateDatRows(text: string, expectedVersion: number): Generator<DatRow> {
  const header = /^(\d+) Version.*/m.exec(text);
  if (!header || Number(header[1]) !== expectedVersion) {
    throw new Error(`Got .dat version ${header?.[1] ?? 'none'}, expected ${expectedVersion}`);
  }
  for (const [line] of text.slice(header.index + header[0].length).matchAll(/\S.*/g)) {
    const row = line.trimEnd().split(/\s+/);
    if (row.length === 1 && row[0] === END_OF_DATA) return;
    yield row;
  }
  throw new Error(`The .dat file is truncated: it has no "${END_OF_DATA}" end marker`);
}

export function parseCycle(text: string): string {
  const cycle = /data cycle ([\d.]+)/.exec(text)?.[1];
  if (!cycle) throw new Error('The .dat header has no "data cycle"');
  return cycle;
}

export function readText(row: DatRow, index: number): string {
  const field = row[index];
  if (field === undefined) throw new Error(`Row "${row.join(' ')}" has no field ${index}`);
  return field;
}

export function readNumber(row: DatRow, index: number): number {
  const value = Number(readText(row, index));
  if (Number.isNaN(value)) throw new Error(`Field ${index} of "${row.join(' ')}" is not a number`);
  return value;
}

/** Reads the latitude at `index` and the longitude after it. */
export function readPosition(row: DatRow, index: number): Position {
  return positionSchema.parse({ lat: readNumber(row, index), lon: readNumber(row, index + 1) });
}
