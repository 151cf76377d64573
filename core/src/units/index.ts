export * from './constants.ts';
export * from './convert.ts';
export * from './format.ts';
export * from './parseAltitude.ts';
