export * from './address.ts';
export * from './protocol.ts';
export * from './routeProgress.ts';
export * from './sample.ts';
export * from './trail.ts';
