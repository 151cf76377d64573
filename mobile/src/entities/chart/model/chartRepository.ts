import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/shared/services';
import { parseStoredJson } from '@/shared/storage';

import { storedChartSchema, type ChartEdition, type StoredChart } from './chart';

export type ChartStorage = Pick<AppServices, 'userDatabase' | 'documentFiles'>;

/** An absent field matches every chart. */
export interface ChartFilter {
  airportIcao?: string;
  id?: string;
}

export interface AirportChartUsage {
  airportIcao: string;
  chartCount: number;
  sizeBytes: number;
}

const FILTER_SQL = 'airport_icao = coalesce(?, airport_icao) AND id = coalesce(?, id)';

function listFilterParams({ airportIcao, id }: ChartFilter): (string | null)[] {
  return [airportIcao ?? null, id ?? null];
}

async function listFileUris(
  { userDatabase }: ChartStorage,
  filter: ChartFilter,
): Promise<string[]> {
  const rows = await userDatabase.query<{ fileUri: string }>(
    `SELECT json ->> 'fileUri' AS fileUri FROM charts WHERE ${FILTER_SQL}`,
    listFilterParams(filter),
  );
  return rows.map(({ fileUri }) => fileUri);
}

/** No record refers to these files, so one that cannot be deleted only takes up space. */
async function discardFiles({ documentFiles }: ChartStorage, fileUris: string[]): Promise<void> {
  await Promise.allSettled(fileUris.map((fileUri) => documentFiles.deleteFile(fileUri)));
}

export async function listStoredCharts(
  { userDatabase }: ChartStorage,
  airportIcao: string,
): Promise<StoredChart[]> {
  const rows = await userDatabase.query<{ json: string }>(
    `SELECT json FROM charts WHERE airport_icao = ? ORDER BY json ->> 'title'`,
    [airportIcao],
  );
  return rows.flatMap(({ json }) => parseStoredJson(json, storedChartSchema) ?? []);
}

export function listChartUsage({ userDatabase }: ChartStorage): Promise<AirportChartUsage[]> {
  return userDatabase.query(
    `SELECT airport_icao AS airportIcao, count(*) AS chartCount,
       sum(json ->> 'sizeBytes') AS sizeBytes
     FROM charts GROUP BY airport_icao ORDER BY airport_icao`,
    [],
  );
}

/** Writes a new file and then points the record at it, so a failure keeps the previous edition. */
export async function storeChart(
  storage: ChartStorage,
  edition: ChartEdition,
  pdf: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const fileUri = `charts/${randomUUID()}.pdf`;
  const chart = storedChartSchema.parse({ ...edition, fileUri, sizeBytes: pdf.length });
  const previousFileUris = await listFileUris(storage, chart);
  try {
    await storage.documentFiles.writeBytes(fileUri, pdf);
    await storage.userDatabase.execute(
      'INSERT OR REPLACE INTO charts (airport_icao, id, json) VALUES (?, ?, ?)',
      [chart.airportIcao, chart.id, JSON.stringify(chart)],
    );
  } catch (error) {
    await discardFiles(storage, [fileUri]);
    throw error;
  }
  await discardFiles(storage, previousFileUris);
}

export async function removeCharts(storage: ChartStorage, filter: ChartFilter): Promise<void> {
  const fileUris = await listFileUris(storage, filter);
  await storage.userDatabase.execute(
    `DELETE FROM charts WHERE ${FILTER_SQL}`,
    listFilterParams(filter),
  );
  await discardFiles(storage, fileUris);
}
