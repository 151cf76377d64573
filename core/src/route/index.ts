export * from './routeFinder.ts';
export * from './routePoint.ts';
