export * from './airport.ts';
export { SEGMENT_EXTENTS_DEG } from './airwayQueries.ts';
export * from './createNavDatabase.ts';
export * from './gateways.ts';
export * from './navDatabase.ts';
export * from './navpoint.ts';
export { convertToMicrodegrees } from './positionSql.ts';
export * from './searchWords.ts';
