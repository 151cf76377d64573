export * from './airport.ts';
export * from './navDatabase.ts';
export * from './navpoint.ts';
