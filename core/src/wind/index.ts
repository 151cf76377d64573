export * from './createWindRequest.ts';
export * from './grid.ts';
export * from './routeWinds.ts';
export * from './wind.ts';
export * from './windForecast.ts';
export * from './windGrid.ts';
export * from './windRequest.ts';
