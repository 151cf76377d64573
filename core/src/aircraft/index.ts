export * from './aircraftType.ts';
export * from './catalogue.ts';
export * from './searchAircraft.ts';
