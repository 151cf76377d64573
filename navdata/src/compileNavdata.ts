/** Compiles the app's navigation databases and the server's diagram data: see docs/data.md. */
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { ASSET_DIRECTORY, compileDatabases } from './compileDatabases.ts';
import { compileDiagramData } from './diagrams/compileDiagramData.ts';

const [directoryArgument] = process.argv.slice(2);
// npm runs a workspace's script in that workspace; INIT_CWD is where the command was typed.
const sourceDirectory = directoryArgument && resolve(process.env.INIT_CWD ?? '', directoryArgument);
if (!sourceDirectory || !existsSync(sourceDirectory)) {
  console.error('Usage: npm run compile -w navdata -- DIRECTORY');
  console.error('DIRECTORY must hold apt.dat.gz, awy.dat.gz, fix.dat.gz and nav.dat.gz.');
  process.exit(2);
}

compileDatabases(sourceDirectory, ASSET_DIRECTORY);
console.log(`Wrote airports.db and airways.db to ${ASSET_DIRECTORY}`);
await compileDiagramData(sourceDirectory);
console.log('Wrote airports.tsv.br and layouts.tsv.br to server/data');
