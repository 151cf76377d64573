export * from './aircraftType.ts';
export * from './catalogue.ts';
