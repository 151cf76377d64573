/** Compiles the CSV tables in `navdata/tables` to the JSON that `core` imports. */
import { readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

type TableRow = Record<string, string | number>;

function readTable(fileName: string): TableRow[] {
  const csv = readFileSync(new URL(`../tables/${fileName}`, import.meta.url));
  return parse<TableRow>(csv, { columns: true, cast: true });
}

function writeRows(corePath: string, rows: object[]): void {
  const lines = rows.map((row) => JSON.stringify(row));
  writeFileSync(
    new URL(`../../core/src/${corePath}`, import.meta.url),
    `[\n${lines.join(',\n')}\n]\n`,
  );
}

writeRows(
  'aircraft/catalogue.generated.json',
  readTable('aircraft-facts.csv').map(({ icao, cruiseMach, brochureRangeNm, basis, ...facts }) => ({
    id: icao,
    ...facts,
    cruiseMach: cruiseMach === '' ? null : cruiseMach,
  })),
);

writeRows(
  'navdata/gateways.generated.json',
  readTable('oceanic-gateways.csv').map(({ ident, lat, lon, area }) => ({ ident, lat, lon, area })),
);
